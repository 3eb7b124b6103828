import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { useRecorderState } from '@/lib/recording/useRecorderState';
import { useUserServices } from '@/lib/services/context';

import { PrimaryStats } from './LiveStats';
import { useOpenOuting } from './useOpenOuting';
import { useResumeOuting } from './useResumeOuting';

/** At launch, offers to resume or finish an interrupted outing, and reopens an unsaved summary. */
export function OutingRecovery() {
  const { t } = useTranslation('recording');
  const { recorder } = useUserServices();
  const pathname = usePathname();
  const openOuting = useOpenOuting();
  // The follow screen switches to the new state by itself.
  const showOuting = pathname === '/follow' ? undefined : openOuting;
  const resumeOuting = useResumeOuting(showOuting);
  const stop = useAction(() => recorder.stopOuting().then(showOuting));
  const interruptedOuting = useRecorderState((state) =>
    state.isRecoveryPending ? state.outing : null,
  );

  const reopenSummary = useEffectEvent(() => {
    const isStopped = recorder.store.getState().outing?.recording.state === 'stopped';
    // Any other path comes from a link, which takes precedence.
    if (isStopped && pathname === '/') openOuting();
  });
  useEffect(() => reopenSummary(), []);

  if (!interruptedOuting) return null;
  return (
    <ModalSheet
      title={t('recovery.title')}
      onClose={() => void recorder.endRecovery()}
      footer={
        <>
          <Button icon="play" label={t('live.resume')} onPress={resumeOuting} />
          <Button variant="secondary" icon="stop" label={t('live.finish')} onPress={stop.run} />
        </>
      }
    >
      <Text color="textSecondary">
        {t('recovery.body', { name: interruptedOuting.recording.details.name })}
      </Text>
      <PrimaryStats outing={interruptedOuting} />
    </ModalSheet>
  );
}
