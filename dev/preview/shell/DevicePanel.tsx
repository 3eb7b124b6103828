import { useStore } from 'zustand';

import { PanelSwitch } from './PanelSwitch';
import { deviceSettings } from '../device/deviceSettings';

const BYTES_PER_MEGABYTE = 1_000_000;

export function DevicePanel() {
  const { isAirplaneModeOn, freeBytes } = useStore(deviceSettings);

  return (
    <section>
      <h2>Phone</h2>
      <PanelSwitch
        label="Airplane mode"
        value={isAirplaneModeOn}
        onChange={(value) => deviceSettings.setState({ isAirplaneModeOn: value })}
      />
      <label>
        Free storage (MB)
        <input
          type="number"
          min={0}
          value={freeBytes / BYTES_PER_MEGABYTE}
          onChange={({ target }) =>
            void deviceSettings.setState({ freeBytes: Number(target.value) * BYTES_PER_MEGABYTE })
          }
        />
      </label>
      <p>Esc is the back button. Reloading kills the app.</p>
    </section>
  );
}
