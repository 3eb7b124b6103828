import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/components/navigation/TabBar';
import { useScreenOptions } from '@/components/navigation/useScreenOptions';
import { RecordingBar } from '@/components/recording/RecordingBar';

export default function TabsLayout() {
  const { tabOptions } = useScreenOptions();

  return (
    <Tabs
      screenOptions={tabOptions}
      tabBar={(props) => (
        <>
          <RecordingBar />
          <TabBar {...props} />
        </>
      )}
    />
  );
}
