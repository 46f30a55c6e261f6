import { disableNetwork, enableNetwork } from 'firebase/firestore';

import type { Unsubscribe } from '../../services/Unsubscribe';
import type { SyncOptions } from '../SyncOptions';

/**
 * Disables Firestore's network while the phone is offline, so that reads fail at once and a
 * reconnect skips the SDK's backoff. Unsubscribing enables it again, because sign-in reads too.
 */
export function followNetwork(
  { firestore, networkService }: SyncOptions,
  onChange: () => void,
): Unsubscribe {
  let isEnabled = true;

  function setNetworkEnabled(shouldEnable: boolean): void {
    if (shouldEnable === isEnabled) return;
    isEnabled = shouldEnable;
    void (shouldEnable ? enableNetwork(firestore) : disableNetwork(firestore));
  }

  setNetworkEnabled(networkService.isOnline());
  const unsubscribe = networkService.onChange((isOnline) => {
    if (isOnline === isEnabled) return;
    setNetworkEnabled(isOnline);
    onChange();
  });
  return () => {
    unsubscribe();
    setNetworkEnabled(true);
  };
}
