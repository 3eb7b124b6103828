import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { useAction } from '@/components/ui/useAction';
import { useConfirm } from '@/components/ui/useConfirm';
import { useToast } from '@/components/ui/useToast';
import type { ActivityTrack } from '@/lib/recording/buildActivityTrack';
import type { Recording } from '@/lib/recording/recording';
import { useUserServices } from '@/lib/services/context';
import { spacing } from '@/lib/theme/tokens';

export interface FinishedActivityProps {
  recording: Recording;
  track: ActivityTrack;
  durationS: number;
  /** Called once the route is stored, and before the outing is removed. */
  onSaved: (routeId: string) => void;
}

export function SummaryActions({ recording, track, durationS, onSaved }: FinishedActivityProps) {
  const { t } = useTranslation(['summary', 'common', 'routeForm']);
  const { media, recorder, routes } = useUserServices();
  const confirm = useConfirm();
  const toast = useToast();
  const save = useMutation({ mutationFn: saveActivity });
  const discard = useAction(confirmDiscard);

  /** The route takes the recording's id, so saving again after a kill creates no duplicate. */
  async function saveActivity() {
    const route = await routes.createRoute({
      ...recording.details,
      id: recording.id,
      kind: 'recorded',
      track: { points: track.points, waypoints: [] },
      stats: track.stats,
      durationS,
    });
    onSaved(route.id);
    await recorder.removeOuting();
    toast.showSuccess(t('saved'));
  }

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: t('discardTitle'),
      message: t('discardBody'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await recorder.removeOuting();
    await media.discardFiles(recording.details.photoKeys);
    toast.showInfo(t('discarded'));
  }

  return (
    <>
      {save.isError && <FieldError message={t('routeForm:saveFailed')} />}
      <View style={styles.row}>
        <Button
          variant="danger"
          label={t('common:actions.delete')}
          isDisabled={save.isPending}
          onPress={discard.run}
        />
        <Button
          label={t('save')}
          isLoading={save.isPending}
          onPress={save.mutate}
          style={styles.saveButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  saveButton: { flex: 1 },
});
