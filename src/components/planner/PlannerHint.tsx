import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, spacing } from '@/lib/theme/tokens';

interface PlannerHintProps {
  hasStart: boolean;
  /** The height of the profile that replaces the hint, so that the sheet does not move. */
  minHeight: number;
}

export function PlannerHint({ hasStart, minHeight }: PlannerHintProps) {
  const { t } = useTranslation('planner');
  const styles = useStyles();
  const step = hasStart ? 'next' : 'start';

  return (
    <View accessible aria-live="polite" style={[styles.hint, { minHeight }]}>
      <Icon name={{ material: 'gesture-tap' }} size={36} color="accentText" />
      <View style={styles.texts}>
        <Text variant="title">{t(`hint.${step}.title`)}</Text>
        <Text variant="secondary" color="textSecondary">
          {t(`hint.${step}.message`)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.accentTint,
  },
  texts: { flex: 1 },
}));
