import { useStore } from 'zustand';

import type { LocationAccess } from '@/platform/location';

import { gpsStore } from './gpsStore';

const ACCESS_LABELS: Record<LocationAccess, string> = {
  granted: 'Granted',
  undetermined: 'Not asked yet',
  approximate: 'Approximate only',
  denied: 'Denied',
  servicesOff: 'Location services off',
};

const SLIDERS = [
  { setting: 'speedKmh', label: 'Speed', unit: 'km/h', min: 0, max: 200 },
  { setting: 'deviationM', label: 'Deviation', unit: 'm', min: 0, max: 200 },
  { setting: 'accuracyM', label: 'Accuracy', unit: 'm', min: 3, max: 100 },
] as const;

export function LocationPanel() {
  const gps = useStore(gpsStore);

  return (
    <section>
      <h2>GPS</h2>
      <label>
        Permission
        <select
          value={gps.access}
          onChange={(event) => gpsStore.setState({ access: event.target.value as LocationAccess })}
        >
          {Object.entries(ACCESS_LABELS).map(([access, label]) => (
            <option key={access} value={access}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <label>
        Signal
        <input
          type="checkbox"
          checked={gps.hasSignal}
          onChange={(event) => gpsStore.setState({ hasSignal: event.target.checked })}
        />
      </label>
      {SLIDERS.map(({ setting, label, unit, min, max }) => (
        <label key={setting}>
          {label}: {gps[setting]} {unit}
          <input
            type="range"
            min={min}
            max={max}
            value={gps[setting]}
            onChange={(event) => gpsStore.setState({ [setting]: event.target.valueAsNumber })}
          />
        </label>
      ))}
      <p>Background location is {gps.hasBackgroundUpdates ? 'on' : 'off'}.</p>
    </section>
  );
}
