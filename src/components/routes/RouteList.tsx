import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import type { RouteRecord } from '@/lib/routes/routeRecord';
import { useManualSync } from '@/lib/sync/useManualSync';
import { sizes, spacing } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

import { OwnRouteCard } from './OwnRouteCard';

interface RouteListProps {
  routes: RouteRecord[];
  emptyState: ReactElement;
}

export function RouteList({ routes, emptyState }: RouteListProps) {
  const { colors } = useTheme();
  const { syncNow, isSyncing } = useManualSync();
  const scrollProps = {
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    refreshControl: (
      <RefreshControl
        refreshing={isSyncing}
        onRefresh={syncNow}
        colors={[colors.accent]}
        tintColor={colors.accent}
      />
    ),
  } as const;

  if (routes.length === 0) {
    return (
      <ScrollView {...scrollProps} contentContainerStyle={styles.emptyContent}>
        {emptyState}
      </ScrollView>
    );
  }
  return (
    <FlashList
      {...scrollProps}
      data={routes}
      keyExtractor={(route) => route.id}
      renderItem={renderRoute}
      // A route that arrives at the top must show, instead of landing above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

function renderRoute({ item }: { item: RouteRecord }) {
  return (
    <View style={styles.row}>
      <OwnRouteCard route={item} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The bottom padding lets the last card scroll clear of the floating button.
  content: { paddingHorizontal: spacing.gutter, paddingBottom: sizes.control + spacing.xl },
  emptyContent: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  row: { paddingBottom: spacing.md },
});
