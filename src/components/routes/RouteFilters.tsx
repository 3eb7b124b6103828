import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SportChips } from '@/components/routeForm/SportChips';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { RouteFilter } from '@/lib/routes/filterRoutes';
import type { Sport } from '@/lib/routes/types';
import { spacing } from '@/lib/theme/tokens';

const KIND_FILTERS = ['all', 'planned', 'recorded'] as const;

interface RouteFiltersProps {
  filter: RouteFilter;
  onChange: (filter: RouteFilter) => void;
}

export function RouteFilters({ filter, onChange }: RouteFiltersProps) {
  const { t } = useTranslation(['routes', 'common']);

  function toggleSport(sport: Sport) {
    const sports = filter.sports.includes(sport)
      ? filter.sports.filter((selectedSport) => selectedSport !== sport)
      : [...filter.sports, sport];
    onChange({ ...filter, sports });
  }

  return (
    <>
      <SegmentedControl
        label={t('kindFilter.label')}
        options={KIND_FILTERS.map((value) => ({ value, label: t(`kindFilter.${value}`) }))}
        value={filter.kind}
        onChange={(kind) => onChange({ ...filter, kind })}
      />
      <View style={styles.chips}>
        <SportChips role="checkbox" selectedSports={filter.sports} onPress={toggleSport} />
      </View>
    </>
  );
}

// Offsets the invisible padding of the chips' touch targets.
const styles = StyleSheet.create({ chips: { marginVertical: -spacing.xs } });
