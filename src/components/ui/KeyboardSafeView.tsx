import { KeyboardAvoidingView, type ViewProps } from 'react-native';

import { spacing } from '@/lib/theme/tokens';

import { useBottomPadding } from './useBottomPadding';

/**
 * Shrinks above the keyboard. Android needs `padding` too: an edge-to-edge window is not resized.
 * The offset lets the keyboard cover the padding that the content keeps for the home bar.
 */
export function KeyboardSafeView(viewProps: Pick<ViewProps, 'style' | 'children'>) {
  const bottomPadding = useBottomPadding();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={spacing.md - bottomPadding}
      {...viewProps}
    />
  );
}
