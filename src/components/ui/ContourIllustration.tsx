import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, shadows } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

import { Icon, type IconName } from './Icon';

const WIDTH = 320;
const HEIGHT = 204;
/** The origin is the summit, where the icon stands. */
const SUMMIT_Y = 88;
const MEDALLION_SIZE = 64;
const CONTOUR_PATH =
  'M-146 12C-146-36-108-79-54-79C-32-79-18-75 0-75C20-75 36-81 62-81C118-81 156-44 156-2C156 44 108 62 68 77C40 88 22 106-16 106C-66 106-146 66-146 12Z';
const TRAIL_PATH = 'M-110 108L22 93Q38 89 20 83L-38 71Q-52 65-36 61L10 51Q22 46 6 38';
const CONTOUR_SCALES = [1, 0.875, 0.75, 0.625, 0.5, 0.375, 0.25];

interface ContourIllustrationProps {
  icon: IconName;
  scale: number;
}

/** A summit in contour lines, reached by a switchback trail. */
export function ContourIllustration({ icon, scale }: ContourIllustrationProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const medallionSize = MEDALLION_SIZE * scale;

  return (
    <View aria-hidden style={styles.container}>
      <Svg
        width={WIDTH * scale}
        height={HEIGHT * scale}
        viewBox={`${-WIDTH / 2} ${-SUMMIT_Y} ${WIDTH} ${HEIGHT}`}
      >
        {CONTOUR_SCALES.map((contourScale, index) => (
          <Path
            key={contourScale}
            d={CONTOUR_PATH}
            transform={`rotate(${index * 3}) scale(${contourScale})`}
            fill={colors.accent}
            fillOpacity={0.028}
            stroke={colors.accentText}
            strokeOpacity={0.14 + index * 0.06}
            strokeWidth={1 / contourScale}
          />
        ))}
        <Path
          d={TRAIL_PATH}
          fill="none"
          stroke={colors.accent}
          strokeWidth={4}
          strokeLinecap="round"
          strokeDasharray="1 9"
        />
      </Svg>
      <View
        style={[
          styles.medallion,
          {
            width: medallionSize,
            height: medallionSize,
            top: SUMMIT_Y * scale - medallionSize / 2,
            borderWidth: 4 * scale,
          },
        ]}
      >
        <Icon name={icon} size={28 * scale} color="onAccent" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { alignItems: 'center' },
  medallion: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderColor: colors.onAccent,
    backgroundColor: colors.accent,
    boxShadow: shadows.floating,
  },
}));
