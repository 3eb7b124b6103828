import { useTheme } from '@/lib/theme/useTheme';

/** Screens draw their own header, over the theme's background. */
export function useScreenOptions() {
  const { colors } = useTheme();
  const backgroundStyle = { backgroundColor: colors.background };

  return {
    stackOptions: { headerShown: false, contentStyle: backgroundStyle },
    tabOptions: { headerShown: false, sceneStyle: backgroundStyle },
  };
}
