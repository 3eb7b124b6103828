import type { MapCoordinate } from '@/platform/map';
import type { TerrainCamera, TerrainPose, TerrainScene } from '@/platform/terrain';

const MAPS_API_URL = 'https://maps.googleapis.com/maps/api/js';

// Kept as text because Hermes does not keep the source of functions.
const PAGE_SCRIPT = `
const postStatus = (status) => window.ReactNativeWebView.postMessage(status);
window.reportFailure = window.gm_authFailure = () => postStatus('error');

window.createMap = async () => {
  try {
    const { Map3DElement, Marker3DElement, Polyline3DElement } =
      await google.maps.importLibrary('maps3d');
    const map = new Map3DElement(options.map);
    const marker = new Marker3DElement(options.marker);
    for (const line of options.lines) map.append(new Polyline3DElement(line));
    map.append(marker);
    map.addEventListener('gmp-error', window.reportFailure);
    map.addEventListener('gmp-steadychange', ({ isSteady }) => isSteady && postStatus('ready'));
    window.applyPose = ({ position, flight }) => {
      marker.position = position;
      map.flyCameraTo(flight);
    };
    document.body.append(map);
  } catch {
    window.reportFailure();
  }
};`;

const convertToLatLng = ({ lat, lon }: MapCoordinate): google.maps.LatLngLiteral => ({
  lat,
  lng: lon,
});

function convertCamera({ target, rangeM, headingDeg, tiltDeg }: TerrainCamera) {
  const center = { ...convertToLatLng(target), altitude: target.ele ?? 0 };
  return { center, range: rangeM, heading: headingDeg, tilt: tiltDeg };
}

/** The page holds coordinates and a colour, and none of the user's text. */
export function buildTerrainPage(apiKey: string, scene: TerrainScene, pose: TerrainPose): string {
  const map: google.maps.maps3d.Map3DElementOptions = {
    ...convertCamera(pose.camera),
    mode: 'HYBRID',
    defaultUIHidden: true,
  };
  const marker: google.maps.maps3d.Marker3DElementOptions = {
    position: convertToLatLng(pose.marker),
    drawsWhenOccluded: true,
  };
  const lines = scene.segments.map((segment): google.maps.maps3d.Polyline3DElementOptions => ({
    path: segment.map(convertToLatLng),
    strokeColor: scene.lineColor,
    strokeWidth: 6,
    drawsOccludedSegments: true,
  }));
  const query = new URLSearchParams({
    key: apiKey,
    v: 'weekly',
    language: scene.language,
    loading: 'async',
    callback: 'createMap',
  });

  return `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no">
<style>html, body, gmp-map-3d { display: block; height: 100%; margin: 0; }</style>
<body>
<script>const options = ${JSON.stringify({ map, marker, lines })};${PAGE_SCRIPT}</script>
<script async src="${MAPS_API_URL}?${query.toString()}" onerror="reportFailure()"></script>`;
}

/** Returns the script to inject, once the page is ready, to move the marker and the camera. */
export function buildPoseScript({ marker, camera, transitionMs }: TerrainPose): string {
  const flight: google.maps.maps3d.FlyToAnimationOptions = {
    durationMillis: transitionMs,
    endCamera: {
      ...convertCamera(camera),
      altitudeMode: camera.target.ele === undefined ? 'RELATIVE_TO_GROUND' : 'ABSOLUTE',
    },
  };
  return `window.applyPose(${JSON.stringify({ position: convertToLatLng(marker), flight })}); true;`;
}
