import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { MapControlRow } from '@/components/map/MapControlRow';
import { mapPillStyle } from '@/components/map/mapPillStyle';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Switch } from '@/components/ui/Switch';
import type { Planner } from '@/lib/planner/planner';
import { mapColors, maxFontScales, radii, shadows, sizes, spacing } from '@/lib/theme/tokens';

/** The delete button replaces the switch while a waypoint is selected, within a thumb's reach. */
export function PlannerBottomControls({ planner }: { planner: Planner }) {
  const { t } = useTranslation('planner');
  const { past, present, future } = useStore(planner.store, (state) => state.history);
  const isSnapEnabled = useStore(planner.store, (state) => state.isSnapEnabled);
  const selectedId = useStore(planner.store, (state) => state.selectedWaypointId);
  const selectedIndex = present.waypoints.findIndex(({ id }) => id === selectedId);

  return (
    <MapControlRow>
      {selectedIndex === -1 ? (
        <Switch
          label={t('followTrails')}
          labelColor={mapColors.onControl}
          maxFontScale={maxFontScales.control}
          value={isSnapEnabled}
          onChange={planner.setSnapEnabled}
          style={[mapPillStyle, styles.snapSwitch]}
        />
      ) : (
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t('waypoint.delete', { number: selectedIndex + 1 })}
          onPress={() => planner.editPlan({ type: 'delete', index: selectedIndex })}
          style={styles.deleteButton}
        />
      )}
      <MapControlRow>
        <IconButton
          variant="map"
          icon="arrow-undo"
          label={t('undo')}
          isDisabled={past.length === 0}
          onPress={planner.undoEdit}
        />
        <IconButton
          variant="map"
          icon="arrow-redo"
          label={t('redo')}
          isDisabled={future.length === 0}
          onPress={planner.redoEdit}
        />
      </MapControlRow>
    </MapControlRow>
  );
}

const styles = StyleSheet.create({
  snapSwitch: { paddingRight: spacing.sm },
  deleteButton: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});
