import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { useScreenOptions } from '@/components/navigation/useScreenOptions';
import { OverlayProvider } from '@/components/ui/OverlayProvider';
import { useSession } from '@/lib/auth/useSession';
import { useServices } from '@/lib/services/context';
import { useTheme } from '@/lib/theme/useTheme';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

export default function RootLayout() {
  const { SafeAreaProvider } = useServices().platform;
  const { isDark } = useTheme();
  const { stackOptions } = useScreenOptions();
  const isSignedIn = useSession().status === 'signedIn';

  return (
    <SafeAreaProvider>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <OverlayProvider>
        <Stack screenOptions={stackOptions}>
          <Stack.Protected guard={isSignedIn}>
            <Stack.Screen name="(main)" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="sign-in/index" />
            <Stack.Screen name="sign-in/code" />
          </Stack.Protected>
        </Stack>
      </OverlayProvider>
    </SafeAreaProvider>
  );
}
