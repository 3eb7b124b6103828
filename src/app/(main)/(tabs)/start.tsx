import { LocationGate } from '@/components/recording/LocationGate';
import { OutingInProgress } from '@/components/recording/OutingInProgress';
import { ReadyWithoutRoute } from '@/components/recording/ReadyWithoutRoute';
import { StartPage } from '@/components/recording/StartPage';
import { useOpenOuting } from '@/components/recording/useOpenOuting';
import { useRecorderState } from '@/lib/recording/useRecorderState';

export default function StartScreen() {
  const hasOuting = useRecorderState((state) => state.outing !== null);
  const openOuting = useOpenOuting();

  if (hasOuting) {
    return (
      <StartPage hasBackButton={false}>
        <OutingInProgress onOpen={openOuting} />
      </StartPage>
    );
  }
  return (
    <LocationGate hasBackButton={false}>
      <ReadyWithoutRoute onStarted={openOuting} />
    </LocationGate>
  );
}
