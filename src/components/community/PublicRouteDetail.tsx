import { Redirect, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useExportGpx } from '@/components/gpx/useExportGpx';
import { PhotoGallery } from '@/components/photos/PhotoGallery';
import { RouteDescription } from '@/components/routeDetail/RouteDescription';
import { RouteDetailLayout } from '@/components/routeDetail/RouteDetailLayout';
import { ActionTile, ActionTileRow } from '@/components/ui/ActionTile';
import { Button } from '@/components/ui/Button';
import type { PublicRoute, PublicRouteParams } from '@/lib/community/usePublicRoute';
import { useRoute } from '@/lib/routes/useRoute';

import { AuthorLine } from './AuthorLine';
import { useRouteCopy } from './useRouteCopy';

interface PublicRouteDetailProps {
  route: PublicRoute;
  params: PublicRouteParams;
  /** Follows the author's name. */
  caption?: string;
}

/** The read-only Route Detail. A route of the user's own redirects to its editable one. */
export function PublicRouteDetail({ route, params, caption }: PublicRouteDetailProps) {
  const router = useRouter();
  const { t } = useTranslation(['community', 'routes', 'common']);
  const ownRoute = useRoute(route.id);
  const exportGpx = useExportGpx(route, route.points);
  const { hasCopy, isCopying, createCopy, openCopy, followCopy, downloadMap } = useRouteCopy(route);

  if (ownRoute) return <Redirect href={`/routes/${route.id}`} />;

  const footer = hasCopy ? (
    <Button
      variant="secondary"
      label={t('detail.openCopy')}
      icon="checkmark-circle-outline"
      onPress={openCopy}
    />
  ) : (
    <Button
      label={t('detail.copy')}
      icon="copy-outline"
      isLoading={isCopying}
      onPress={createCopy}
    />
  );

  return (
    <RouteDetailLayout
      route={route}
      track={route}
      terrainHref={{ pathname: '/terrain', params }}
      byline={<AuthorLine route={route} caption={caption} />}
      footer={footer}
    >
      <PhotoGallery photos={route.photoPaths} />
      <RouteDescription description={route.description} />
      <ActionTileRow>
        <ActionTile label={t('detail.follow')} icon="navigate-outline" onPress={followCopy} />
        <ActionTile
          label={t('common:actions.edit')}
          icon="create-outline"
          onPress={() => router.navigate({ pathname: '/planner', params })}
        />
        <ActionTile
          label={t('routes:detail.download')}
          icon="arrow-down-circle-outline"
          onPress={downloadMap}
        />
        <ActionTile
          label={t('routes:detail.export')}
          icon={{ material: 'file-export-outline' }}
          onPress={exportGpx}
        />
      </ActionTileRow>
    </RouteDetailLayout>
  );
}
