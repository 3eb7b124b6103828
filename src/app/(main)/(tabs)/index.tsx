import { useRouter } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlannerDraftBanners } from '@/components/planner/PlannerDraftBanners';
import { EmptyLibrary } from '@/components/routes/EmptyLibrary';
import { RouteFilters } from '@/components/routes/RouteFilters';
import { RouteList } from '@/components/routes/RouteList';
import { RouteListHeader } from '@/components/routes/RouteListHeader';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { EMPTY_ROUTE_FILTER, filterRoutes } from '@/lib/routes/filterRoutes';
import { useRoutes } from '@/lib/routes/useRoutes';
import { radii, shadows, spacing } from '@/lib/theme/tokens';

export default function MyRoutesScreen() {
  const router = useRouter();
  const { t } = useTranslation('routes');
  const routes = useRoutes();
  const [filter, setFilter] = useState(EMPTY_ROUTE_FILTER);
  const matchingRoutes = useMemo(() => filterRoutes(routes, filter), [routes, filter]);

  if (routes.length === 0) {
    return (
      <Screen isScrollable={false} header={<ScreenHeader title={t('title')} />}>
        <View style={styles.controls}>
          <SyncBanner />
          <PlannerDraftBanners />
        </View>
        <RouteList routes={routes} emptyState={<EmptyLibrary />} />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      header={
        <RouteListHeader
          query={filter.query}
          onQueryChange={(query) => setFilter({ ...filter, query })}
        />
      }
    >
      <View style={styles.controls}>
        <SyncBanner />
        <PlannerDraftBanners />
        <RouteFilters filter={filter} onChange={setFilter} />
      </View>
      <RouteList
        routes={matchingRoutes}
        emptyState={
          <EmptyState
            isCompact
            icon="search"
            title={t('noMatch.title')}
            message={t('noMatch.message')}
          >
            <Button
              label={t('noMatch.reset')}
              variant="secondary"
              onPress={() => setFilter(EMPTY_ROUTE_FILTER)}
            />
          </EmptyState>
        }
      />
      {matchingRoutes.length > 0 && (
        <Button
          label={t('newRoute')}
          icon="add"
          onPress={() => router.navigate('/planner')}
          style={styles.floatingButton}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  floatingButton: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.lg,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});
