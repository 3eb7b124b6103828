import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlaceSearch } from '@/components/places/PlaceSearch';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useToast } from '@/components/ui/useToast';
import type { SearchPlace } from '@/lib/community/searchPlace';
import { useLocateUser } from '@/lib/location/useLocateUser';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, shadows, spacing } from '@/lib/theme/tokens';

interface PlaceSearchBarProps {
  place: SearchPlace;
  onChange: (place: SearchPlace) => void;
}

export function PlaceSearchBar({ place, onChange }: PlaceSearchBarProps) {
  const styles = useStyles();
  const { t } = useTranslation(['community', 'places']);
  const { showInfo } = useToast();
  const { locateUser, isLocating } = useLocateUser();
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  async function searchNearUser() {
    const result = await locateUser();
    if (result.status === 'located') onChange({ type: 'userPosition', center: result.coordinate });
    else showInfo(result.message);
  }

  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={t('places:label')}
        onPress={() => setIsSearchOpen(true)}
        style={styles.field}
      >
        <Icon name="search" size={21} />
        <Text
          color={place.type === 'named' ? 'text' : 'textCaption'}
          numberOfLines={1}
          style={styles.placeName}
        >
          {place.type === 'named' ? place.name : t('places:placeholder')}
        </Text>
      </Touchable>
      <IconButton
        variant="plain"
        icon="locate"
        color="accentText"
        label={t('nearMe')}
        isLoading={isLocating}
        onPress={() => void searchNearUser()}
      />
      {isSearchOpen && (
        <PlaceSearch
          onSelect={({ name, lat, lon }) => onChange({ type: 'named', name, center: { lat, lon } })}
          onClose={() => setIsSearchOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  field: {
    flex: 1,
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
  },
  placeName: { flex: 1 },
}));
