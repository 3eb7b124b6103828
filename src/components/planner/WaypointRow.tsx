import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, Pressable, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { MarkerBadge } from '@/components/map/MarkerBadge';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { joinLabels } from '@/lib/format/joinLabels';
import { useFormatter } from '@/lib/format/useFormatter';
import type { PlanEdit } from '@/lib/planner/planEdits';
import type { WaypointEntry } from '@/lib/planner/waypointEntries';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { sizes, spacing } from '@/lib/theme/tokens';

import { playPointHaptic } from './playPointHaptic';

interface WaypointRowProps {
  entry: WaypointEntry;
  isLast: boolean;
  onPress: () => void;
  onEdit: (edit: PlanEdit) => void;
}

export function WaypointRow({ entry, isLast, onPress, onEdit }: WaypointRowProps) {
  const { t } = useTranslation('planner');
  const styles = useStyles();
  const { formatDistance, formatElevation } = useFormatter();
  const dragRow = useReorderableDrag();
  const { index, role, distanceM, elevationM } = entry;
  const number = index + 1;

  const name = t(`waypoint.${role === 'loopFinish' ? 'finish' : role}`, { number });
  const details = joinLabels([
    formatDistance(distanceM).text,
    role === 'loopFinish'
      ? t('waypoint.backAtStart')
      : elevationM !== null && formatElevation(elevationM).text,
  ]);
  const reorderActions = [
    ...(index > 0 ? [{ name: 'moveUp', label: t('list.moveUp') }] : []),
    ...(isLast ? [] : [{ name: 'moveDown', label: t('list.moveDown') }]),
  ];

  function handleReorderAction({ nativeEvent }: AccessibilityActionEvent) {
    const toIndex = nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1;
    onEdit({ type: 'reorder', fromIndex: index, toIndex });
  }

  function startDrag() {
    dragRow();
    playPointHaptic();
  }

  return (
    <View style={styles.row}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        testID={`reorder-handle:${number}`}
        onPressIn={startDrag}
        style={styles.handle}
      >
        <Icon name="reorder-three-outline" size={24} color="textCaption" />
      </Pressable>
      <Touchable
        aria-label={`${name}, ${details}`}
        accessibilityActions={reorderActions}
        onAccessibilityAction={handleReorderAction}
        onPress={onPress}
        onLongPress={startDrag}
        style={styles.content}
      >
        <MarkerBadge text={String(number)} tone={role === 'start' ? 'start' : 'default'} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption" color="textCaption">
            {details}
          </Text>
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        icon="trash-outline"
        label={t('waypoint.delete', { number })}
        onPress={() => onEdit({ type: 'delete', index })}
      />
      {!isLast && <View style={styles.separator} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 6,
    paddingRight: spacing.md,
    backgroundColor: colors.surface,
  },
  handle: {
    width: sizes.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: {
    flex: 1,
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  separator: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    bottom: 0,
    height: 1,
    backgroundColor: colors.border,
  },
}));
