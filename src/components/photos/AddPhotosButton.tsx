import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { type PhotoSource, pickPhotos } from '@/lib/media/pickPhotos';
import { MAX_PHOTO_COUNT } from '@/lib/routes/limits';
import { useUserServices } from '@/lib/services/context';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, sizes, spacing } from '@/lib/theme/tokens';
import { useColor } from '@/lib/theme/useColor';

import { usePhotoErrorHandler } from './usePhotoErrorHandler';

interface AddPhotosButtonProps {
  photoCount: number;
  /** Receives local media keys. A rejected promise is shown to the user. */
  onAdd: (photoKeys: string[]) => unknown;
}

export function AddPhotosButton({ photoCount, onAdd }: AddPhotosButtonProps) {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const { media } = useUserServices();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { mutate, isPending } = useMutation({
    mutationFn: addPhotos,
    onError: usePhotoErrorHandler(),
  });
  const isFull = photoCount >= MAX_PHOTO_COUNT;
  const color = isFull ? 'textCaption' : 'accentText';
  const spinnerColor = useColor(color);
  const idleLabel = t(isFull ? 'limitReached' : 'add');

  async function addPhotos(source: PhotoSource) {
    const uris = await pickPhotos({ source, maxCount: MAX_PHOTO_COUNT - photoCount });
    if (uris.length === 0) return;
    await onAdd(await Promise.all(uris.map((uri) => media.importFile(uri, 'photo'))));
  }

  return (
    <>
      <Touchable
        aria-busy={isPending}
        disabled={isFull || isPending}
        onPress={() => setIsMenuOpen(true)}
        style={[styles.button, isFull && styles.fullButton]}
      >
        {isPending ? (
          <ActivityIndicator aria-hidden color={spinnerColor} />
        ) : (
          <Icon name="camera-outline" color={color} />
        )}
        <Text variant="title" color={color} style={styles.label}>
          {isPending ? t('adding') : idleLabel}
        </Text>
        <Text variant="label" color="textCaption">
          {photoCount}/{MAX_PHOTO_COUNT}
        </Text>
      </Touchable>
      {isMenuOpen && (
        <MenuSheet
          title={t('add')}
          onClose={() => setIsMenuOpen(false)}
          items={[
            { label: t('fromLibrary'), icon: 'images-outline', onPress: () => mutate('library') },
            { label: t('fromCamera'), icon: 'camera-outline', onPress: () => mutate('camera') },
          ]}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accentText,
  },
  fullButton: { borderColor: colors.controlOutline },
  label: { flexShrink: 1 },
}));
