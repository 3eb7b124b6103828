import { useTranslation } from 'react-i18next';

import { useConfirm } from './useConfirm';

/** Returns a function that calls `onDiscard`, after a confirmation when `hasChanges`. */
export function useDiscardGuard(hasChanges: boolean, onDiscard: () => void): () => void {
  const { t } = useTranslation();
  const confirm = useConfirm();

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  }

  return () => (hasChanges ? void confirmDiscard() : onDiscard());
}
