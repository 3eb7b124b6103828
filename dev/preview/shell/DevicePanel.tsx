import { useStore } from 'zustand';

import { deviceSettings } from '../device/deviceSettings';

const BYTES_PER_MEGABYTE = 1_000_000;

export function DevicePanel() {
  const { isAirplaneModeOn, freeBytes } = useStore(deviceSettings);

  return (
    <section>
      <h2>Phone</h2>
      <label>
        Airplane mode
        <input
          type="checkbox"
          checked={isAirplaneModeOn}
          onChange={({ target }) =>
            void deviceSettings.setState({ isAirplaneModeOn: target.checked })
          }
        />
      </label>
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
      <p>Escape is Android’s back button. Reloading the page kills the app.</p>
    </section>
  );
}
