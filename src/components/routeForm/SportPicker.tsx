import type { Sport } from '@/lib/routes/types';

import { SportChips } from './SportChips';

interface SportPickerProps {
  value: Sport;
  onChange: (sport: Sport) => void;
}

export function SportPicker({ value, onChange }: SportPickerProps) {
  return <SportChips role="radio" selectedSports={[value]} onPress={onChange} />;
}
