import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { joinLabels } from '@/lib/format/joinLabels';
import { useFormatter } from '@/lib/format/useFormatter';
import type { Outing } from '@/lib/recording/outing';
import { getElapsedS } from '@/lib/recording/recording';
import { useNowMs } from '@/lib/recording/useNowMs';
import { useRecorderState } from '@/lib/recording/useRecorderState';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { mapColors, sizes, spacing } from '@/lib/theme/tokens';

import { StatusDot } from './StatusDot';
import { useOpenOuting } from './useOpenOuting';

/** Sits above the tab bar until the outing is saved or discarded, and leads back to it. */
export function RecordingBar() {
  const outing = useRecorderState((state) => state.outing);

  return outing && <OutingBar outing={outing} />;
}

function OutingBar({ outing: { recording, track, guidance } }: { outing: Outing }) {
  const styles = useStyles();
  const { t } = useTranslation('recording');
  const { formatClockDuration, formatDistance } = useFormatter();
  const openOuting = useOpenOuting();
  const elapsedS = getElapsedS(recording, useNowMs());
  const isOffRoute = guidance.offRoute.status === 'alerting';

  return (
    <Touchable
      accessibilityHint={t('live.open')}
      onPress={openOuting}
      style={[styles.bar, isOffRoute && styles.offRouteBar]}
    >
      {isOffRoute ? (
        <Icon name="warning" size={18} color={mapColors.onControl} />
      ) : (
        <StatusDot status={recording.state === 'recording' ? 'recording' : 'waiting'} />
      )}
      <Text variant="label" color={mapColors.onControl} numberOfLines={1} style={styles.status}>
        {t(isOffRoute ? 'offRoute.status' : `state.${recording.state}`)}
      </Text>
      <Text variant="figureSmall" color={mapColors.onControl}>
        {joinLabels([formatDistance(track.distanceM).text, formatClockDuration(elapsedS)])}
      </Text>
      <Icon name="chevron-up" size={18} color={mapColors.onControl} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    backgroundColor: isDark ? colors.surfaceRaised : mapColors.control,
  },
  offRouteBar: { backgroundColor: colors.error },
  status: { flex: 1 },
}));
