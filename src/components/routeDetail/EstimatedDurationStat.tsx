import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Stat } from '@/components/ui/Stat';
import { useFormatter } from '@/lib/format/useFormatter';
import { maxFontScales } from '@/lib/theme/tokens';

/** With large text its label is shortened, so that four stats still share one row. */
export function EstimatedDurationStat({ durationS }: { durationS: number }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const isTextLarge = useWindowDimensions().fontScale >= maxFontScales.display;

  return (
    <Stat
      label={t(isTextLarge ? 'stats.duration' : 'stats.estimatedDuration')}
      value={formatDuration(durationS)}
    />
  );
}
