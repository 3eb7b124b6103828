import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { FixBatchHandler } from '@/platform/location';

import { convertLocation } from './convertLocation';

export const LOCATION_TASK_NAME = 'lacet-location';

/** Call at module scope: Expo unregisters a task that fires before it is defined. */
export function defineLocationTask(handleFixes: FixBatchHandler): void {
  defineTask<{ locations: LocationObject[] }>(LOCATION_TASK_NAME, async ({ data, error }) => {
    // The task manager logs a rejection and keeps the task registered.
    if (error) throw new Error(`Location update failed with code ${error.code}: ${error.message}`);
    await handleFixes(data.locations.map(convertLocation));
  });
}
