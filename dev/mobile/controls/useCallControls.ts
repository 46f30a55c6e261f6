import { useCallback } from 'react';

import type { CallControls } from '../../shared/callControls';
import type { DevClient } from '../../shared/devClient';
import { showRequestError, useRequest } from './useRequest';

/** Returns the organization's call controls and a function that changes them. */
export function useCallControls(
  devClient: DevClient,
  orgId: string,
): [CallControls | undefined, (changes: Partial<CallControls>) => void] {
  const [controls, setControls] = useRequest(
    useCallback(() => devClient.getCallControls({ orgId }), [devClient, orgId]),
  );

  function changeControls(changes: Partial<CallControls>): void {
    setControls((current) => current && { ...current, ...changes });
    devClient.setCallControls({ orgId, ...changes }).catch(showRequestError);
  }

  return [controls, changeControls];
}
