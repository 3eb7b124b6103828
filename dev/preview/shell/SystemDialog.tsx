import { useStore } from 'zustand';

import { systemActivity } from '../device/deviceSettings';

/** Stands in for the system's share sheet and settings app. */
export function SystemDialog() {
  const { sharedText, openedSettings } = useStore(systemActivity);
  if (sharedText === null && openedSettings === null) return null;

  const title = sharedText === null ? 'System settings' : 'System share sheet';
  return (
    <dialog open className="preview-panel preview-dialog" aria-label={title} lang="en">
      <h1>{title}</h1>
      <output>
        {sharedText ?? 'Change permissions in the side panel, which a wide window shows.'}
      </output>
      <button onClick={() => systemActivity.setState(systemActivity.getInitialState())}>
        Done
      </button>
    </dialog>
  );
}
