import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { reportError } from '@/lib/errors/reportError';
import { useNotificationPermission } from '@/lib/location/usePermissions';
import { useServices } from '@/lib/services/context';

export function NotificationsWarning() {
  const { t } = useTranslation('recording');
  const { systemSettings } = useServices().platform;
  const { data: isPermitted = true } = useNotificationPermission();

  if (isPermitted) return null;
  return (
    <Banner
      icon="notifications-off-outline"
      message={t('permissions.notificationsOff')}
      onPress={() => void systemSettings.openAppSettings().catch(reportError)}
    />
  );
}
