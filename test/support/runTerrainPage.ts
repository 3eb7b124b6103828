import { createContext, runInContext } from 'node:vm';

type MapEventName = keyof google.maps.maps3d.Map3DElementEventMap;

class FakeMarker3DElement {
  position: google.maps.maps3d.Marker3DElementOptions['position'];

  constructor(options: google.maps.maps3d.Marker3DElementOptions) {
    this.position = options.position;
  }
}

class FakePolyline3DElement {
  path: google.maps.maps3d.Polyline3DElementOptions['path'];

  constructor(options: google.maps.maps3d.Polyline3DElementOptions) {
    this.path = options.path;
  }
}

class FakeMap3DElement implements Pick<google.maps.maps3d.Map3DElement, 'flyCameraTo'> {
  readonly options: google.maps.maps3d.Map3DElementOptions;
  readonly children: (FakeMarker3DElement | FakePolyline3DElement)[] = [];
  readonly flights: google.maps.maps3d.FlyToAnimationOptions[] = [];
  private readonly listeners = new Map<MapEventName, (event: object) => void>();

  constructor(options: google.maps.maps3d.Map3DElementOptions) {
    this.options = options;
  }

  append(child: FakeMarker3DElement | FakePolyline3DElement) {
    this.children.push(child);
  }

  flyCameraTo(flight: google.maps.maps3d.FlyToAnimationOptions) {
    this.flights.push(flight);
  }

  addEventListener(name: MapEventName, listener: (event: object) => void) {
    this.listeners.set(name, listener);
  }

  emitEvent(name: MapEventName, event: Partial<google.maps.maps3d.SteadyChangeEvent> = {}) {
    this.listeners.get(name)?.(event);
  }
}

const FAKE_LIBRARY = {
  Map3DElement: FakeMap3DElement,
  Marker3DElement: FakeMarker3DElement,
  Polyline3DElement: FakePolyline3DElement,
} satisfies Partial<Record<keyof google.maps.Maps3DLibrary, unknown>>;

/** Runs the page's inline script, then calls its callback as Google's loader does. */
export async function runTerrainPage(html: string, importLibrary = async () => FAKE_LIBRARY) {
  const messages: string[] = [];
  const maps: FakeMap3DElement[] = [];
  const page = createContext({
    google: { maps: { importLibrary } },
    document: { body: { append: (map: FakeMap3DElement) => maps.push(map) } },
    window: { ReactNativeWebView: { postMessage: (message: string) => messages.push(message) } },
  });
  const runScript = (script = '') => runInContext(script, page);

  runScript(/<script>(.*?)<\/script>/s.exec(html)?.[1]);
  await runScript(`window.${/callback=(\w+)/.exec(html)?.[1]}()`);
  return { map: maps[0], messages, runScript };
}
