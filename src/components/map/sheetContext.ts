import { createContext, use } from 'react';
import type { SharedValue } from 'react-native-reanimated';

/** How a sheet tells `MapScreen` where it is. */
interface SheetBinding {
  animatedPosition: SharedValue<number>;
  onHeightChange: (height: number) => void;
}

export const SheetContext = createContext<SheetBinding | null>(null);

export function useSheetBinding(): SheetBinding {
  const binding = use(SheetContext);
  if (!binding) throw new Error('MapSheet must be the `sheet` of a MapScreen');
  return binding;
}
