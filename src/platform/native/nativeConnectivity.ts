import * as Network from 'expo-network';

import type { Connectivity } from '@/platform/device';

// An unknown state counts as online: a failed request costs less than one that is never sent.
const isOnline = (state: Network.NetworkState) => state.isConnected !== false;

export const nativeConnectivity: Connectivity = {
  checkIsOnline: async () => isOnline(await Network.getNetworkStateAsync()),
  addListener(listener) {
    const subscription = Network.addNetworkStateListener((state) => listener(isOnline(state)));
    return () => subscription.remove();
  },
};
