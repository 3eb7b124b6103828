import { Image, type ImageSource } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii } from '@/lib/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  displayName: string | null;
  source?: ImageSource | null;
  size: number;
}

/** The initial stays under the photo, so it shows while the photo loads or if it cannot. */
export function Avatar({ displayName, source, size }: AvatarProps) {
  const styles = useStyles();
  const [initial] = displayName ?? '';

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      {initial ? (
        <Text
          variant="heading"
          color="accentText"
          allowFontScaling={false}
          style={{ fontSize: size / 2, lineHeight: size * 0.6 }}
        >
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color="accentText" />
      )}
      {source && <Image source={source} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
}));
