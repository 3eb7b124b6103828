import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteFormSheet } from '@/components/routeForm/RouteFormSheet';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import type { RouteFormValues } from '@/lib/routes/routeFormSchema';
import type { RouteRecord } from '@/lib/routes/routeRecord';
import type { TrackPoint } from '@/lib/routes/types';
import { useUserServices } from '@/lib/services/context';

import { useDeleteRoute } from './useDeleteRoute';

interface RouteMenuProps {
  route: RouteRecord;
  points: TrackPoint[];
}

export function RouteMenu({ route, points }: RouteMenuProps) {
  const router = useRouter();
  const { t } = useTranslation(['routes', 'common']);
  const { routes } = useUserServices();
  const deleteRoute = useDeleteRoute(route);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // The form edits the version that it opened with, so a newer one makes a conflict.
  const [editedRoute, setEditedRoute] = useState<RouteRecord | null>(null);

  async function saveDetails(base: RouteRecord, values: RouteFormValues) {
    const { id } = await routes.updateRoute(base, values);
    setEditedRoute(null);
    if (id !== base.id) router.replace(`/routes/${id}`);
  }

  return (
    <>
      <IconButton
        variant="map"
        label={t('common:actions.more')}
        icon="ellipsis-horizontal"
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          title={t('common:actions.more')}
          subtitle={route.name}
          onClose={() => setIsMenuOpen(false)}
          items={[
            {
              label: t('detail.editDetails'),
              icon: 'create-outline',
              onPress: () => setEditedRoute(route),
            },
            {
              label: t('deleteDialog.action'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: deleteRoute,
            },
          ]}
        />
      )}
      {editedRoute && (
        <RouteFormSheet
          title={t('detail.editDetailsTitle')}
          kind={route.kind}
          points={points}
          initialValues={editedRoute}
          onSubmit={(values) => saveDetails(editedRoute, values)}
          onClose={() => setEditedRoute(null)}
        />
      )}
    </>
  );
}
