import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { radii, spacing } from '@/lib/theme/tokens';

export function RouteSkeletonScreen() {
  return (
    <Screen header={<ScreenHeader hasBackButton />}>
      <SkeletonGroup style={{ gap: spacing.md }}>
        <Skeleton height={200} radius={radii.card} />
        <Skeleton height={14} width="55%" />
        <Skeleton height={36} width="75%" />
        <Skeleton height={48} />
        <Skeleton height={104} radius={radii.control} />
      </SkeletonGroup>
    </Screen>
  );
}
