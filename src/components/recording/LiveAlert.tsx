import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useFormatter } from '@/lib/format/useFormatter';
import { describeOffRoute } from '@/lib/guidance/describeOffRoute';
import type { Guidance } from '@/lib/guidance/guidance';
import { useLocationAccess } from '@/lib/location/usePermissions';
import { getGpsQuality, MAX_FIX_AGE_MS } from '@/lib/recording/gpsQuality';
import type { Outing } from '@/lib/recording/outing';
import { useNowMs } from '@/lib/recording/useNowMs';
import { useUserServices } from '@/lib/services/context';
import { mapColors } from '@/lib/theme/tokens';
import type { LocationAccess } from '@/platform/location';

import { MapAlert } from './MapAlert';
import { useOpenLocationSettings } from './useOpenLocationSettings';

/** Shows only the most urgent condition. */
export function LiveAlert({ outing: { recording, guidance, lastFix } }: { outing: Outing }) {
  const { t } = useTranslation('recording');
  const access = useLocationAccess().data;
  const nowMs = useNowMs();
  const quality = getGpsQuality(lastFix, nowMs);
  const isFirstFixOverdue = nowMs - recording.segmentStartedAtMs > MAX_FIX_AGE_MS;

  if (access && access !== 'granted') return <LostAccessAlert access={access} />;
  if (recording.state !== 'recording') {
    return (
      <MapAlert
        tone="neutral"
        icon="pause"
        title={t('live.pausedTitle')}
        body={t('live.pausedBody')}
      />
    );
  }
  if (guidance.offRoute.status === 'alerting') {
    return <OffRouteAlert guidance={guidance} isMuted={guidance.offRoute.isMuted} />;
  }
  if (guidance.hasArrived) {
    return (
      <MapAlert
        tone="success"
        icon="flag"
        title={t('live.arrivedTitle')}
        body={t('live.arrivedBody')}
      />
    );
  }
  if (quality !== 'good' && isFirstFixOverdue) {
    return (
      <MapAlert
        tone="neutral"
        icon={{ material: 'satellite-variant' }}
        title={t(`gps.${quality}Title`)}
        body={t('gps.body')}
      />
    );
  }
  return null;
}

function OffRouteAlert({ guidance, isMuted }: { guidance: Guidance; isMuted: boolean }) {
  const { t } = useTranslation('recording');
  const { recorder } = useUserServices();
  const formatter = useFormatter();

  return (
    <MapAlert
      tone="error"
      icon="arrow-up"
      iconRotationDeg={guidance.bearingToRouteDeg}
      {...describeOffRoute(guidance, t, formatter)}
      action={
        <IconButton
          variant="plain"
          color={mapColors.onControl}
          icon={isMuted ? 'notifications-off' : 'notifications-outline'}
          label={t(isMuted ? 'offRoute.unmute' : 'offRoute.mute')}
          onPress={() => void recorder.toggleAlertMute()}
        />
      }
    />
  );
}

function LostAccessAlert({ access }: { access: LocationAccess }) {
  const { t } = useTranslation(['recording', 'common']);
  const openLocationSettings = useOpenLocationSettings();

  return (
    <MapAlert
      tone="error"
      icon={{ material: 'map-marker-off' }}
      title={t('access.lostTitle')}
      body={t('access.lostBody')}
      action={
        <IconButton
          variant="plain"
          color={mapColors.onControl}
          icon="settings-outline"
          label={t('common:actions.openSettings')}
          onPress={() => openLocationSettings(access)}
        />
      }
    />
  );
}
