import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Stat, StatRow } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { useBottomPadding } from '@/components/ui/useBottomPadding';
import { MISSING_MEASURE } from '@/lib/format/measure';
import { useFormatter } from '@/lib/format/useFormatter';
import type { FlyThrough } from '@/lib/terrain/useFlyThrough';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, sizes, spacing } from '@/lib/theme/tokens';

import { FlightSlider } from './FlightSlider';

/** How far the panel's rounded top extends over the terrain. */
export const PANEL_OVERLAP = radii.sheet;

interface FlyThroughPanelProps {
  flyThrough: FlyThrough;
  isDisabled: boolean;
}

export function FlyThroughPanel({ flyThrough, isDisabled }: FlyThroughPanelProps) {
  const styles = useStyles();
  const { t } = useTranslation(['terrain', 'common']);
  const { formatDistance, formatElevation, formatPercent } = useFormatter();
  const paddingBottom = useBottomPadding();
  const { isPlaying, position, progress, totalDistanceM, pauseAt, startPlayback } = flyThrough;

  return (
    <View style={[styles.panel, { paddingBottom }]}>
      <StatRow hasEqualColumns>
        <Stat
          label={t('common:stats.distance')}
          value={formatDistance(progress * totalDistanceM)}
        />
        <Stat
          label={t('common:stats.altitude')}
          value={formatElevation(position.point.ele ?? null)}
        />
        <Stat
          label={t('common:stats.slope')}
          value={position.slope === null ? MISSING_MEASURE : formatPercent(position.slope)}
        />
      </StatRow>
      <View style={styles.controls}>
        <IconButton
          variant="accent"
          label={t(isPlaying ? 'pause' : 'play')}
          icon={isPlaying ? 'pause' : 'play'}
          isDisabled={isDisabled}
          onPress={isPlaying ? () => pauseAt(progress) : startPlayback}
          style={styles.playButton}
        />
        <FlightSlider progress={progress} isDisabled={isDisabled} onChange={pauseAt} />
        <Text variant="caption" color="textCaption">
          {formatDistance(totalDistanceM).text}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    gap: spacing.lg,
    marginTop: -PANEL_OVERLAP,
    padding: spacing.sheetGutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  playButton: { width: sizes.control, height: sizes.control },
}));
