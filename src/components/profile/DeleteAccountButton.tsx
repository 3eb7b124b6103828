import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { useConfirm } from '@/components/ui/useConfirm';
import { useErrorMessage } from '@/lib/i18n/useErrorMessage';
import { useIsOnline } from '@/lib/network/useIsOnline';
import { useUserServices } from '@/lib/services/context';

export function DeleteAccountButton() {
  const { t } = useTranslation('profile');
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { account } = useUserServices();
  const deletion = useMutation({ mutationFn: account.deleteAccount });

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage'),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <>
      {!isOnline && (
        <Banner tone="neutral" icon="cloud-offline-outline" message={t('deletion.offline')} />
      )}
      {isOnline && deletion.error && <FieldError message={getErrorMessage(deletion.error)} />}
      <Button
        label={t('deletion.action')}
        variant="destructive"
        onPress={() => void confirmDeletion()}
        isDisabled={!isOnline}
        isLoading={deletion.isPending}
      />
    </>
  );
}
