import { randomUUID } from 'expo-crypto';
import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { callFunction } from '../../services/callFunction';
import { useServices } from '../../services/ServicesContext';
import { type CallController, createCallController } from './callController';
import type { CallState } from './callState';

const CallContext = createContext<CallController | null>(null);

interface CallProviderProps {
  orgId: string;
  userId: string;
  children: ReactNode;
}

export function CallProvider({ orgId, userId, children }: CallProviderProps): ReactElement {
  const { callService, permissionService, clock, functions } = useServices();
  const [controller] = useState(() =>
    createCallController({
      callService,
      permissionService,
      clock,
      createCallId: randomUUID,
      startCall: (request) => callFunction(functions, 'startCall', request),
      abortCall: (request) => callFunction(functions, 'abortCall', request),
    }),
  );

  useEffect(() => callService.onEvent(controller.handleEvent), [callService, controller]);
  useEffect(() => callService.connect({ orgId, userId }), [callService, orgId, userId]);

  return <CallContext value={controller}>{children}</CallContext>;
}

export function useCallController(): CallController {
  const controller = use(CallContext);
  if (controller === null) throw new Error('useCallController must be called below CallProvider');
  return controller;
}

export function useLiveCallState<Value>(selector: (state: CallState) => Value): Value {
  return useStore(useCallController().store, selector);
}
