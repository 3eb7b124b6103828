import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { radii, spacing } from '@/lib/theme/tokens';

interface PlannerHintProps {
  hasStart: boolean;
  /** The height of the profile that replaces the hint, so that the sheet does not move. */
  minHeight: number;
}

export function PlannerHint({ hasStart, minHeight }: PlannerHintProps) {
  const { t } = useTranslation('planner');
  const step = hasStart ? 'next' : 'start';

  return (
    <Banner
      tone="accent"
      icon={{ material: 'gesture-tap' }}
      title={t(`hint.${step}.title`)}
      message={t(`hint.${step}.message`)}
      style={[styles.hint, { minHeight }]}
    />
  );
}

const styles = StyleSheet.create({
  hint: { gap: spacing.md, paddingHorizontal: spacing.lg, borderRadius: radii.control },
});
