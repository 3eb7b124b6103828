import { TurboModuleRegistry, type TurboModule } from 'react-native';

const createEventEmitter = () => jest.fn(() => ({ remove: jest.fn() }));

/** MapLibre's native boundary. Import this file before the library, which reads it on load. */
export const mapLibreModules = {
  MLRNCameraModule: { setStop: jest.fn() },
  MLRNLogModule: { onLog: createEventEmitter() },
  MLRNTransformRequestModule: { addHeader: jest.fn(), removeHeader: jest.fn() },
  MLRNOfflineModule: {
    createPack: jest.fn(),
    getPacks: jest.fn(),
    getPackStatus: jest.fn(),
    pausePackDownload: jest.fn(),
    resumePackDownload: jest.fn(),
    deletePack: jest.fn(),
    setPackObserver: jest.fn(),
    onProgress: createEventEmitter(),
    onError: createEventEmitter(),
  },
};

const modulesByName: Record<string, object> = mapLibreModules;
const { getEnforcing } = TurboModuleRegistry;

jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation((name): TurboModule =>
    name.startsWith('MLRN') ? (modulesByName[name] ?? {}) : getEnforcing(name),
  );
