import { reportError } from '@/lib/errors/reportError';
import { createFormatter } from '@/lib/format/createFormatter';
import { describeOffRoute } from '@/lib/guidance/describeOffRoute';
import type { Guidance } from '@/lib/guidance/guidance';
import { getAlertedAtMs } from '@/lib/guidance/offRoute';
import { i18n } from '@/lib/i18n/i18n';
import type { Preferences } from '@/lib/preferences/preferences';
import { lightColors } from '@/lib/theme/colors';
import type { TrackingNotice } from '@/platform/location';
import type { Platform } from '@/platform/platform';

const OFF_ROUTE_NOTIFICATION_ID = 'off-route';
const SUSPENSION_NOTIFICATION_ID = 'location-suspended';

type SuspensionReason = 'longPause' | 'appClosed';

interface NotifierDependencies {
  platform: Pick<Platform, 'notifications'>;
  preferences: Preferences;
}

/** A failed alert is logged and never rejects, so it cannot interrupt the recording. */
export function createOutingNotifier({ platform, preferences }: NotifierDependencies) {
  const { notifications } = platform;
  // The language is read from the preferences because no provider is mounted in a headless task.
  const getTranslator = () => i18n.getFixedT(preferences.store.getState().language, 'recording');

  async function alertOffRoute(guidance: Guidance): Promise<void> {
    const { language, units } = preferences.store.getState();
    const text = describeOffRoute(guidance, getTranslator(), createFormatter(language, units));
    await Promise.all([
      notifications.show({ id: OFF_ROUTE_NOTIFICATION_ID, ...text }),
      notifications.playAlertHaptic(),
    ]);
  }

  return {
    getTrackingNotice(): TrackingNotice {
      const t = getTranslator();
      return { title: t('tracking.title'), body: t('tracking.body'), color: lightColors.accent };
    },

    async notifyGuidanceChange(previous: Guidance, current: Guidance): Promise<void> {
      const alertedAtMs = getAlertedAtMs(current.offRoute);
      if (alertedAtMs === getAlertedAtMs(previous.offRoute)) return;
      const delivery =
        alertedAtMs === null
          ? notifications.dismiss(OFF_ROUTE_NOTIFICATION_ID)
          : alertOffRoute(current);
      await delivery.catch(reportError);
    },

    notifySuspension(reason: SuspensionReason): Promise<void> {
      const t = getTranslator();
      return notifications
        .show({
          id: SUSPENSION_NOTIFICATION_ID,
          title: t('suspension.title'),
          body: t(`suspension.${reason}`),
        })
        .catch(reportError);
    },

    dismissSuspension: () => notifications.dismiss(SUSPENSION_NOTIFICATION_ID).catch(reportError),
  };
}
