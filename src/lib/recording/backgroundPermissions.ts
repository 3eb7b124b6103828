import { reportError } from '@/lib/errors/reportError';
import type { CoreServices } from '@/lib/services/types';
import type { AppLifecycle } from '@/platform/device';

const REQUESTED_KEY = 'background-permissions-requested';

type Dependencies = Pick<CoreServices, 'deviceRecords' | 'platform'>;

export async function hasRequestedBackgroundPermissions({
  deviceRecords,
}: Dependencies): Promise<boolean> {
  return (await deviceRecords.read<boolean>(REQUESTED_KEY)) ?? false;
}

/** Neither a refusal nor a failed prompt rejects: an outing can be recorded without either. */
export async function requestBackgroundPermissions(
  { deviceRecords, platform }: Dependencies,
  channelName: string,
): Promise<void> {
  await deviceRecords.write(REQUESTED_KEY, true);
  await platform.notifications.requestPermission(channelName).catch(reportError);
  await platform.location.requestBackgroundAccess().catch(reportError);
  // Android asks on a Settings page, and refuses to start location updates from the background.
  await waitForForeground(platform.appLifecycle);
}

async function waitForForeground(appLifecycle: AppLifecycle): Promise<void> {
  if (appLifecycle.isInForeground()) return;
  await new Promise<void>((resolve) => {
    const unsubscribe = appLifecycle.addListener((isInForeground) => {
      if (!isInForeground) return;
      unsubscribe();
      resolve();
    });
  });
}
