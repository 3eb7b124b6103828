import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useAction } from '@/components/ui/useAction';
import { useConfirm } from '@/components/ui/useConfirm';
import { useToast } from '@/components/ui/useToast';
import { useFormatter } from '@/lib/format/useFormatter';
import { computeUsedBytes } from '@/lib/offline/offlineArea';
import { useOfflineAreas } from '@/lib/offline/useOfflineAreas';
import { useUserServices } from '@/lib/services/context';

export function FreeSpaceSection({ onSpaceFreed }: { onSpaceFreed: () => void }) {
  const { t } = useTranslation(['profile', 'common']);
  const { formatSize } = useFormatter();
  const confirm = useConfirm();
  const toast = useToast();
  const { offlineAreas } = useUserServices();
  const areas = useOfflineAreas();

  const clearImageCache = useAction(async () => {
    await Image.clearDiskCache();
    toast.showSuccess(t('storage.cacheCleared'));
    onSpaceFreed();
  });

  const removeAllAreas = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('storage.removeMapsTitle'),
      message: t('storage.removeMapsMessage', { size: formatSize(computeUsedBytes(areas)).text }),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    for (const { id } of areas) await offlineAreas.removeArea(id);
    toast.showSuccess(t('storage.mapsRemoved'));
    onSpaceFreed();
  });

  return (
    <Section title={t('storage.freeUp')}>
      <ListGroup>
        <ListRow
          icon="images-outline"
          label={t('storage.clearCache')}
          description={t('storage.clearCacheDescription')}
          trailing={null}
          onPress={clearImageCache.run}
        />
        {areas.length > 0 && (
          <ListRow
            icon="trash-outline"
            label={t('storage.removeMaps')}
            isDestructive
            onPress={removeAllAreas.run}
          />
        )}
      </ListGroup>
    </Section>
  );
}
