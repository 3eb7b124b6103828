import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MapSheet } from '@/components/map/MapSheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useGoBack } from '@/components/ui/useGoBack';
import { useFormatter } from '@/lib/format/useFormatter';
import { useErrorMessage } from '@/lib/i18n/useErrorMessage';
import { useIsOnline } from '@/lib/network/useIsOnline';
import { AREA_BUFFER_M } from '@/lib/offline/areaEstimate';
import { useAreaRequest } from '@/lib/offline/useAreaRequest';
import type { RouteRecord } from '@/lib/routes/routeRecord';

import { AreaStats } from './AreaStats';
import { EmptyAreaBanner } from './EmptyAreaBanner';
import { LowStorageBanner } from './LowStorageBanner';
import { RefusalBanner } from './RefusalBanner';

export function EstimateSheet({ route }: { route: RouteRecord }) {
  const { t } = useTranslation(['offline', 'common']);
  const router = useRouter();
  const goBack = useGoBack();
  const { formatShortDistance } = useFormatter();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { estimate, freeBytes, refusal, mutation } = useAreaRequest(route);

  const footer = (
    <>
      {!refusal && (
        <Button
          icon="arrow-down-circle-outline"
          label={t(isOnline ? 'actions.download' : 'actions.downloadLater')}
          isLoading={mutation.isPending}
          onPress={() => mutation.mutate()}
        />
      )}
      {refusal && refusal !== 'tile_count_limit' && (
        <Button label={t('actions.manage')} onPress={() => router.dismissTo('/maps')} />
      )}
      <Button
        variant="secondary"
        label={t(refusal ? 'common:actions.close' : 'common:actions.later')}
        onPress={goBack}
      />
    </>
  );

  return (
    <MapSheet footer={footer}>
      <Text role="heading" variant="sheetTitle">
        {t('download.title')}
      </Text>
      {refusal ? (
        <RefusalBanner refusal={refusal} estimate={estimate} />
      ) : (
        <Text color="textSecondary">
          {t('download.message', {
            name: route.name,
            buffer: formatShortDistance(AREA_BUFFER_M).text,
          })}
        </Text>
      )}
      <AreaStats
        bbox={estimate.bbox}
        sizeBytes={estimate.estimatedBytes}
        isEstimate
        freeBytes={freeBytes}
      />
      {!refusal && (
        <LowStorageBanner freeBytes={freeBytes} downloadBytes={estimate.estimatedBytes} />
      )}
      <EmptyAreaBanner />
      {mutation.isError && <Banner tone="error" message={getErrorMessage(mutation.error)} />}
    </MapSheet>
  );
}
