import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkService } from '../services/NetworkService';
import type { Unsubscribe } from '../services/Unsubscribe';
import { Emitter } from './Emitter';
import { onForeground } from './onForeground';

export interface DeviceNetworkService extends NetworkService {
  /** `listener` runs when the phone comes online or moves between Wi-Fi and cellular. */
  onNetworkJoin(listener: () => void): Unsubscribe;
}

export function createNetworkService(): DeviceNetworkService {
  const onlineChanges = new Emitter<boolean>();
  const networkJoins = new Emitter();
  let state: NetworkState | null = null;

  /** Assumes a connection until the platform reports, so that no offline banner flashes at launch. */
  function isOnline(): boolean {
    return state?.isConnected ?? true;
  }

  /** Android also reports each change in signal strength, so most updates change nothing. */
  function updateState(nextState: NetworkState): void {
    const wasOnline = isOnline();
    const hasNewType = state !== null && state.type !== nextState.type;
    state = nextState;
    if (isOnline() !== wasOnline) onlineChanges.emit(isOnline());
    if (isOnline() && hasNewType) networkJoins.emit();
  }

  /** Discards its result when the listener has reported a newer state during the request. */
  async function refreshState(): Promise<void> {
    const stateAtRequest = state;
    const nextState = await getNetworkStateAsync();
    if (state === stateAtRequest) updateState(nextState);
  }

  addNetworkStateListener(updateState);
  void refreshState();
  // Android reads as offline while it blocks a background app's network, and expo-network sends
  // no event when that block ends.
  onForeground(refreshState);

  return {
    isOnline,
    onChange: (listener) => onlineChanges.subscribe(listener),
    onNetworkJoin: (listener) => networkJoins.subscribe(listener),
  };
}
