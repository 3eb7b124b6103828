import { fireEvent, render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import type { TerrainPose, TerrainScene } from '@/platform/terrain';
import { runTerrainPage } from '@test/support/runTerrainPage';

import { createNativeTerrainView } from '../createNativeTerrainView';
import { buildPoseScript, buildTerrainPage } from '../terrainPage';

const mockInjectJavaScript = jest.fn();

jest.mock('react-native-webview', () => ({
  WebView({ ref }: { ref: { current: unknown } }) {
    ref.current = { injectJavaScript: mockInjectJavaScript };
    return null;
  },
}));

const API_URL = 'https://api.lacet.test';
const START = { lat: 45, lon: 6, ele: 1400 };
const END = { lat: 45.1, lon: 6.1 };
const SCENE: TerrainScene = { segments: [[START, END]], lineColor: '#E2500F', language: 'fr' };

function buildPose(marker: TerrainPose['camera']['target']): TerrainPose {
  return {
    marker,
    camera: { target: marker, rangeM: 3000, headingDeg: 90, tiltDeg: 60 },
    transitionMs: 0,
  };
}

describe('terrain page', () => {
  const html = buildTerrainPage('maps-key', SCENE, buildPose(START));

  it('aims a tilted camera at the altitude of the route', async () => {
    const { map } = await runTerrainPage(html);

    expect(map?.options).toMatchObject({
      mode: 'HYBRID',
      tilt: 60,
      center: { lat: 45, lng: 6, altitude: 1400 },
    });
  });

  it('draws the route', async () => {
    const { map } = await runTerrainPage(html);

    expect(map?.children[0]).toMatchObject({
      path: [
        { lat: 45, lng: 6 },
        { lat: 45.1, lng: 6.1 },
      ],
    });
  });

  it('reports ready once the map is steady', async () => {
    const { map, messages } = await runTerrainPage(html);

    map?.emitEvent('gmp-steadychange', { isSteady: false });
    map?.emitEvent('gmp-steadychange', { isSteady: true });

    expect(messages).toEqual(['ready']);
  });

  it('moves the marker to a new pose', async () => {
    const { map, runScript } = await runTerrainPage(html);

    runScript(buildPoseScript(buildPose(END)));

    expect(map?.children.at(-1)).toMatchObject({ position: { lat: 45.1, lng: 6.1 } });
  });

  it('aims at the ground where the track has no elevation', async () => {
    const { map, runScript } = await runTerrainPage(html);

    runScript(buildPoseScript(buildPose(END)));

    expect(map?.flights).toMatchObject([{ endCamera: { altitudeMode: 'RELATIVE_TO_GROUND' } }]);
  });

  it('reports a refused key', async () => {
    const { messages, runScript } = await runTerrainPage(html);

    runScript('window.gm_authFailure()');

    expect(messages).toEqual(['error']);
  });

  it('reports a library that fails to load', async () => {
    const { messages } = await runTerrainPage(html, () => Promise.reject(new Error('offline')));

    expect(messages).toEqual(['error']);
  });
});

describe('native terrain view', () => {
  function renderView() {
    const TerrainView = createNativeTerrainView({ apiUrl: API_URL, googleMapsApiKey: 'maps-key' });
    if (!TerrainView) throw new Error('TerrainView must exist when googleMapsApiKey is set');
    const onError = jest.fn();
    mockInjectJavaScript.mockClear();
    render(
      <TerrainView
        scene={SCENE}
        pose={buildPose(START)}
        bottomInset={0}
        onReady={jest.fn()}
        onError={onError}
      />,
    );
    return { webView: screen.UNSAFE_getByType(WebView), onError };
  }

  it('does not exist without a key', () => {
    expect(createNativeTerrainView({ apiUrl: API_URL, googleMapsApiKey: null })).toBeNull();
  });

  it('sends the pose only once the page is ready', () => {
    const { webView } = renderView();

    fireEvent(webView, 'message', { nativeEvent: { data: 'ready' } });

    expect(mockInjectJavaScript.mock.calls).toEqual([[buildPoseScript(buildPose(START))]]);
  });

  it.each(['renderProcessGone', 'contentProcessDidTerminate'])('fails on %s', (eventName) => {
    const { webView, onError } = renderView();

    fireEvent(webView, eventName);

    expect(onError).toHaveBeenCalled();
  });
});
