import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { Stat, StatRow } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/lib/format/useFormatter';
import { formatDecimalDegrees, formatSexagesimal } from '@/lib/location/formatCoordinate';
import { useNowMs } from '@/lib/recording/useNowMs';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, spacing } from '@/lib/theme/tokens';
import type { LocationFix } from '@/platform/location';

import { useFormatAccuracy } from './useFormatAccuracy';
import { useSosActions } from './useSosActions';

interface SosSheetProps {
  fix: LocationFix | null;
  onClose: () => void;
}

export function SosSheet({ fix, onClose }: SosSheetProps) {
  const { t } = useTranslation('recording');
  const { callEmergency, textEmergency, sharePosition } = useSosActions(fix);

  return (
    <ModalSheet
      title={t('sos.title')}
      subtitle={t('sos.advice')}
      onClose={onClose}
      footer={
        <>
          <Button
            isLarge
            variant="destructive"
            icon="call"
            label={t('sos.call')}
            onPress={callEmergency}
          />
          <Button
            variant="secondary"
            icon="chatbubble-outline"
            label={t('sos.text')}
            onPress={textEmergency}
          />
          <Button
            variant="secondary"
            icon="share-outline"
            label={t('sos.share')}
            isDisabled={!fix}
            onPress={sharePosition}
          />
        </>
      }
    >
      {fix ? <PositionCard fix={fix} /> : <Banner icon="locate-outline" message={t('sos.noFix')} />}
      <Text variant="caption" color="textCaption">
        {t('sos.coverage')}
      </Text>
    </ModalSheet>
  );
}

function PositionCard({ fix }: { fix: LocationFix }) {
  const styles = useStyles();
  const { t } = useTranslation(['recording', 'common']);
  const { formatDuration, formatElevation } = useFormatter();
  const formatAccuracy = useFormatAccuracy();
  const ageS = Math.max(0, Math.round((useNowMs() - fix.timestampMs) / 1000));

  return (
    <View style={styles.card}>
      <Stat size="large" label={t('sos.decimal')} value={formatDecimalDegrees(fix)} />
      <Stat size="small" label={t('sos.sexagesimal')} value={formatSexagesimal(fix, t)} />
      <StatRow hasEqualColumns>
        <Stat
          size="small"
          label={t('common:stats.altitude')}
          value={formatElevation(fix.altitudeM).text}
        />
        <Stat size="small" label={t('sos.accuracy')} value={formatAccuracy(fix.accuracyM)} />
        <Stat
          size="small"
          label={t('sos.age')}
          value={ageS < 60 ? t('sos.ageSeconds', { seconds: ageS }) : formatDuration(ageS)}
        />
      </StatRow>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
