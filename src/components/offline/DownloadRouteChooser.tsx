import { useTranslation } from 'react-i18next';

import { joinLabels } from '@/lib/format/joinLabels';
import { useFormatter } from '@/lib/format/useFormatter';
import { useRoutes } from '@/lib/routes/useRoutes';

import { RouteChooserSheet } from './RouteChooserSheet';

export function DownloadRouteChooser({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['offline', 'common']);
  const { formatDistance } = useFormatter();
  const routes = useRoutes();

  return (
    <RouteChooserSheet
      title={t('chooser.title')}
      routes={routes}
      describeRoute={({ sport, distanceM }) =>
        joinLabels([t(`common:sports.${sport}`), formatDistance(distanceM).text])
      }
      getHref={({ id }) => `/download/${id}`}
      onClose={onClose}
    />
  );
}
