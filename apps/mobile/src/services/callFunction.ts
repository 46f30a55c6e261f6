import type { CallableName, CallableRequest, CallableResponses } from '@callega/core/api';
import { type Functions, httpsCallable } from 'firebase/functions';

const CALLABLE_TIMEOUT_MS = 20_000;

export async function callFunction<Name extends CallableName>(
  functions: Functions,
  name: Name,
  request: CallableRequest<Name>,
): Promise<CallableResponses[Name]> {
  const sendRequest = httpsCallable<CallableRequest<Name>, CallableResponses[Name]>(
    functions,
    name,
    { timeout: CALLABLE_TIMEOUT_MS },
  );
  const response = await sendRequest(request);
  return response.data;
}
