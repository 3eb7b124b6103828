import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { isLoop } from '@/lib/geo/loop';
import type { Coordinate } from '@/lib/routes/types';

import { MapMarker } from './MapMarker';
import { MarkerBadge } from './MarkerBadge';

/** A loop shows only its start. */
export const RouteEndpoints = memo(function RouteEndpoints({
  points,
}: {
  points: readonly Coordinate[];
}) {
  const { t } = useTranslation('map');
  const start = points[0];
  const end = points.length > 1 && !isLoop(points) ? points.at(-1) : undefined;

  return (
    <>
      {end && (
        <MapMarker coordinate={end} label={t('end.label')}>
          <MarkerBadge text={t('end.initial')} />
        </MapMarker>
      )}
      {start && (
        <MapMarker coordinate={start} label={t('start.label')} zIndex={1}>
          <MarkerBadge text={t('start.initial')} tone="start" />
        </MapMarker>
      )}
    </>
  );
});
