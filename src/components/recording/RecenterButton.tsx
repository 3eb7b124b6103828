import { useTranslation } from 'react-i18next';

import { MapControlRow } from '@/components/map/MapControlRow';
import { IconButton } from '@/components/ui/IconButton';

interface RecenterButtonProps {
  isFollowing: boolean;
  onPress: () => void;
}

export function RecenterButton({ isFollowing, onPress }: RecenterButtonProps) {
  const { t } = useTranslation('recording');

  return (
    <MapControlRow justifyContent="flex-end">
      <IconButton
        variant="map"
        icon={isFollowing ? 'navigate' : 'navigate-outline'}
        label={t('live.recenter')}
        onPress={onPress}
      />
    </MapControlRow>
  );
}
