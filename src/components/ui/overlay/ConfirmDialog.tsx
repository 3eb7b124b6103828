import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { durationsMs, radii, shadows, spacing } from '@/lib/theme/tokens';

import { Button } from '../Button';
import { Text } from '../Text';
import type { ConfirmOptions } from '../useConfirm';
import { ModalLayer } from './ModalLayer';

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onAnswer,
}: ConfirmDialogProps) {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <ModalLayer onDismiss={() => onAnswer(false)}>
      <View style={styles.container}>
        <Animated.View
          role="alertdialog"
          aria-label={title}
          entering={FadeIn.duration(durationsMs.fast)}
          style={styles.dialog}
        >
          <ScrollView
            alwaysBounceVertical={false}
            style={styles.scrollView}
            contentContainerStyle={styles.stack}
          >
            <Text role="heading" variant="sheetTitle">
              {title}
            </Text>
            {message !== undefined && <Text color="textSecondary">{message}</Text>}
          </ScrollView>
          <View style={styles.stack}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            <Button
              label={cancelLabel ?? t('actions.cancel')}
              variant="secondary"
              onPress={() => onAnswer(false)}
            />
          </View>
        </Animated.View>
      </View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'center', padding: spacing.xl, pointerEvents: 'box-none' },
  dialog: {
    maxHeight: '90%',
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  scrollView: { flexGrow: 0 },
  stack: { gap: spacing.sm },
}));
