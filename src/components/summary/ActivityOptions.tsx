import { AddPhotosButton } from '@/components/photos/AddPhotosButton';
import { PhotoGallery } from '@/components/photos/PhotoGallery';
import { PrivacyTrimSwitch } from '@/components/routeForm/PrivacyTrimSwitch';
import { SportPicker } from '@/components/routeForm/SportPicker';
import { VisibilityPicker } from '@/components/routeForm/VisibilityPicker';
import type { ActivityDetails } from '@/lib/recording/recording';
import type { Coordinate } from '@/lib/routes/types';
import { useUserServices } from '@/lib/services/context';

interface ActivityOptionsProps {
  details: ActivityDetails;
  points: readonly Coordinate[];
}

export function ActivityOptions({ details, points }: ActivityOptionsProps) {
  const { media, recorder } = useUserServices();
  const { updateDetails } = recorder;
  const { photoKeys } = details;

  async function removePhoto(photoKey: string) {
    await updateDetails({ photoKeys: photoKeys.filter((key) => key !== photoKey) });
    await media.discardFiles([photoKey]);
  }

  return (
    <>
      <SportPicker value={details.sport} onChange={(sport) => void updateDetails({ sport })} />
      <PhotoGallery photos={photoKeys} onRemove={removePhoto} />
      <AddPhotosButton
        photoCount={photoKeys.length}
        onAdd={(newKeys) => updateDetails({ photoKeys: [...photoKeys, ...newKeys] })}
      />
      <VisibilityPicker
        value={details.visibility}
        onChange={(visibility) => void updateDetails({ visibility })}
      />
      {details.visibility !== 'private' && (
        <PrivacyTrimSwitch
          points={points}
          value={details.isPrivacyTrimEnabled}
          onChange={(isPrivacyTrimEnabled) => void updateDetails({ isPrivacyTrimEnabled })}
        />
      )}
    </>
  );
}
