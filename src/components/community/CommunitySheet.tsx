import type BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapSheet } from '@/components/map/MapSheet';
import { Banner } from '@/components/ui/Banner';
import {
  EMPTY_SEARCH_FILTERS,
  hasActiveFilter,
  type SearchFilters,
} from '@/lib/community/searchFilters';
import { useIsOnline } from '@/lib/network/useIsOnline';
import { spacing } from '@/lib/theme/tokens';

import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import { SearchHeading } from './SearchHeading';
import { SearchNotice } from './SearchNotice';
import { SearchResultList } from './SearchResultList';
import type { CommunityBrowser } from './useCommunityBrowser';

const LIST_SNAP_POINTS = ['header', 0.48, 'full'] as const;
const NOTICE_SNAP_POINTS = ['header', 'content', 'full'] as const;
const MIDDLE_SNAP_INDEX = 1;

export function CommunitySheet({ browser }: { browser: CommunityBrowser }) {
  const { place, filters, search, listedRoutes, selection } = browser;
  const { t } = useTranslation('community');
  const isOnline = useIsOnline();
  const sheetRef = useRef<BottomSheet>(null);
  const [openFilterName, setOpenFilterName] = useState<keyof SearchFilters | null>(null);
  const hasNotice = search.status !== 'loading' && search.status !== 'found';

  // The middle height shows a notice in full, or the selected card together with the map.
  useEffect(() => {
    if (hasNotice || selection) sheetRef.current?.snapToIndex(MIDDLE_SNAP_INDEX);
  }, [hasNotice, selection]);

  const header = (
    <View style={styles.header}>
      <SearchHeading place={place} />
      {browser.isTrailheadSelected ? (
        <Banner
          tone="accent"
          icon="flag-outline"
          message={t('trailhead.count', { count: listedRoutes.length })}
          actionLabel={t('trailhead.showAll')}
          onPress={browser.clearTrailhead}
          style={styles.trailhead}
        />
      ) : (
        <FilterChips filters={filters} onOpen={setOpenFilterName} />
      )}
      {!isOnline && !hasNotice && (
        <Banner icon="cloud-offline-outline" message={t('offline.banner')} />
      )}
    </View>
  );

  return (
    <>
      <MapSheet
        ref={sheetRef}
        snapPoints={hasNotice ? NOTICE_SNAP_POINTS : LIST_SNAP_POINTS}
        initialIndex={MIDDLE_SNAP_INDEX}
        isScrollable={hasNotice}
        background="background"
        header={header}
      >
        {hasNotice ? (
          <SearchNotice
            search={search}
            isFiltered={hasActiveFilter(filters)}
            onClearFilters={() => browser.changeFilters(EMPTY_SEARCH_FILTERS)}
          />
        ) : (
          <SearchResultList
            routes={listedRoutes}
            nextPage={browser.nextPage}
            onSelect={browser.selectRoute}
          />
        )}
      </MapSheet>
      {openFilterName && (
        <FilterSheet
          name={openFilterName}
          filters={filters}
          onChange={browser.changeFilters}
          onClose={() => setOpenFilterName(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Aligns the header with the cards, whose gutter is narrower than a sheet's.
  header: { gap: 10, marginHorizontal: spacing.gutter - spacing.sheetGutter },
  // Takes the height of the chips that it replaces.
  trailhead: { marginVertical: -spacing.xs },
});
