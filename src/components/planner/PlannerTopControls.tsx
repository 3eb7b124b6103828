import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { MapControlRow } from '@/components/map/MapControlRow';
import { mapPillStyle } from '@/components/map/mapPillStyle';
import { PlaceSearch } from '@/components/places/PlaceSearch';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SPORT_ICONS } from '@/components/ui/SportIcon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useToast } from '@/components/ui/useToast';
import { useLocateUser } from '@/lib/location/useLocateUser';
import type { Place } from '@/lib/places/placesApi';
import type { Planner } from '@/lib/planner/planner';
import { type Coordinate, SPORTS } from '@/lib/routes/types';
import { mapColors } from '@/lib/theme/tokens';

const NARROW_SCREEN_WIDTH = 385;

interface PlannerTopControlsProps {
  planner: Planner;
  onClose: () => void;
  onPlaceSelect: (place: Place) => void;
  onLocate: (coordinate: Coordinate) => void;
}

export function PlannerTopControls({
  planner,
  onClose,
  onPlaceSelect,
  onLocate,
}: PlannerTopControlsProps) {
  const { t } = useTranslation('planner');
  const { showInfo } = useToast();
  const { locateUser, isLocating } = useLocateUser();

  async function showPosition() {
    const result = await locateUser();
    if (result.status === 'located') onLocate(result.coordinate);
    else showInfo(result.message);
  }

  return (
    <MapControlRow>
      <IconButton variant="map" icon="close" label={t('close')} onPress={onClose} />
      <SearchButton onPlaceSelect={onPlaceSelect} />
      <SportButton planner={planner} />
      <IconButton
        variant="map"
        icon="locate"
        label={t('locate')}
        isLoading={isLocating}
        onPress={() => void showPosition()}
      />
    </MapControlRow>
  );
}

function SearchButton({ onPlaceSelect }: Pick<PlannerTopControlsProps, 'onPlaceSelect'>) {
  const { t } = useTranslation('places');
  const isNarrowScreen = useSafeAreaFrame().width < NARROW_SCREEN_WIDTH;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={t('label')}
        onPress={() => setIsOpen(true)}
        style={[mapPillStyle, styles.search]}
      >
        <Icon name="search" size={19} color={mapColors.onControl} />
        <Text color={mapColors.onControl} numberOfLines={1} style={styles.placeholder}>
          {t(isNarrowScreen ? 'shortPlaceholder' : 'placeholder')}
        </Text>
      </Touchable>
      {isOpen && <PlaceSearch onSelect={onPlaceSelect} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function SportButton({ planner }: { planner: Planner }) {
  const { t } = useTranslation(['planner', 'common']);
  const sport = useStore(planner.store, (state) => state.formValues.sport);
  const [isOpen, setIsOpen] = useState(false);
  const options = SPORTS.map((value) => ({
    value,
    label: t(`common:sports.${value}`),
    description: t(`sport.${value}`),
    icon: SPORT_ICONS[value],
  }));

  return (
    <>
      <IconButton
        variant="map"
        icon={SPORT_ICONS[sport]}
        label={t('sport.button', { sport: t(`common:sports.${sport}`) })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('sport.title')}
          subtitle={t('sport.subtitle')}
          options={options}
          value={sport}
          onChange={(value) => planner.updateFormValues({ sport: value })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1 },
  placeholder: { flex: 1, fontSize: 15, opacity: 0.9 },
});
