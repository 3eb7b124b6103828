import type { TextProps } from 'react-native';

import { Text } from './Text';

/** The accent capitals above a section or a title. */
export function Overline(textProps: TextProps) {
  return <Text variant="overline" color="accentText" {...textProps} />;
}
