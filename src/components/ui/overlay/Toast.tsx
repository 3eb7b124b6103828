import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { durationsMs, radii, shadows, sizes, spacing } from '@/lib/theme/tokens';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useAnnouncement } from '../useAnnouncement';
import type { ToastAction } from '../useToast';

const TOAST_ICONS = {
  success: 'checkmark-circle',
  info: 'information-circle',
  error: 'alert-circle',
} as const;

/** Below the header or the map controls, where neither the keyboard nor a main button is. */
const TOP_OFFSET = sizes.touchTarget + 2 * spacing.md;

export interface ToastContent {
  kind: keyof typeof TOAST_ICONS;
  message: string;
  action?: ToastAction;
}

export function Toast({
  kind,
  message,
  action,
  onDismiss,
}: ToastContent & { onDismiss: () => void }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const color = kind === 'error' ? 'onAccent' : 'textInverse';
  useAnnouncement(message);

  return (
    <Animated.View
      entering={FadeInUp.duration(durationsMs.normal)}
      exiting={FadeOut.duration(durationsMs.fast)}
      style={[
        styles.toast,
        kind === 'error' && styles.error,
        { top: insets.top + TOP_OFFSET, pointerEvents: action ? 'auto' : 'none' },
      ]}
    >
      <Icon name={TOAST_ICONS[kind]} size={20} color={color} />
      <Text role="status" variant="label" color={color} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="label" color={color} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceInverse,
    boxShadow: shadows.floating,
  },
  error: { backgroundColor: colors.error },
  message: { flexShrink: 1, paddingVertical: spacing.md },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingLeft: spacing.sm },
  actionLabel: { textDecorationLine: 'underline' },
}));
