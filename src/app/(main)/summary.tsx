import { Redirect, useRouter } from 'expo-router';
import { useEffect, useState } from 'react';

import { ActivitySummary } from '@/components/summary/ActivitySummary';
import { getElapsedS } from '@/lib/recording/recording';
import { useRecorderState } from '@/lib/recording/useRecorderState';

export default function SummaryScreen() {
  const outing = useRecorderState((state) => state.outing);
  const [savedRouteId, setSavedRouteId] = useState<string | null>(null);

  if (!outing)
    return savedRouteId ? <Redirect href={`/routes/${savedRouteId}`} /> : <DismissToHome />;
  const { recording } = outing;
  if (recording.state !== 'stopped') return <Redirect href="/follow" />;
  return (
    <ActivitySummary
      outing={outing}
      durationS={getElapsedS(recording, recording.segmentEndedAtMs)}
      onSaved={setSavedRouteId}
    />
  );
}

/** A `Redirect` would stack a second copy of the tabs on the first. */
function DismissToHome() {
  const router = useRouter();
  useEffect(() => router.dismissTo('/'), [router]);
  return null;
}
