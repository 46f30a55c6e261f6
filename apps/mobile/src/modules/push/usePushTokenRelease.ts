import { useEffect } from 'react';

import { useServices } from '../../services/ServicesContext';
import { useIsOnline } from '../../services/useIsOnline';
import { releaseDeviceTokens } from './deviceTokens';

const RETRY_INTERVAL_MS = 30_000;

/** Removes this device's tokens from the server while nobody is signed in. */
export function usePushTokenRelease(isSignedOut: boolean): void {
  const services = useServices();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isSignedOut || !isOnline) return;
    // The tokens stay in storage after a failure, and the next interval tries again.
    const releaseTokens = (): void => void releaseDeviceTokens(services).catch(() => undefined);
    releaseTokens();
    const timer = setInterval(releaseTokens, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline, isSignedOut, services]);
}
