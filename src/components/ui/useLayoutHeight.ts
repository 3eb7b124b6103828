import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns the height of a view and the `onLayout` handler that measures it. */
export function useLayoutHeight(initialHeight = 0) {
  const [height, setHeight] = useState(initialHeight);
  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen hidden by the navigator reports an empty layout.
    if (layout.width > 0) setHeight(Math.ceil(layout.height));
  }, []);

  return [height, handleLayout] as const;
}
