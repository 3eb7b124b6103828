import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { shadows, sizes } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

const THUMB_SIZE = 28;
/** At either end of the track, half of a thumb lies outside the slider. */
const HIT_SLOP = { left: THUMB_SIZE, right: THUMB_SIZE };

/** The props that give `Slider` and `RangeSlider` the app's look. */
export function useSliderAppearance() {
  const styles = useStyles();
  const { colors } = useTheme();

  return {
    trackHeight: 6,
    thumbSize: THUMB_SIZE,
    thumbTintColor: colors.onAccent,
    thumbStyle: styles.thumb,
    hitSlop: HIT_SLOP,
    style: styles.slider,
  };
}

const useStyles = createThemedStyles(({ colors }) => ({
  slider: { height: sizes.touchTarget, marginHorizontal: THUMB_SIZE / 2 },
  thumb: { borderWidth: 3, borderColor: colors.accent, boxShadow: shadows.subtle },
}));
