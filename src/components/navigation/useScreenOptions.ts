import { useTheme } from '@/lib/theme/useTheme';

/** Screens draw their own header, over the theme's background. */
export function useScreenOptions() {
  const { colors } = useTheme();
  const backgroundStyle = { backgroundColor: colors.background };

  return {
    stackOptions: {
      headerShown: false,
      contentStyle: backgroundStyle,
      // From iOS 26, a swipe anywhere goes back by default, which competes with maps and profiles.
      fullScreenGestureEnabled: false,
    },
    tabOptions: { headerShown: false, sceneStyle: backgroundStyle },
  };
}
