import { StyleSheet, View } from 'react-native';

import { RouteThumbnail } from '@/components/map/RouteThumbnail';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { RouteRecord } from '@/lib/routes/routeRecord';
import { spacing } from '@/lib/theme/tokens';

import { OfflineBadge } from './OfflineBadge';

const THUMBNAIL_SIZE = 64;

interface RouteOptionProps {
  route: RouteRecord;
  description: string;
  onPress: () => void;
}

/** A row in a sheet that chooses a route, showing whether its map is downloaded. */
export function RouteOption({ route, description, onPress }: RouteOptionProps) {
  return (
    <Touchable style={styles.option} onPress={onPress}>
      <RouteThumbnail previewPolyline={route.previewPolyline} size={THUMBNAIL_SIZE} />
      <View style={styles.texts}>
        <Text variant="title" numberOfLines={2}>
          {route.name}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {description}
        </Text>
        <OfflineBadge bbox={route.bbox} />
      </View>
      <Icon name="chevron-forward" size={18} color="textCaption" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
