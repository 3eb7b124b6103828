import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AddPhotosButton } from '@/components/photos/AddPhotosButton';
import { PhotoGallery } from '@/components/photos/PhotoGallery';
import { SplitsTable } from '@/components/summary/SplitsTable';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { Button } from '@/components/ui/Button';
import type { RecordedPoint } from '@/lib/recording/sampling';
import type { RouteRecord, RouteTrack } from '@/lib/routes/routeRecord';
import type { TrackPoint } from '@/lib/routes/types';
import { useUserServices } from '@/lib/services/context';

import { MissingElevationBanner } from './MissingElevationBanner';
import { RouteActions } from './RouteActions';
import { RouteBadges } from './RouteBadges';
import { RouteDescription } from './RouteDescription';
import { RouteDetailLayout } from './RouteDetailLayout';
import { RouteMenu } from './RouteMenu';

const isRecordedPoint = (point: TrackPoint): point is RecordedPoint => point.t !== undefined;

export function OwnRouteDetail({ route, track }: { route: RouteRecord; track: RouteTrack }) {
  const { points } = track;
  const router = useRouter();
  const { t } = useTranslation('routes');
  const { routes } = useUserServices();

  return (
    <RouteDetailLayout
      route={route}
      track={track}
      terrainHref={`/terrain?routeId=${route.id}`}
      menuButton={<RouteMenu route={route} points={points} />}
      byline={
        <>
          <RouteBadges route={route} />
          <SyncNotice route={route} />
        </>
      }
      profileFallback={route.climbM === null ? <MissingElevationBanner routeId={route.id} /> : null}
      footer={
        <Button
          label={t(route.kind === 'recorded' ? 'detail.followAgain' : 'detail.follow')}
          icon="navigate"
          onPress={() => router.navigate(`/follow?routeId=${route.id}`)}
        />
      }
    >
      <RouteActions route={route} points={points} />
      <RouteDescription description={route.description} />
      <PhotoGallery
        photos={route.photoKeys}
        onRemove={(photoKey) => routes.removePhoto(route.id, photoKey)}
      />
      <AddPhotosButton
        photoCount={route.photoKeys.length}
        onAdd={(photoKeys) => routes.addPhotos(route.id, photoKeys)}
      />
      {points.every(isRecordedPoint) && <SplitsTable points={points} sport={route.sport} />}
    </RouteDetailLayout>
  );
}
