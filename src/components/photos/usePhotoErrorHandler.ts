import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/useToast';
import { ApiError } from '@/lib/api/errors';
import { reportError } from '@/lib/errors/reportError';
import { useErrorMessage } from '@/lib/i18n/useErrorMessage';
import { CameraPermissionError } from '@/lib/media/pickPhotos';
import { useServices } from '@/lib/services/context';

/** Returns a function that tells the user why picking, storing or uploading a photo failed. */
export function usePhotoErrorHandler(): (error: unknown) => void {
  const { t } = useTranslation('photos');
  const { systemSettings } = useServices().platform;
  const { showError } = useToast();
  const getErrorMessage = useErrorMessage();

  return (error) => {
    if (error instanceof CameraPermissionError) {
      showError(t('cameraDenied'), {
        label: t('actions.openSettings', { ns: 'common' }),
        onPress: () => void systemSettings.openAppSettings().catch(reportError),
      });
    } else {
      showError(error instanceof ApiError ? getErrorMessage(error) : t('addFailed'));
    }
  };
}
