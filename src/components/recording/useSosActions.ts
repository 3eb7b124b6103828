import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { useConfirm } from '@/components/ui/useConfirm';
import { useToast } from '@/components/ui/useToast';
import { useFormatter } from '@/lib/format/useFormatter';
import { formatDecimalDegrees, formatSexagesimal } from '@/lib/location/formatCoordinate';
import { useServices } from '@/lib/services/context';
import type { LocationFix } from '@/platform/location';

import { useFormatAccuracy } from './useFormatAccuracy';

const EMERGENCY_CALL_URL = 'tel:112';
const EMERGENCY_TEXT_URL = Platform.select({ ios: 'sms:114&body=', default: 'sms:114?body=' });

/** Each action opens a system app, in which the user places the call or sends the message. */
export function useSosActions(fix: LocationFix | null) {
  const { t } = useTranslation('recording');
  const { shareSheet } = useServices().platform;
  const { formatElevation, formatTimeOfDay } = useFormatter();
  const formatAccuracy = useFormatAccuracy();
  const confirm = useConfirm();
  const toast = useToast();
  const showFailure = () => toast.showError(t('sos.failed'));

  function describePosition(): string {
    if (!fix) return '';
    return t('sos.positionMessage', {
      time: formatTimeOfDay(fix.timestampMs),
      decimal: formatDecimalDegrees(fix),
      sexagesimal: formatSexagesimal(fix, t),
      altitude: formatElevation(fix.altitudeM).text,
      accuracy: formatAccuracy(fix.accuracyM),
    });
  }

  async function confirmCall(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('sos.confirmTitle'),
      message: t('sos.confirmBody'),
      confirmLabel: t('sos.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await Linking.openURL(EMERGENCY_CALL_URL);
  }

  return {
    callEmergency: () => void confirmCall().catch(showFailure),
    textEmergency() {
      const body = `${t('sos.helpMessage')} ${describePosition()}`.trim();
      Linking.openURL(EMERGENCY_TEXT_URL + encodeURIComponent(body)).catch(showFailure);
    },
    sharePosition: () => void shareSheet.shareText(describePosition()).catch(showFailure),
  };
}
