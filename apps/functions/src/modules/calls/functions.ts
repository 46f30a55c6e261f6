import { createMemberCallable } from '../../platform/callables';
import type { FunctionMap } from '../../platform/FunctionMap';
import type { GetDependencies } from '../../services/Dependencies';
import { abortCall } from './abortCall';
import { createSipCredentials } from './createSipCredentials';
import { startCall } from './startCall';

export function createCallFunctions(
  getDependencies: GetDependencies,
): FunctionMap<'startCall' | 'abortCall' | 'getSipCredentials'> {
  return {
    // A cold start would delay the ringing by seconds.
    startCall: createMemberCallable(getDependencies, 'startCall', startCall, { minInstances: 1 }),
    abortCall: createMemberCallable(getDependencies, 'abortCall', abortCall),
    // Issued during a lapse too, so that a live call can reconnect. Each new call is authorized.
    getSipCredentials: createMemberCallable(
      getDependencies,
      'getSipCredentials',
      ({ settings, clock }, { user }) =>
        createSipCredentials(settings.sip, { orgId: user.orgId, userId: user.id }, clock.now()),
    ),
  };
}
