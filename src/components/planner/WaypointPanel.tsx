import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { SlideInRight, SlideOutRight } from 'react-native-reanimated';
import ReorderableList from 'react-native-reorderable-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { ModalLayer } from '@/components/ui/overlay/ModalLayer';
import { SheetHeader } from '@/components/ui/SheetHeader';
import { Text } from '@/components/ui/Text';
import { useBottomPadding } from '@/components/ui/useBottomPadding';
import type { PlanWaypoint } from '@/lib/planner/plan';
import type { PlanEdit } from '@/lib/planner/planEdits';
import type { Planner } from '@/lib/planner/planner';
import { usePlan } from '@/lib/planner/usePlan';
import { listWaypointEntries } from '@/lib/planner/waypointEntries';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { durationsMs, radii, shadows, spacing } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

import { WaypointRow } from './WaypointRow';

interface WaypointPanelProps {
  planner: Planner;
  onSelect: (waypoint: PlanWaypoint) => void;
  onClose: () => void;
}

export function WaypointPanel({ planner, onSelect, onClose }: WaypointPanelProps) {
  const { t } = useTranslation('planner');
  const styles = useStyles();
  const { isDark } = useTheme();
  const paddingTop = useSafeAreaInsets().top + spacing.md;
  const paddingBottom = useBottomPadding();
  const plan = usePlan(planner);
  const entries = useMemo(() => listWaypointEntries(plan), [plan]);

  function editPlan(edit: PlanEdit) {
    planner.editPlan(edit);
    if (planner.getDraft().plan.waypoints.length === 0) onClose();
  }

  return (
    <ModalLayer onDismiss={onClose}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Animated.View
        role="dialog"
        aria-label={t('list.title')}
        entering={SlideInRight.duration(durationsMs.slow)}
        exiting={SlideOutRight.duration(durationsMs.normal)}
        style={[styles.panel, { paddingTop, paddingBottom }]}
      >
        <View style={styles.block}>
          <SheetHeader title={t('list.title')} onClose={onClose} />
          <Text variant="secondary" color="textSecondary">
            {t('list.hint')}
          </Text>
        </View>
        <ReorderableList
          data={entries}
          keyExtractor={({ waypoint }) => String(waypoint.id)}
          renderItem={({ item }) => (
            <WaypointRow
              entry={item}
              isLast={item.index === entries.length - 1}
              onPress={() => onSelect(item.waypoint)}
              onEdit={editPlan}
            />
          )}
          onReorder={({ from, to }) => editPlan({ type: 'reorder', fromIndex: from, toIndex: to })}
          style={styles.list}
        />
        <View style={styles.block}>
          <Button
            variant="danger"
            label={t('list.clear')}
            onPress={() => editPlan({ type: 'clear' })}
          />
        </View>
      </Animated.View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: 296,
    gap: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderBottomLeftRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  block: { paddingHorizontal: spacing.gutter },
  list: { flex: 1 },
}));
