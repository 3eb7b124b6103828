import { useRouter, type Href } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RouteThumbnail } from '@/components/map/RouteThumbnail';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { joinLabels } from '@/lib/format/joinLabels';
import { useFormatter } from '@/lib/format/useFormatter';
import type { RouteRecord } from '@/lib/routes/routeRecord';
import { useRoutes } from '@/lib/routes/useRoutes';
import { normalizeSearchText } from '@/lib/text/normalizeSearchText';
import { spacing } from '@/lib/theme/tokens';

import { OfflineBadge } from './OfflineBadge';

/** The sheet's list is not virtualised. */
const PAGE_SIZE = 20;
const MIN_SEARCHABLE_ROUTE_COUNT = 7;
const THUMBNAIL_SIZE = 64;

export function RouteChooserSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('offline');
  const router = useRouter();
  const routes = useRoutes();

  function openScreen(href: Href) {
    onClose();
    router.push(href);
  }

  return (
    <ModalSheet title={t('chooser.title')} onClose={onClose}>
      {routes.length === 0 ? (
        <EmptyState
          isCompact
          icon="trail-sign-outline"
          title={t('chooser.emptyTitle')}
          message={t('chooser.emptyMessage')}
        >
          <Button
            icon="add"
            label={t('chooser.createRoute')}
            onPress={() => openScreen('/planner')}
          />
        </EmptyState>
      ) : (
        <RouteOptions routes={routes} onSelect={(route) => openScreen(`/download/${route.id}`)} />
      )}
    </ModalSheet>
  );
}

interface RouteOptionsProps {
  routes: readonly RouteRecord[];
  onSelect: (route: RouteRecord) => void;
}

function RouteOptions({ routes, onSelect }: RouteOptionsProps) {
  const { t } = useTranslation('offline');
  const [query, setQuery] = useState('');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const searchText = normalizeSearchText(query);
  const matchingRoutes = routes.filter(({ name }) =>
    normalizeSearchText(name).includes(searchText),
  );

  return (
    <>
      {routes.length >= MIN_SEARCHABLE_ROUTE_COUNT && (
        <TextField
          isLabelHidden
          icon="search"
          label={t('chooser.search')}
          placeholder={t('chooser.search')}
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
        />
      )}
      {matchingRoutes.slice(0, visibleCount).map((route) => (
        <RouteOption key={route.id} route={route} onPress={() => onSelect(route)} />
      ))}
      {matchingRoutes.length === 0 && (
        <Text color="textSecondary" align="center">
          {t('chooser.noMatch')}
        </Text>
      )}
      {matchingRoutes.length > visibleCount && (
        <Button
          variant="plain"
          label={t('chooser.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

function RouteOption({ route, onPress }: { route: RouteRecord; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();

  return (
    <Touchable style={styles.option} onPress={onPress}>
      <RouteThumbnail previewPolyline={route.previewPolyline} size={THUMBNAIL_SIZE} />
      <View style={styles.texts}>
        <Text variant="title" numberOfLines={1}>
          {route.name}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {joinLabels([t(`sports.${route.sport}`), formatDistance(route.distanceM).text])}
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
