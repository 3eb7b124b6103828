import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListGroup } from '@/components/ui/ListGroup';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { Place } from '@/lib/places/placesApi';
import { usePlaceSearch } from '@/lib/places/usePlaceSearch';
import type { Coordinate } from '@/lib/routes/types';
import { spacing } from '@/lib/theme/tokens';

import { PlaceRow } from './PlaceRow';

const STATE_ICONS = { idle: 'search', empty: 'help', offline: 'cloud-offline' } as const;
const SKELETON_WIDTHS = ['60%', '45%', '70%', '50%'] as const;

interface PlaceResultsProps {
  text: string;
  near: Coordinate | undefined;
  onSelect: (place: Place) => void;
}

export function PlaceResults({ text, near, onSelect }: PlaceResultsProps) {
  const { t } = useTranslation('places');
  const search = usePlaceSearch(text, near);

  switch (search.status) {
    case 'loading':
      return <PlaceSkeletons />;
    case 'failed':
      return (
        <ErrorState isCompact title={t('failed')} error={search.error} onRetry={search.retry} />
      );
    case 'found':
      return (
        <>
          <ListGroup>
            {search.places.map((place) => (
              <PlaceRow key={place.id} place={place} near={near} onPress={() => onSelect(place)} />
            ))}
          </ListGroup>
          <Text variant="caption" color="textCaption" align="center">
            {t('credit')}
          </Text>
        </>
      );
    default:
      return (
        <EmptyState
          isCompact
          icon={STATE_ICONS[search.status]}
          title={t(`${search.status}.title`)}
          message={t(`${search.status}.message`)}
        />
      );
  }
}

function PlaceSkeletons() {
  return (
    <SkeletonGroup>
      {SKELETON_WIDTHS.map((width) => (
        <View key={width} style={styles.skeletonRow}>
          <Skeleton height={16} width={width} />
          <Skeleton height={12} width="30%" />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeletonRow: { gap: spacing.sm, padding: spacing.md },
});
