import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import type { RouteSource } from '@/lib/routes/useRouteSource';
import { radii, sizes, spacing } from '@/lib/theme/tokens';

interface PlannerFallbackProps {
  source: Extract<RouteSource, { status: 'loading' | 'failed' }>;
}

export function PlannerFallback({ source }: PlannerFallbackProps) {
  const { t } = useTranslation();

  return (
    <Screen header={<ScreenHeader hasBackButton title={t('kinds.planned')} />}>
      {source.status === 'failed' ? (
        <ErrorState error={source.error} onRetry={source.retry} />
      ) : (
        <SkeletonGroup style={styles.skeletons}>
          <Skeleton height={320} radius={radii.card} />
          <Skeleton height={sizes.control} radius={radii.control} />
        </SkeletonGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ skeletons: { gap: spacing.md } });
