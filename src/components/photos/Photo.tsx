import { Image, type ImageProps } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useImageSource } from '@/lib/media/useImageSource';
import { useIsOnline } from '@/lib/network/useIsOnline';
import { spacing } from '@/lib/theme/tokens';
import { type ThemeColor, useColor } from '@/lib/theme/useColor';

interface PhotoProps extends Pick<ImageProps, 'allowDownscaling'> {
  /** A media key or a server-relative path. */
  photo: string;
  contentFit: 'cover' | 'contain';
  placeholderColor: ThemeColor;
  onLoad?: (aspectRatio: number) => void;
}

/** Fills its parent. A photo that failed offline loads again when the network returns. */
export function Photo({
  photo,
  contentFit,
  allowDownscaling,
  placeholderColor,
  onLoad,
}: PhotoProps) {
  const { t } = useTranslation('photos');
  const source = useImageSource(photo);
  const isOnline = useIsOnline();
  const spinnerColor = useColor(placeholderColor);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed' | 'failedOffline'>(
    'loading',
  );

  if (status === 'failed' || (status === 'failedOffline' && !isOnline)) {
    return (
      <View style={styles.container}>
        <Icon
          name={isOnline ? 'image-outline' : 'cloud-offline-outline'}
          color={placeholderColor}
        />
        <Text variant="caption" color={placeholderColor} align="center">
          {t('unavailable')}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.container}>
      {status !== 'loaded' && <ActivityIndicator aria-hidden color={spinnerColor} />}
      <Image
        source={source}
        contentFit={contentFit}
        allowDownscaling={allowDownscaling}
        onLoad={({ source: { width, height } }) => {
          setStatus('loaded');
          onLoad?.(width / height);
        }}
        onError={() => setStatus(isOnline ? 'failed' : 'failedOffline')}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
