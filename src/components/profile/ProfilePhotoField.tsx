import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePhotoErrorHandler } from '@/components/photos/usePhotoErrorHandler';
import { Avatar } from '@/components/ui/Avatar';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import type { ProfileFormValues } from '@/lib/account/profileForm';
import type { User } from '@/lib/auth/session';
import { pickPhotos } from '@/lib/media/pickPhotos';
import { useImageSource } from '@/lib/media/useImageSource';
import { spacing } from '@/lib/theme/tokens';

interface ProfilePhotoFieldProps {
  user: User;
  photoUri: ProfileFormValues['photoUri'];
  onChange: (photoUri: string | null) => void;
}

export function ProfilePhotoField({ user, photoUri, onChange }: ProfilePhotoFieldProps) {
  const { t } = useTranslation('profile');
  const handlePhotoError = usePhotoErrorHandler();
  const savedSource = useImageSource(photoUri === undefined ? user.photoKey : null);
  const source = photoUri ? { uri: photoUri } : savedSource;
  const hasPhoto = Boolean(photoUri === undefined ? user.photoKey : photoUri);

  async function pickPhoto() {
    const [pickedUri] = await pickPhotos({ source: 'library', maxCount: 1 });
    if (pickedUri) onChange(pickedUri);
  }

  return (
    <View style={styles.row}>
      <Avatar displayName={user.displayName} source={source} size={72} />
      <Chip
        label={t(hasPhoto ? 'form.changePhoto' : 'form.addPhoto')}
        icon="camera-outline"
        onPress={() => void pickPhoto().catch(handlePhotoError)}
      />
      {hasPhoto && (
        <IconButton
          label={t('form.removePhoto')}
          icon="trash-outline"
          variant="plain"
          onPress={() => onChange(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
});
