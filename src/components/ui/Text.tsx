import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { maxFontScales, typography, type TextVariant } from '@/lib/theme/tokens';
import { useColor, type ThemeColor } from '@/lib/theme/useColor';

const MIN_DISPLAY_FONT_SIZE = 22;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ThemeColor;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...textProps }: TextProps) {
  const textColor = useColor(color);
  const isDisplaySize = typography[variant].fontSize >= MIN_DISPLAY_FONT_SIZE;

  return (
    <NativeText
      maxFontSizeMultiplier={isDisplaySize ? maxFontScales.display : maxFontScales.text}
      {...textProps}
      style={[typography[variant], { color: textColor, textAlign: align }, style]}
    />
  );
}
