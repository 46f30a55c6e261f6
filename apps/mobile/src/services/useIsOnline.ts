import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from './ServicesContext';

export function useIsOnline(): boolean {
  const { networkService } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => networkService.onChange(listener),
    [networkService],
  );
  return useSyncExternalStore(subscribe, () => networkService.isOnline());
}
