import { Stack, useLocalSearchParams } from 'expo-router';

import { PlannerEditor } from '@/components/planner/PlannerEditor';
import { RouteSourceFallback } from '@/components/routeDetail/RouteSourceFallback';
import type { PlannerParams } from '@/lib/planner/plannerDraft';
import { useInitialDraft } from '@/lib/planner/useInitialDraft';

/** On iOS, an edge swipe would compete with panning the map, and leave without asking. */
const SCREEN_OPTIONS = { gestureEnabled: false };

export default function PlannerScreen() {
  const { routeId, communityId, shareToken } = useLocalSearchParams<PlannerParams>();
  const params = { routeId, communityId, shareToken };
  const initialDraft = useInitialDraft(params);

  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {initialDraft.status === 'ready' ? (
        <PlannerEditor params={params} initialDraft={initialDraft} />
      ) : (
        <RouteSourceFallback source={initialDraft} />
      )}
    </>
  );
}
