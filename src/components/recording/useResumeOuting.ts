import { useTranslation } from 'react-i18next';

import { useAction } from '@/components/ui/useAction';
import { useToast } from '@/components/ui/useToast';
import { useServices, useUserServices } from '@/lib/services/context';

import { useOpenLocationSettings } from './useOpenLocationSettings';

/** Checks the permission first: a one-time grant expires, and revoking one restarts the app. */
export function useResumeOuting(onResumed?: () => void): () => void {
  const { t } = useTranslation(['recording', 'common']);
  const { location } = useServices().platform;
  const { recorder } = useUserServices();
  const openLocationSettings = useOpenLocationSettings();
  const toast = useToast();

  async function resumeOuting() {
    let access = await location.getAccess();
    if (access === 'undetermined') access = await location.requestAccess();
    if (access !== 'granted') {
      toast.showError(t('live.resumeFailed'), {
        label: t('common:actions.openSettings'),
        onPress: () => openLocationSettings(access),
      });
      return;
    }
    await recorder.resumeOuting();
    onResumed?.();
  }

  return useAction(resumeOuting).run;
}
