import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MAX_FONT_SCALE, typography, type TextVariant } from '@/lib/theme/tokens';
import { useColor, type ThemeColor } from '@/lib/theme/useColor';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ThemeColor;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...textProps }: TextProps) {
  const textColor = useColor(color);

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[typography[variant], { color: textColor, textAlign: align }, style]}
    />
  );
}
