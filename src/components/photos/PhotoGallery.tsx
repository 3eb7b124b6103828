import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii } from '@/lib/theme/tokens';

import { Photo } from './Photo';
import { PhotoViewer, type PhotoViewerProps } from './PhotoViewer';

const MAX_TILE_COUNT = 3;
const TILE_GAP = 6;

/** One large tile and up to two small ones, which open a full-screen viewer. */
export function PhotoGallery({ photos, onRemove }: Pick<PhotoViewerProps, 'photos' | 'onRemove'>) {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const [openedIndex, setOpenedIndex] = useState<number | null>(null);
  const hiddenCount = photos.length - MAX_TILE_COUNT;

  const [mainTile, ...sideTiles] = photos.slice(0, MAX_TILE_COUNT).map((photo, index) => (
    <Touchable
      key={photo}
      aria-label={t('position', { position: index + 1, total: photos.length })}
      onPress={() => setOpenedIndex(index)}
      style={[styles.tile, index === 0 && hiddenCount >= 0 && styles.wideTile]}
    >
      <Photo photo={photo} contentFit="cover" placeholderColor="textCaption" />
      {index === MAX_TILE_COUNT - 1 && hiddenCount > 0 && (
        <View style={[StyleSheet.absoluteFill, styles.hiddenCount]}>
          <Text variant="figure" color="onAccent">
            +{hiddenCount}
          </Text>
        </View>
      )}
    </Touchable>
  ));

  if (!mainTile) return null;
  return (
    <View style={styles.gallery}>
      {mainTile}
      {sideTiles.length > 0 && <View style={styles.sideColumn}>{sideTiles}</View>}
      {openedIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={openedIndex}
          onRemove={onRemove}
          onClose={() => setOpenedIndex(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  gallery: { flexDirection: 'row', gap: TILE_GAP, width: '100%', aspectRatio: 2.06 },
  sideColumn: { flex: 1, gap: TILE_GAP },
  tile: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  wideTile: { flex: 1.8 },
  hiddenCount: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.backdrop },
}));
