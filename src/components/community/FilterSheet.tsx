import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/ui/OptionSheet';
import { SPORT_ICONS } from '@/components/ui/SportIcon';
import type { SearchFilters } from '@/lib/community/searchFilters';
import { SPORTS } from '@/lib/routes/types';

import { RangeFilterSheet } from './RangeFilterSheet';

interface FilterSheetProps {
  name: keyof SearchFilters;
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
  onClose: () => void;
}

export function FilterSheet({ name, filters, onChange, onClose }: FilterSheetProps) {
  const { t } = useTranslation(['community', 'common']);

  if (name !== 'sport') {
    return (
      <RangeFilterSheet
        name={name}
        initialRange={filters[name]}
        onChange={(range) => onChange({ ...filters, [name]: range })}
        onClose={onClose}
      />
    );
  }
  return (
    <OptionSheet
      title={t('filters.sport')}
      options={[
        { value: null, label: t('filters.allSports'), icon: 'apps-outline' },
        ...SPORTS.map((value) => ({
          value,
          label: t(`common:sports.${value}`),
          icon: SPORT_ICONS[value],
        })),
      ]}
      value={filters.sport}
      onChange={(sport) => onChange({ ...filters, sport })}
      onClose={onClose}
    />
  );
}
