import { observable } from '@legendapp/state';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export const isOnline$ = observable(true);

// isInternetReachable is ignored, because the API server may be on the local network.
function applyNetworkState(state: NetworkState): void {
  isOnline$.set(state.isConnected !== false);
}

export async function watchNetwork(): Promise<void> {
  addNetworkStateListener(applyNetworkState);
  applyNetworkState(await getNetworkStateAsync());
}
