import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import type { ApiErrorCode } from '@/lib/api/errors';
import { useIsOnline } from '@/lib/network/useIsOnline';
import type { Place } from '@/lib/places/placesApi';
import { listAlpineSections } from '@/lib/planner/alpineSections';
import type { Planner } from '@/lib/planner/planner';
import { usePlan } from '@/lib/planner/usePlan';
import { shadows } from '@/lib/theme/tokens';

const EXPLAINED_ERROR_CODES = [
  'snap_no_way_nearby',
  'snap_no_connection',
  'snap_leg_too_long',
  'network_error',
] as const satisfies ApiErrorCode[];

interface PlannerNoticesProps {
  planner: Planner;
  /** The search result that the map shows. */
  place: Place | null;
  onPlaceAdd: (place: Place) => void;
}

export function PlannerNotices({ planner, place, onPlaceAdd }: PlannerNoticesProps) {
  const { t } = useTranslation('planner');
  const snapMessage = useSnapMessage(planner);
  const alpineRanges = listAlpineSections(usePlan(planner)).map(({ startIndex, endIndex }) =>
    t('alpineRange', { from: startIndex + 1, to: endIndex + 1 }),
  );

  return (
    <>
      {place && (
        <Banner
          tone="accent"
          icon="location"
          message={place.name}
          actionLabel={t('addPlace')}
          onPress={() => onPlaceAdd(place)}
          style={styles.notice}
        />
      )}
      {snapMessage !== null && (
        <Banner icon="information-circle-outline" message={snapMessage} style={styles.notice} />
      )}
      {alpineRanges.length > 0 && (
        <Banner
          tone="error"
          icon="warning-outline"
          message={t('alpineWarning', { ranges: alpineRanges.join(', ') })}
          style={styles.notice}
        />
      )}
    </>
  );
}

function useSnapMessage(planner: Planner): string | null {
  const { t } = useTranslation('planner');
  const isOnline = useIsOnline();
  const isSnapEnabled = useStore(planner.store, (state) => state.isSnapEnabled);
  const errorCode = useStore(planner.store, (state) => state.snapErrorCode);

  if (isSnapEnabled && !isOnline) return t('straightLeg.offline');
  if (errorCode === null) return null;
  return t(
    `straightLeg.${EXPLAINED_ERROR_CODES.find((code) => code === errorCode) ?? 'unavailable'}`,
  );
}

const styles = StyleSheet.create({
  notice: { boxShadow: shadows.floating },
});
