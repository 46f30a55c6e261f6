import { randomUUID } from 'expo-crypto';
import { type ReactNode, useEffect, useMemo } from 'react';

import { useServices } from '../../services/ServicesContext';
import { SyncEngine } from '../SyncEngine';
import { SyncEngineContext } from './SyncEngineContext';

interface SyncProviderProps {
  orgId: string;
  userId: string;
  children: ReactNode;
}

export function SyncProvider({ orgId, userId, children }: SyncProviderProps): ReactNode {
  const { auth, firestore, storage, networkService, clock } = useServices();
  const engine = useMemo(
    () =>
      new SyncEngine({
        orgId,
        userId,
        firestore,
        storage,
        networkService,
        clock,
        generateId: randomUUID,
        getAuthenticatedUserId: () => auth.currentUser?.uid,
      }),
    [orgId, userId, auth, firestore, storage, networkService, clock],
  );

  useEffect(() => {
    engine.start();
    return () => engine.stop();
  }, [engine]);

  return <SyncEngineContext value={engine}>{children}</SyncEngineContext>;
}
