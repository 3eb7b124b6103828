import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSyncSummary } from '@/components/sync/useSyncSummary';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useStorageUsage } from '@/lib/account/useStorageUsage';
import { useFormatter } from '@/lib/format/useFormatter';

import { SignOutRow } from './SignOutRow';

export function DataSection() {
  const { t } = useTranslation(['profile', 'privacy']);
  const router = useRouter();
  const { formatSize } = useFormatter();
  const syncSummary = useSyncSummary();
  const { usage } = useStorageUsage();

  return (
    <Section title={t('myData')}>
      <ListGroup>
        <ListRow
          icon="cloud-done-outline"
          label={t('sync')}
          value={syncSummary}
          onPress={() => router.navigate('/sync')}
        />
        <ListRow
          icon="server-outline"
          label={t('storage.title')}
          value={usage && formatSize(usage.totalBytes).text}
          onPress={() => router.navigate('/profile/storage')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          label={t('privacy:title')}
          onPress={() => router.navigate('/privacy')}
        />
        <SignOutRow />
        <ListRow
          icon="trash-outline"
          label={t('deletion.action')}
          isDestructive
          onPress={() => router.navigate('/profile/delete-account')}
        />
      </ListGroup>
    </Section>
  );
}
