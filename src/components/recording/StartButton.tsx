import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useToast } from '@/components/ui/useToast';
import { useFormatter } from '@/lib/format/useFormatter';
import {
  hasRequestedBackgroundPermissions,
  requestBackgroundPermissions,
} from '@/lib/recording/backgroundPermissions';
import type { FollowedRoute } from '@/lib/recording/outing';
import type { Sport } from '@/lib/routes/types';
import { useServices, useUserServices } from '@/lib/services/context';

import { PermissionsSheet } from './PermissionsSheet';

interface StartButtonProps {
  sport: Sport;
  route: FollowedRoute | null;
  onStarted?: () => void;
}

/** The first press on a device explains the background permissions before the system asks. */
export function StartButton({ sport, route, onStarted }: StartButtonProps) {
  const { t } = useTranslation(['recording', 'common']);
  const services = useServices();
  const { recorder } = useUserServices();
  const { formatLongDate } = useFormatter();
  const toast = useToast();
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  const { mutate: runStep, isPending } = useMutation({
    mutationFn: (step: () => Promise<void>) => step(),
    onError: () => toast.showError(t('ready.startFailed')),
  });

  async function startOuting() {
    const defaultName = t(`defaultName.${sport}`, { date: formatLongDate(Date.now()) });
    await recorder.startOuting({ name: route?.name ?? defaultName, sport, route });
    onStarted?.();
  }

  async function startOrExplain() {
    if (await hasRequestedBackgroundPermissions(services)) await startOuting();
    else setIsExplanationOpen(true);
  }

  async function requestPermissionsAndStart() {
    setIsExplanationOpen(false);
    await requestBackgroundPermissions(services, t('channelName'));
    await startOuting();
  }

  return (
    <>
      <Button
        isLarge
        icon="play"
        label={t('ready.start')}
        isLoading={isPending}
        onPress={() => runStep(startOrExplain)}
      />
      {isExplanationOpen && (
        <PermissionsSheet
          onContinue={() => runStep(requestPermissionsAndStart)}
          onClose={() => setIsExplanationOpen(false)}
        />
      )}
    </>
  );
}
