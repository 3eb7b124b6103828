import { useTranslation } from 'react-i18next';

import { MISSING_MEASURE } from '@/lib/format/measure';
import { useFormatter } from '@/lib/format/useFormatter';

/** Returns a function that gives "± 5 m". */
export function useFormatAccuracy(): (accuracyM: number | null) => string {
  const { t } = useTranslation('recording');
  const { formatShortDistance } = useFormatter();

  return (accuracyM) =>
    accuracyM === null
      ? MISSING_MEASURE.text
      : t('gps.accuracy', { distance: formatShortDistance(accuracyM).text });
}
