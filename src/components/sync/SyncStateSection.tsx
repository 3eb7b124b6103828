import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { SyncState } from '@/lib/routes/routeRecord';
import { useUserServices } from '@/lib/services/context';

import { describeSyncState } from './describeSyncState';
import { SYNC_STATE_APPEARANCES } from './syncAppearances';

/** Lists the routes in `syncState`, pending deletions included, each with its reason. */
export function SyncStateSection({ syncState }: { syncState: Exclude<SyncState, 'synced'> }) {
  const { t } = useTranslation('sync');
  const router = useRouter();
  const { routes, unsyncedRecords } = useStore(useUserServices().routes.store);
  const records = (syncState === 'conflict' ? routes : unsyncedRecords).filter(
    (record) => record.syncState === syncState,
  );

  if (records.length === 0) return null;
  return (
    <Section title={t(`sections.${syncState}`)}>
      <ListGroup>
        {records.map((record) => (
          <ListRow
            key={record.id}
            icon={record.deleted ? 'trash-outline' : SYNC_STATE_APPEARANCES[syncState].icon}
            label={record.name}
            description={describeSyncState(t, record)}
            onPress={record.deleted ? undefined : () => router.navigate(`/routes/${record.id}`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
