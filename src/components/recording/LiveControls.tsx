import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useAction } from '@/components/ui/useAction';
import { useConfirm } from '@/components/ui/useConfirm';
import { useUserServices } from '@/lib/services/context';
import { spacing } from '@/lib/theme/tokens';

import { useResumeOuting } from './useResumeOuting';

interface LiveControlsProps {
  isRecording: boolean;
  hasArrived: boolean;
}

export function LiveControls({ isRecording, hasArrived }: LiveControlsProps) {
  const { t } = useTranslation('recording');
  const { recorder } = useUserServices();
  const confirm = useConfirm();
  const resumeOuting = useResumeOuting();
  const pause = useAction(recorder.pauseOuting);
  const stop = useAction(confirmStop);

  async function confirmStop() {
    const isConfirmed = await confirm({
      title: t('finishDialog.title'),
      message: t('finishDialog.body'),
      confirmLabel: t('live.finish'),
    });
    if (isConfirmed) await recorder.stopOuting();
  }

  return (
    <View style={styles.row}>
      <Button
        isLarge
        variant={hasArrived ? 'secondary' : 'primary'}
        icon={isRecording ? 'pause' : 'play'}
        label={t(isRecording ? 'live.pause' : 'live.resume')}
        onPress={isRecording ? pause.run : resumeOuting}
        style={styles.pauseButton}
      />
      <Button
        isLarge
        variant={hasArrived ? 'primary' : 'secondary'}
        icon="stop"
        label={t('live.finish')}
        onPress={stop.run}
        style={styles.stopButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  pauseButton: { flex: 1 },
  stopButton: { minWidth: '42%' },
});
