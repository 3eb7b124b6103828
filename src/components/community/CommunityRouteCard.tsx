import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RouteCard, THUMBNAIL_COLUMN_WIDTH } from '@/components/routes/RouteCard';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { CommunityRoute } from '@/lib/community/communityApi';
import { useFormatter } from '@/lib/format/useFormatter';
import { getEffortLevel } from '@/lib/routes/effort';
import { useRoute } from '@/lib/routes/useRoute';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii } from '@/lib/theme/tokens';

import { AuthorLine } from './AuthorLine';

interface CommunityRouteCardProps {
  route: CommunityRoute;
  isSelected: boolean;
  onSelect: (route: CommunityRoute) => void;
}

/** The card opens the route, and its thumbnail selects it on the map. */
export const CommunityRouteCard = memo(function CommunityRouteCard({
  route,
  isSelected,
  onSelect,
}: CommunityRouteCardProps) {
  const styles = useStyles();
  const router = useRouter();
  const { t } = useTranslation(['community', 'common']);
  const { formatShortDistance } = useFormatter();
  const ownRoute = useRoute(route.id);
  const effortLevel = getEffortLevel(route);
  const distance = formatShortDistance(route.distanceFromSearchM).text;

  return (
    <View>
      <RouteCard
        route={route}
        caption={effortLevel ? t(`common:effort.${effortLevel}`) : undefined}
        isSelected={isSelected}
        onPress={() => router.navigate(ownRoute ? `/routes/${route.id}` : `/community/${route.id}`)}
      >
        <AuthorLine isCompact route={route} caption={t('card.distance', { distance })} />
      </RouteCard>
      {/* A sibling of the card: screen readers skip a button nested in another. */}
      <Touchable
        aria-label={t('card.showOnMap', { name: route.name })}
        aria-selected={isSelected}
        onPress={() => onSelect(route)}
        style={styles.thumbnailTarget}
      >
        <View style={[styles.pin, isSelected && styles.selectedPin]}>
          <Icon name="location-sharp" size={14} color={isSelected ? 'onAccent' : 'textSecondary'} />
        </View>
      </Touchable>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnailTarget: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: THUMBNAIL_COLUMN_WIDTH,
    padding: 6,
  },
  pin: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surfaceMuted,
  },
  selectedPin: { backgroundColor: colors.accent },
}));
