import { useStore } from 'zustand';

import type { LocationAccess } from '@/platform/location';

import { gpsStore } from './gpsStore';
import { PanelSwitch } from '../shell/PanelSwitch';

const ACCESS_LABELS: Record<LocationAccess, string> = {
  granted: 'Granted',
  undetermined: 'Not asked yet',
  approximate: 'Approximate only',
  denied: 'Denied',
  servicesOff: 'Location off',
};

const SLIDER_STEP = 5;
const SLIDERS = [
  { setting: 'speedKmh', label: 'Speed', unit: 'km/h', min: 0, max: 200 },
  { setting: 'deviationM', label: 'Off route', unit: 'm', min: 0, max: 200 },
  { setting: 'accuracyM', label: 'Accuracy', unit: 'm', min: 5, max: 100 },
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
      <PanelSwitch
        label="Signal"
        value={gps.hasSignal}
        onChange={(hasSignal) => gpsStore.setState({ hasSignal })}
      />
      {SLIDERS.map(({ setting, label, unit, min, max }) => (
        <label key={setting}>
          {label}
          <span className="preview-value">
            {gps[setting]} {unit}
          </span>
          <input
            type="range"
            min={min}
            max={max}
            step={SLIDER_STEP}
            value={gps[setting]}
            onChange={(event) => gpsStore.setState({ [setting]: event.target.valueAsNumber })}
          />
        </label>
      ))}
      <label>
        Background location<output>{gps.hasBackgroundUpdates ? 'On' : 'Off'}</output>
      </label>
      <p>The position moves only while recording. Over 50 m off route for 20 s raises the alert.</p>
    </section>
  );
}
