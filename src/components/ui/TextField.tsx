import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { maxFontScales, radii, sizes, spacing, typography } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  icon?: IconName;
  trailing?: ReactNode;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  characterLimit,
  icon,
  trailing,
  error,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { value, multiline } = inputProps;

  return (
    <View style={styles.container}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      <View style={styles.field}>
        <View
          style={[styles.outline, isFocused && styles.focused, Boolean(error) && styles.invalid]}
        />
        {icon && <Icon name={icon} size={20} color="textCaption" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textCaption}
          cursorColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={maxFontScales.text}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, multiline && styles.multilineInput]}
        />
        {characterLimit !== undefined && (
          <Text
            variant="caption"
            color={value.length > characterLimit ? 'errorText' : 'textCaption'}
            style={multiline && styles.multilineCounter}
          >
            {`${value.length}/${characterLimit}`}
          </Text>
        )}
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: 6 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  // A separate layer, so that the thicker focus border does not shift the text.
  outline: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  focused: { borderWidth: 2, borderColor: colors.accent },
  invalid: { borderColor: colors.errorText },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  multilineInput: {
    minHeight: 84,
    maxHeight: 160,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  multilineCounter: { alignSelf: 'flex-end', paddingBottom: spacing.md },
  trailing: { marginRight: -spacing.md },
}));
