import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RouteThumbnail } from '@/components/map/RouteThumbnail';
import { OfflineBadge } from '@/components/offline/OfflineBadge';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { computeDistanceM } from '@/lib/geo/distance';
import type { RouteRecord } from '@/lib/routes/routeRecord';
import type { Coordinate } from '@/lib/routes/types';
import { useRoutes } from '@/lib/routes/useRoutes';
import { spacing } from '@/lib/theme/tokens';

import { useDescribeRoute } from './useDescribeRoute';

const MAX_LISTED_ROUTE_COUNT = 12;
const THUMBNAIL_SIZE = 64;

export function RoutePicker({ position }: { position: Coordinate | null }) {
  const { t } = useTranslation('recording');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="trail-sign-outline"
        label={t('routePicker.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <RoutePickerSheet initialPosition={position} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface RoutePickerSheetProps {
  /** Later positions are ignored, so that rows do not move under the finger. */
  initialPosition: Coordinate | null;
  onClose: () => void;
}

function RoutePickerSheet({ initialPosition, onClose }: RoutePickerSheetProps) {
  const { t } = useTranslation('recording');
  const router = useRouter();
  const routes = useRoutes();
  const [position] = useState(initialPosition);
  const describeRoute = useDescribeRoute(position);
  const getGapM = (route: RouteRecord) => (position ? computeDistanceM(position, route.start) : 0);
  const nearestRoutes = [...routes]
    .sort((a, b) => getGapM(a) - getGapM(b))
    .slice(0, MAX_LISTED_ROUTE_COUNT);

  function openScreen(path: string) {
    onClose();
    router.navigate(path);
  }

  return (
    <ModalSheet title={t('routePicker.title')} onClose={onClose}>
      {nearestRoutes.map((route) => (
        <RouteOption
          key={route.id}
          route={route}
          description={describeRoute(route)}
          onPress={() => openScreen(`/follow?routeId=${route.id}`)}
        />
      ))}
      {routes.length > MAX_LISTED_ROUTE_COUNT && (
        <Button variant="plain" label={t('routePicker.showAll')} onPress={() => openScreen('/')} />
      )}
      {routes.length === 0 && (
        <EmptyState isCompact icon="trail-sign" title={t('routePicker.empty')}>
          <Button label={t('access.planRoute')} onPress={() => openScreen('/planner')} />
        </EmptyState>
      )}
    </ModalSheet>
  );
}

interface RouteOptionProps {
  route: RouteRecord;
  description: string;
  onPress: () => void;
}

function RouteOption({ route, description, onPress }: RouteOptionProps) {
  return (
    <Touchable onPress={onPress} style={styles.option}>
      <RouteThumbnail previewPolyline={route.previewPolyline} size={THUMBNAIL_SIZE} />
      <View style={styles.texts}>
        <Text variant="title" numberOfLines={2}>
          {route.name}
        </Text>
        <Text variant="caption" color="textSecondary">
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
  texts: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
