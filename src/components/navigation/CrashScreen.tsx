import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { i18n } from '@/lib/i18n/i18n';
import { ThemeProvider } from '@/lib/theme/ThemeProvider';

/** Brings its own providers, because the failure may have come from the app's. */
export function CrashScreen({ retry }: { retry: () => unknown }) {
  const { t } = useTranslation('common', { i18n });

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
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
