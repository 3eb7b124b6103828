import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { SnapSheet } from '@/components/ui/SnapSheet';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, sizes, spacing } from '@/lib/theme/tokens';

export function ReadySkeleton() {
  const styles = useStyles();

  return (
    <View style={styles.screen}>
      <SnapSheet footer={<Skeleton height={sizes.controlLarge} radius={radii.control} />}>
        <SkeletonGroup style={styles.group}>
          <Skeleton height={48} width="60%" />
          <Skeleton height={sizes.chip} radius={radii.pill} />
          <Skeleton height={sizes.touchTarget} />
        </SkeletonGroup>
      </SnapSheet>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surfaceMuted },
  group: { gap: spacing.md },
}));
