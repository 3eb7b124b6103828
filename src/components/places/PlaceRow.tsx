import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { joinLabels } from '@/lib/format/joinLabels';
import { useFormatter } from '@/lib/format/useFormatter';
import { computeDistanceM } from '@/lib/geo/distance';
import type { Place } from '@/lib/places/placesApi';
import type { Coordinate } from '@/lib/routes/types';

const PLACE_ICONS: Record<Place['kind'], IconName> = {
  town: { material: 'city-variant-outline' },
  village: { material: 'home-group' },
  hamlet: { material: 'home-outline' },
  locality: { material: 'map-marker-outline' },
  summit: { material: 'image-filter-hdr' },
  col: { material: 'sign-direction' },
  refuge: { material: 'bed-outline' },
  lake: { material: 'waves' },
};

interface PlaceRowProps {
  place: Place;
  near: Coordinate | undefined;
  onPress: () => void;
}

export function PlaceRow({ place, near, onPress }: PlaceRowProps) {
  const { t } = useTranslation('places');
  const { formatDistance, formatElevation } = useFormatter();
  const kind = t(`kinds.${place.kind}`);

  return (
    <ListRow
      icon={PLACE_ICONS[place.kind]}
      label={place.name}
      description={
        place.elevationM === null
          ? kind
          : joinLabels([kind, formatElevation(place.elevationM).text])
      }
      value={near && formatDistance(computeDistanceM(near, place)).text}
      trailing={null}
      onPress={onPress}
    />
  );
}
