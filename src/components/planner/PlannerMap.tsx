import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { MapMarker } from '@/components/map/MapMarker';
import { MapScreen } from '@/components/map/MapScreen';
import { MarkerBadge } from '@/components/map/MarkerBadge';
import { PositionMarker } from '@/components/map/PositionMarker';
import { ScrubMarker } from '@/components/map/ScrubMarker';
import type { TopoMapHandle } from '@/components/map/useMapCamera';
import { computeBbox } from '@/lib/geo/bbox';
import type { Place } from '@/lib/places/placesApi';
import type { PlanWaypoint } from '@/lib/planner/plan';
import type { Planner } from '@/lib/planner/planner';
import { getPlanPoints } from '@/lib/planner/planTrack';
import type { Bbox, Coordinate } from '@/lib/routes/types';
import { useUserServices } from '@/lib/services/context';

import { PlanLayers } from './PlanLayers';
import { PlannerBottomControls } from './PlannerBottomControls';
import { PlannerNotices } from './PlannerNotices';
import { PlannerSheet } from './PlannerSheet';
import { PlannerTopControls } from './PlannerTopControls';
import { playPointHaptic } from './playPointHaptic';
import { WaypointPanel } from './WaypointPanel';

/** Shows trails, and a few kilometres around a place. */
const PLACE_ZOOM = 13;

interface PlannerMapProps {
  planner: Planner;
  onClose: () => void;
  onSave: () => void;
}

export function PlannerMap({ planner, onClose, onSave }: PlannerMapProps) {
  const { t } = useTranslation('planner');
  const { mapPosition } = useUserServices();
  const mapRef = useRef<TopoMapHandle>(null);
  const [initialBbox] = useState(() => computePlanBbox(planner));
  const [position, setPosition] = useState<Coordinate | null>(null);
  const [place, setPlace] = useState<Place | null>(null);
  const [isListOpen, setIsListOpen] = useState(false);

  function appendWaypoint(coordinate: Coordinate) {
    planner.editPlan({ type: 'append', coordinate });
    playPointHaptic();
    setPlace(null);
  }

  function handleMapPress(coordinate: Coordinate) {
    if (planner.store.getState().selectedWaypointId === null) appendWaypoint(coordinate);
    else planner.selectWaypoint(null);
  }

  function showPlace(foundPlace: Place) {
    setPlace(foundPlace);
    mapRef.current?.centerOn(foundPlace, { zoom: PLACE_ZOOM });
  }

  function showPosition(coordinate: Coordinate) {
    setPosition(coordinate);
    const zoom = Math.max(mapPosition.store.getState().camera?.zoom ?? 0, PLACE_ZOOM);
    mapRef.current?.centerOn(coordinate, { zoom });
  }

  function showWaypoint(waypoint: PlanWaypoint) {
    setIsListOpen(false);
    planner.selectWaypoint(waypoint.id);
    mapRef.current?.centerOn(waypoint);
  }

  return (
    <>
      <MapScreen
        ref={mapRef}
        fitBbox={initialBbox}
        dataCredit={t('trailCredit')}
        onPress={handleMapPress}
        topControls={
          <>
            <PlannerTopControls
              planner={planner}
              onClose={onClose}
              onPlaceSelect={showPlace}
              onLocate={showPosition}
            />
            <PlannerNotices planner={planner} place={place} onPlaceAdd={appendWaypoint} />
          </>
        }
        bottomControls={<PlannerBottomControls planner={planner} />}
        sheet={
          <PlannerSheet planner={planner} onOpenList={() => setIsListOpen(true)} onSave={onSave} />
        }
      >
        <PlanLayers planner={planner} />
        <PlanScrubMarker planner={planner} />
        {position && <PositionMarker coordinate={position} />}
        {place && (
          <MapMarker coordinate={place} label={place.name} onPress={() => appendWaypoint(place)}>
            <MarkerBadge text="+" tone="selected" />
          </MapMarker>
        )}
      </MapScreen>
      {isListOpen && (
        <WaypointPanel
          planner={planner}
          onSelect={showWaypoint}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
}

/** Subscribes by itself, so that scrubbing renders nothing else. */
function PlanScrubMarker({ planner }: { planner: Planner }) {
  return <ScrubMarker coordinate={useStore(planner.store, (state) => state.scrubbedCoordinate)} />;
}

function computePlanBbox(planner: Planner): Bbox | undefined {
  const points = getPlanPoints(planner.getDraft().plan);
  return points.length > 0 ? computeBbox(points) : undefined;
}
