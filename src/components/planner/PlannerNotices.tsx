import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import type { Place } from '@/lib/places/placesApi';
import { listAlpineSections } from '@/lib/planner/alpineSections';
import type { Planner } from '@/lib/planner/planner';
import { usePlan } from '@/lib/planner/usePlan';
import { shadows } from '@/lib/theme/tokens';

import { StraightLegBanner } from './StraightLegBanner';

interface PlannerNoticesProps {
  planner: Planner;
  /** The search result that the map shows. */
  place: Place | null;
  onPlaceAdd: (place: Place) => void;
}

export function PlannerNotices({ planner, place, onPlaceAdd }: PlannerNoticesProps) {
  const { t } = useTranslation('planner');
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
      <StraightLegBanner planner={planner} style={styles.notice} />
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

const styles = StyleSheet.create({
  notice: { boxShadow: shadows.floating },
});
