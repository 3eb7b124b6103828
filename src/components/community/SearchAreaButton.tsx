import { useTranslation } from 'react-i18next';

import { useCameraController } from '@/components/map/cameraContext';
import { MapControlRow } from '@/components/map/MapControlRow';
import { mapPillStyle } from '@/components/map/mapPillStyle';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { SearchPlace } from '@/lib/community/searchPlace';
import { getUnobscuredCenter } from '@/lib/map/camera';
import { mapColors } from '@/lib/theme/tokens';

export function SearchAreaButton({ onSearch }: { onSearch: (place: SearchPlace) => void }) {
  const { t } = useTranslation('community');
  const controller = useCameraController();

  function searchVisibleArea() {
    const { camera, frame } = controller.store.getState();
    onSearch({ type: 'mapArea', center: getUnobscuredCenter(camera, frame) });
  }

  return (
    <MapControlRow justifyContent="center">
      <Touchable onPress={searchVisibleArea} style={mapPillStyle}>
        <Icon name="refresh" size={18} color={mapColors.onControl} />
        <Text variant="label" color={mapColors.onControl}>
          {t('searchThisArea')}
        </Text>
      </Touchable>
    </MapControlRow>
  );
}
