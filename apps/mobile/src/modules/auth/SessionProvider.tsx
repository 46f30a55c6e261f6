import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../services/ServicesContext';
import {
  createSessionController,
  type SessionController,
  type SessionState,
} from './sessionController';

const SessionContext = createContext<SessionController | null>(null);

/** Renders `children` once it is known whether a session is stored. */
export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [controller] = useState(() => createSessionController(services));
  useEffect(() => controller.start(), [controller]);
  const isRestoring = useStore(controller.store, (state) => state.status === 'restoring');
  return <SessionContext value={controller}>{!isRestoring && children}</SessionContext>;
}

export function useSessionController(): SessionController {
  const controller = use(SessionContext);
  if (controller === null) {
    throw new Error('useSessionController must be called below SessionProvider');
  }
  return controller;
}

export function useSessionState(): SessionState {
  return useStore(useSessionController().store);
}
