import { SnapSheet, type SnapSheetProps } from '@/components/ui/SnapSheet';

import { useSheetBinding } from './sheetContext';

/** A `SnapSheet` that the map's camera and controls stay clear of. */
export function MapSheet(props: Omit<SnapSheetProps, 'animatedPosition' | 'onHeightChange'>) {
  return <SnapSheet {...props} {...useSheetBinding()} />;
}
