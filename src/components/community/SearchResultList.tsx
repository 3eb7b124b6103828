import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { RouteCardSkeletons } from '@/components/routes/RouteCard';
import { Banner } from '@/components/ui/Banner';
import type { CommunityRoute } from '@/lib/community/communityApi';
import type { NextPage } from '@/lib/community/useCommunitySearch';
import { sizes, spacing } from '@/lib/theme/tokens';
import { useColor } from '@/lib/theme/useColor';

import { CommunityRouteCard } from './CommunityRouteCard';

/** Each card loads map tiles, so few are rendered beyond the viewport. */
const RENDER_WINDOW = { initialNumToRender: 6, windowSize: 5 };
const PRELOAD_VIEWPORT_COUNT = 2;

interface SearchResultListProps {
  /** The selected route first. Empty while the first page loads. */
  routes: CommunityRoute[];
  nextPage: NextPage;
  onSelect: (route: CommunityRoute) => void;
}

export function SearchResultList({ routes, nextPage, onSelect }: SearchResultListProps) {
  const selectedRouteId = routes[0]?.id;

  return (
    <BottomSheetFlatList
      // A new first route resets the scroll offset, the render window and the row measurements.
      key={selectedRouteId}
      {...RENDER_WINDOW}
      testID="community-routes"
      data={routes}
      renderItem={({ item }: ListRenderItemInfo<CommunityRoute>) => (
        <View style={styles.row}>
          <CommunityRouteCard
            route={item}
            isSelected={item.id === selectedRouteId}
            onSelect={onSelect}
          />
        </View>
      )}
      ListEmptyComponent={RouteCardSkeletons}
      ListFooterComponent={<NextPageStatus nextPage={nextPage} />}
      onEndReached={nextPage.status === 'available' ? nextPage.load : undefined}
      onEndReachedThreshold={PRELOAD_VIEWPORT_COUNT}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

function NextPageStatus({ nextPage }: Pick<SearchResultListProps, 'nextPage'>) {
  const { t } = useTranslation(['community', 'common']);
  const color = useColor('accentText');

  if (nextPage.status === 'none') return null;
  if (nextPage.status === 'failed') {
    return (
      <Banner
        message={t('nextPageFailed')}
        actionLabel={t('common:actions.retry')}
        onPress={nextPage.load}
      />
    );
  }
  return (
    <ActivityIndicator aria-label={t('common:loading')} color={color} style={styles.spinner} />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.md },
  row: { paddingBottom: 10 },
  spinner: { height: sizes.touchTarget },
});
