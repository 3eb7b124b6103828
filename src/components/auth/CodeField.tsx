import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { EMAIL_CODE_LENGTH, extractEmailCode } from '@/lib/auth/signInForms';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, spacing } from '@/lib/theme/tokens';

interface CodeFieldProps {
  code: string;
  onChange: (code: string) => void;
  isInvalid: boolean;
}

/** One transparent input lies over the digit boxes, so paste and autofill fill them all. */
export function CodeField({ code, onChange, isInvalid }: CodeFieldProps) {
  const styles = useStyles();
  const { t } = useTranslation('auth');
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.row}>
        {Array.from({ length: EMAIL_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === code.length && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <Text variant="figureLarge">{code.charAt(index)}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('code.label')}
        value={code}
        onChangeText={(text) => onChange(extractEmailCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        selectionColor="transparent"
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 1,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeBox: { padding: 0, borderWidth: 2, borderColor: colors.accent },
  invalidBox: { borderColor: colors.errorText },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' },
}));
