import { useTranslation } from 'react-i18next';

import { useForegroundFix } from '@/lib/location/useSensors';
import { useRoutes } from '@/lib/routes/useRoutes';

import { ReadyLayout } from './ReadyLayout';
import { RoutePicker } from './RoutePicker';

interface ReadyWithoutRouteProps {
  onClose?: () => void;
  onStarted?: () => void;
}

export function ReadyWithoutRoute(handlers: ReadyWithoutRouteProps) {
  const { t } = useTranslation('recording');
  const fix = useForegroundFix();
  const lastActivity = useRoutes().find((route) => route.kind === 'recorded');

  return (
    <ReadyLayout
      {...handlers}
      title={t('ready.freeTitle')}
      description={t('ready.freeDescription')}
      fix={fix}
      initialSport={lastActivity?.sport ?? 'hike'}
      route={null}
    >
      <RoutePicker position={fix} />
    </ReadyLayout>
  );
}
