import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { mapPillStyle } from '@/components/map/mapPillStyle';
import { IconButton } from '@/components/ui/IconButton';
import { ModalLayer } from '@/components/ui/overlay/ModalLayer';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { useConfirm } from '@/components/ui/useConfirm';
import { darkColors } from '@/lib/theme/colors';
import { mapColors, spacing } from '@/lib/theme/tokens';

import { Photo } from './Photo';

const MAX_ZOOM_SCALE = 4;

const renderPhoto = (photo: string) => <FittedPhoto photo={photo} />;

export interface PhotoViewerProps {
  /** Media keys or server-relative paths. */
  photos: readonly string[];
  initialIndex: number;
  onClose: () => void;
  /** Adds a remove button, which asks first and shows the error of a rejected promise. */
  onRemove?: (photo: string) => unknown;
}

export function PhotoViewer({ photos, initialIndex, onClose, onRemove }: PhotoViewerProps) {
  const { t } = useTranslation('photos');
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const lastIndex = photos.length - 1;
  const currentIndex = Math.min(selectedIndex, lastIndex);

  const showPhoto = (index: number) => galleryRef.current?.setIndex(index);

  async function removeCurrentPhoto() {
    const photo = photos[currentIndex];
    if (photo !== undefined) await onRemove?.(photo);
    if (photos.length === 1) onClose();
  }

  return (
    <ModalLayer onDismiss={onClose}>
      <View role="dialog" aria-modal aria-label={t('viewer')} style={styles.viewer}>
        <Gallery
          // The gallery does not adjust its index or its zoom when an item is removed.
          key={photos.length}
          ref={galleryRef}
          data={[...photos]}
          keyExtractor={(photo) => photo}
          renderItem={renderPhoto}
          initialIndex={currentIndex}
          maxScale={MAX_ZOOM_SCALE}
          onIndexChange={setSelectedIndex}
        />
        <View style={[styles.bar, { top: insets.top + spacing.sm }]}>
          <IconButton
            variant="map"
            icon="close"
            label={t('actions.close', { ns: 'common' })}
            onPress={onClose}
          />
          {onRemove && <RemovePhotoButton onRemove={removeCurrentPhoto} />}
        </View>
        {photos.length > 1 && (
          <View style={[styles.bar, { bottom: insets.bottom + spacing.lg }]}>
            <IconButton
              variant="map"
              icon="chevron-back"
              label={t('previous')}
              isDisabled={currentIndex === 0}
              onPress={() => showPhoto(currentIndex - 1)}
            />
            <View style={mapPillStyle}>
              <Text aria-live="polite" variant="bodyStrong" color={mapColors.onControl}>
                {t('position', { position: currentIndex + 1, total: photos.length })}
              </Text>
            </View>
            <IconButton
              variant="map"
              icon="chevron-forward"
              label={t('next')}
              isDisabled={currentIndex === lastIndex}
              onPress={() => showPhoto(currentIndex + 1)}
            />
          </View>
        )}
      </View>
    </ModalLayer>
  );
}

/** Takes the photo's own shape, so that panning a zoomed photo stops at its edges. */
function FittedPhoto({ photo }: { photo: string }) {
  const frame = useSafeAreaFrame();
  const [aspectRatio, setAspectRatio] = useState(frame.width / frame.height);

  return (
    <View style={fitContainer(aspectRatio, frame)}>
      <Photo
        photo={photo}
        contentFit="contain"
        allowDownscaling={false}
        placeholderColor={mapColors.onControl}
        onLoad={setAspectRatio}
      />
    </View>
  );
}

function RemovePhotoButton({ onRemove }: { onRemove: () => Promise<void> }) {
  const { t } = useTranslation('photos');
  const confirm = useConfirm();
  // `run` calls the latest `onRemove`: an upload can change the photo's key during the dialog.
  const { run, isPending } = useAction(onRemove);

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t('removeTitle'),
      message: t('removeMessage'),
      confirmLabel: t('removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) run();
  }

  return (
    <IconButton
      variant="map"
      icon="trash-outline"
      label={t('remove')}
      isLoading={isPending}
      onPress={() => void confirmRemoval()}
    />
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: darkColors.background },
  bar: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
