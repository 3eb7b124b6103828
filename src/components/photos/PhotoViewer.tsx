import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { ModalLayer } from '@/components/ui/overlay/ModalLayer';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { useConfirm } from '@/components/ui/useConfirm';
import { darkColors } from '@/lib/theme/colors';
import { mapColors, spacing } from '@/lib/theme/tokens';

import { Photo } from './Photo';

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
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<string>>(null);
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  const lastIndex = photos.length - 1;
  const currentIndex = Math.max(0, Math.min(scrolledIndex, lastIndex));

  const scrollToIndex = (index: number) => listRef.current?.scrollToIndex({ index });

  async function removeCurrentPhoto() {
    const photo = photos[currentIndex];
    if (photo !== undefined) await onRemove?.(photo);
    if (photos.length === 1) onClose();
  }

  return (
    <ModalLayer onDismiss={onClose}>
      <View role="dialog" aria-modal aria-label={t('viewer')} style={styles.viewer}>
        <FlatList
          ref={listRef}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={photos}
          keyExtractor={(photo) => photo}
          initialScrollIndex={Math.min(initialIndex, lastIndex)}
          getItemLayout={(_photos, index) => ({ length: width, offset: width * index, index })}
          onScroll={(event) =>
            setScrolledIndex(Math.round(event.nativeEvent.contentOffset.x / width))
          }
          renderItem={({ item }) => (
            <View style={{ width, height }}>
              <Photo photo={item} contentFit="contain" placeholderColor={mapColors.onControl} />
            </View>
          )}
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
              onPress={() => scrollToIndex(currentIndex - 1)}
            />
            <Text aria-live="polite" variant="bodyStrong" color={mapColors.onControl}>
              {t('position', { position: currentIndex + 1, total: photos.length })}
            </Text>
            <IconButton
              variant="map"
              icon="chevron-forward"
              label={t('next')}
              isDisabled={currentIndex === lastIndex}
              onPress={() => scrollToIndex(currentIndex + 1)}
            />
          </View>
        )}
      </View>
    </ModalLayer>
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
