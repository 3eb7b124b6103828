import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RouteThumbnail } from '@/components/map/RouteThumbnail';
import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { SportIcon } from '@/components/ui/SportIcon';
import { Text } from '@/components/ui/Text';
import { joinLabels } from '@/lib/format/joinLabels';
import { useFormatter } from '@/lib/format/useFormatter';
import { estimateDurationS } from '@/lib/routes/duration';
import type { RouteSummary } from '@/lib/routes/types';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, spacing } from '@/lib/theme/tokens';

const THUMBNAIL_SIZE = 96;
const CARD_PADDING = 10;
export const THUMBNAIL_COLUMN_WIDTH = CARD_PADDING + THUMBNAIL_SIZE;
const SKELETON_CARD_COUNT = 4;

interface RouteCardProps {
  route: RouteSummary & { previewPolyline: string };
  /** Follows the sport's name in the first line. */
  caption?: string;
  isSelected?: boolean;
  onPress: () => void;
  /** The last line: badges, or the author. */
  children: ReactNode;
}

export function RouteCard({
  route,
  caption,
  isSelected = false,
  onPress,
  children,
}: RouteCardProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatClimb, formatDistance, formatDuration } = useFormatter();
  const figures = [
    formatDistance(route.distanceM).text,
    formatClimb(route.climbM),
    formatDuration(route.durationS ?? estimateDurationS(route)),
  ];

  return (
    <Card onPress={onPress} style={[styles.card, isSelected && styles.selected]}>
      <RouteThumbnail previewPolyline={route.previewPolyline} size={THUMBNAIL_SIZE} />
      <View style={styles.body}>
        <View style={styles.captionRow}>
          <SportIcon sport={route.sport} size={16} color="textCaption" />
          <Text variant="caption" color="textCaption" numberOfLines={1} style={styles.body}>
            {joinLabels([t(`sports.${route.sport}`), caption])}
          </Text>
        </View>
        <Text variant="title" numberOfLines={2}>
          {route.name}
        </Text>
        <View style={styles.figures}>
          {figures.map((figure) => (
            <Text key={figure} variant="label" color="textSecondary">
              {figure}
            </Text>
          ))}
        </View>
        <View style={styles.footer}>{children}</View>
      </View>
    </Card>
  );
}

export function RouteCardSkeletons() {
  const styles = useStyles();

  return (
    <SkeletonGroup style={styles.skeletonGroup}>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} radius={radii.thumbnail} />
          <View style={[styles.body, styles.skeletonGroup]}>
            <Skeleton width="50%" height={12} />
            <Skeleton width="85%" height={18} />
            <Skeleton width="70%" height={14} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: CARD_PADDING },
  selected: { borderColor: colors.accent },
  body: { flex: 1, gap: 2 },
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs },
  skeletonGroup: { gap: spacing.md },
}));
