import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPORT_ICONS } from '@/components/ui/SportIcon';
import type { RouteFilter } from '@/lib/routes/filterRoutes';
import { SPORTS, type Sport } from '@/lib/routes/types';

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
      <ChipRow>
        {SPORTS.map((sport) => (
          <Chip
            key={sport}
            role="checkbox"
            label={t(`common:sportsShort.${sport}`)}
            icon={SPORT_ICONS[sport]}
            isSelected={filter.sports.includes(sport)}
            onPress={() => toggleSport(sport)}
          />
        ))}
      </ChipRow>
    </>
  );
}
