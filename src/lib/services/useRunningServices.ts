import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Services } from './createServices';
import type { UserServices } from './createUserServices';

/** Runs the listeners that only the screens need, so that the background task starts none. */
export function useRunningServices(
  { endedSessions, network }: Services,
  userServices: UserServices | null,
): void {
  const isOnline = useStore(network.store, (state) => state.isOnline);

  useEffect(() => network.start(), [network]);
  useEffect(() => endedSessions.start(), [endedSessions]);
  useEffect(() => userServices?.lifecycle.start(), [userServices]);
  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
}
