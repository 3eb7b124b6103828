import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useAction } from '@/components/ui/useAction';
import { useConfirm } from '@/components/ui/useConfirm';
import { useUserServices } from '@/lib/services/context';
import { useSyncStatus } from '@/lib/sync/useSyncStatus';

export function SignOutRow() {
  const { t } = useTranslation('profile');
  const confirm = useConfirm();
  const { account, recorder } = useUserServices();
  const { unsyncedCount } = useSyncStatus();

  const signOut = useAction(async () => {
    const warnings: string[] = [];
    if (recorder.store.getState().outing) warnings.push(t('signOut.recording'));
    if (unsyncedCount > 0) warnings.push(t('signOut.unsynced', { count: unsyncedCount }));

    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: warnings.length > 0 ? warnings.join('\n\n') : t('signOut.message'),
      confirmLabel: t('signOut.action'),
    });
    if (isConfirmed) await account.signOut();
  });

  return <ListRow icon="log-out-outline" label={t('signOut.action')} onPress={signOut.run} />;
}
