import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { SPORT_ICONS } from '@/components/ui/SportIcon';
import { RANGE_NAMES, type SearchFilters } from '@/lib/community/searchFilters';

import { useFormatRange } from './useFormatRange';

interface FilterChipsProps {
  filters: SearchFilters;
  onOpen: (name: keyof SearchFilters) => void;
}

export function FilterChips({ filters, onOpen }: FilterChipsProps) {
  const { t } = useTranslation();
  const formatRange = useFormatRange();
  const { sport } = filters;

  return (
    <ChipRow>
      <FilterChip
        name="sport"
        value={sport && t(`sportsShort.${sport}`)}
        icon={sport ? SPORT_ICONS[sport] : undefined}
        onOpen={onOpen}
      />
      {RANGE_NAMES.map((name) => (
        <FilterChip
          key={name}
          name={name}
          value={formatRange(name, filters[name])}
          icon={name === 'climb' ? 'trending-up' : undefined}
          onOpen={onOpen}
        />
      ))}
    </ChipRow>
  );
}

interface FilterChipProps extends Pick<FilterChipsProps, 'onOpen'> {
  name: keyof SearchFilters;
  /** Null while the filter is inactive. */
  value: string | null;
  /** Shown beside `value`. */
  icon?: IconName;
}

function FilterChip({ name, value, icon, onOpen }: FilterChipProps) {
  const { t } = useTranslation('community');
  const title = t(`filters.${name}`);

  return (
    <Chip
      label={value ?? title}
      aria-label={value === null ? title : t('filters.active', { name: title, value })}
      icon={value === null ? undefined : icon}
      trailingIcon="chevron-down"
      isSelected={value !== null}
      onPress={() => onOpen(name)}
    />
  );
}
