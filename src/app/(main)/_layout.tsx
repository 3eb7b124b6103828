import { Stack } from 'expo-router';

import { useResumePendingImport } from '@/components/gpx/useResumePendingImport';
import { useScreenOptions } from '@/components/navigation/useScreenOptions';
import { OutingRecovery } from '@/components/recording/OutingRecovery';

/** Keeps the tabs under a screen that a link opened, so that going back stays in the app. */
export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout() {
  const { stackOptions } = useScreenOptions();
  useResumePendingImport();

  return (
    <>
      <Stack screenOptions={stackOptions} />
      <OutingRecovery />
    </>
  );
}
