import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';

import { LiveOuting } from '@/components/recording/LiveOuting';
import { LocationGate } from '@/components/recording/LocationGate';
import { OutingInProgress } from '@/components/recording/OutingInProgress';
import { ReadyWithoutRoute } from '@/components/recording/ReadyWithoutRoute';
import { ReadyWithRoute } from '@/components/recording/ReadyWithRoute';
import { StartPage } from '@/components/recording/StartPage';
import { useGoBack } from '@/components/ui/useGoBack';
import { useRecorderState } from '@/lib/recording/useRecorderState';

export default function FollowScreen() {
  const { routeId } = useLocalSearchParams<{ routeId?: string }>();
  const router = useRouter();
  const goBack = useGoBack();
  const outing = useRecorderState((state) => state.outing);

  if (!outing) {
    return (
      <LocationGate hasBackButton>
        {routeId ? (
          <ReadyWithRoute routeId={routeId} onClose={goBack} />
        ) : (
          <ReadyWithoutRoute onClose={goBack} />
        )}
      </LocationGate>
    );
  }
  if (routeId && routeId !== outing.route?.id) {
    return (
      <StartPage hasBackButton>
        <OutingInProgress onOpen={() => router.replace('/follow')} />
      </StartPage>
    );
  }
  return outing.recording.state === 'stopped' ? (
    <Redirect href="/summary" />
  ) : (
    <LiveOuting outing={outing} />
  );
}
