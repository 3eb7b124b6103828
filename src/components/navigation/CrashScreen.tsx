import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { i18n } from '@/lib/i18n/i18n';
import { ThemeProvider } from '@/lib/theme/ThemeProvider';

/** Without initial metrics, the provider renders nothing until its first layout. */
const EMPTY_METRICS = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

/** Brings its own providers, because the failure may have come from the app's. */
export function CrashScreen({ retry }: { retry: () => unknown }) {
  const { t } = useTranslation('common', { i18n });

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics ?? EMPTY_METRICS}>
      <ThemeProvider appearance="system">
        <StatusBar style="auto" />
        <Screen>
          <EmptyState icon="bandage" title={t('crash.title')} message={t('crash.message')}>
            <Button label={t('actions.retry')} icon="refresh" onPress={retry} />
          </EmptyState>
        </Screen>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
