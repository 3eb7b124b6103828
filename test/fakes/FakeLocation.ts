import type {
  LocationAccess,
  LocationAdapter,
  LocationFix,
  LocationSubscription,
} from '@/platform/location';
import { buildFix } from '@test/builders/fixBuilders';

export class FakeLocation implements LocationAdapter {
  access: LocationAccess = 'granted';
  /** The user's answer to the system prompt. */
  promptResult: LocationAccess = 'granted';
  /** `getCurrentFix` rejects while this is null. */
  currentFix: LocationFix | null = buildFix();
  backgroundRequestCount = 0;
  hasBackgroundUpdates = false;
  readonly fixListeners = new Set<(fix: LocationFix) => void>();
  private readonly headingListeners = new Set<(headingDeg: number) => void>();

  getAccess() {
    return Promise.resolve(this.access);
  }

  requestAccess() {
    if (this.access === 'undetermined') this.access = this.promptResult;
    return this.getAccess();
  }

  requestBackgroundAccess() {
    this.backgroundRequestCount += 1;
    return Promise.resolve();
  }

  getCurrentFix() {
    return this.currentFix
      ? Promise.resolve(this.currentFix)
      : Promise.reject(new Error('Current location is unavailable'));
  }

  watchFixes(onFix: (fix: LocationFix) => void) {
    return addListener(this.fixListeners, onFix);
  }

  watchHeading(onHeading: (headingDeg: number) => void) {
    return addListener(this.headingListeners, onHeading);
  }

  startBackgroundUpdates() {
    this.hasBackgroundUpdates = true;
    return Promise.resolve();
  }

  stopBackgroundUpdates() {
    this.hasBackgroundUpdates = false;
    return Promise.resolve();
  }

  emitForegroundFix(fix: LocationFix): void {
    this.fixListeners.forEach((listener) => listener(fix));
  }

  emitHeading(headingDeg: number): void {
    this.headingListeners.forEach((listener) => listener(headingDeg));
  }
}

function addListener<Listener>(
  listeners: Set<Listener>,
  listener: Listener,
): Promise<LocationSubscription> {
  listeners.add(listener);
  return Promise.resolve({ remove: () => listeners.delete(listener) });
}
