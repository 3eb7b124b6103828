import { useIsFocused, useRouter } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useBackHandler } from '@/components/ui/useBackHandler';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useGoBack } from '@/components/ui/useGoBack';
import { useToast } from '@/components/ui/useToast';
import type { PlannerParams } from '@/lib/planner/plannerDraft';
import type { InitialDraft } from '@/lib/planner/useInitialDraft';
import { usePlannerSession } from '@/lib/planner/usePlannerSession';
import type { RouteFormValues } from '@/lib/routes/routeFormSchema';

import { PlannerMap } from './PlannerMap';
import { SaveRouteSheet } from './SaveRouteSheet';

interface PlannerEditorProps {
  params: PlannerParams;
  initialDraft: InitialDraft;
}

export function PlannerEditor({ params, initialDraft }: PlannerEditorProps) {
  const { t } = useTranslation('planner');
  const router = useRouter();
  const goBack = useGoBack();
  const { showError, showInfo, showSuccess } = useToast();
  const { planner, saveRoute, discardDraft } = usePlannerSession(params, initialDraft, () =>
    showError(t('draft.failed')),
  );
  const hasChanges = useStore(planner.store, planner.hasChanges);
  const [isSaveSheetOpen, setIsSaveSheetOpen] = useState(false);
  const closePlanner = useDiscardGuard(hasChanges, () => void discardDraft().then(goBack));
  useBackHandler(closePlanner, useIsFocused());

  useEffect(() => {
    if (initialDraft.isRestored) showInfo(t('draft.restored'));
  }, [initialDraft.isRestored, showInfo, t]);

  async function saveAndOpenRoute(formValues: RouteFormValues) {
    const { id } = await saveRoute(formValues);
    setIsSaveSheetOpen(false);
    showSuccess(t('save.done'));
    if (id === params.routeId) router.dismissTo(`/routes/${id}`);
    else router.replace(`/routes/${id}`);
  }

  return (
    <>
      <PlannerMap
        planner={planner}
        onClose={closePlanner}
        onSave={() => setIsSaveSheetOpen(true)}
      />
      {isSaveSheetOpen && (
        <SaveRouteSheet
          planner={planner}
          onSubmit={saveAndOpenRoute}
          onClose={() => setIsSaveSheetOpen(false)}
        />
      )}
    </>
  );
}
