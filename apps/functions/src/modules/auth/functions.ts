import { setTimeout } from 'node:timers/promises';

import type { CallableRequest, RequestCodeResponse } from '@callega/core/api';

import { createPublicCallable } from '../../platform/callables';
import type { FunctionMap } from '../../platform/FunctionMap';
import type { Dependencies, GetDependencies } from '../../services/Dependencies';
import { requestCode } from './requestCode';
import { verifyCode } from './verifyCode';

/** Hides the time that queueing the mail takes, which only a member's address causes. */
const MIN_RESPONSE_TIME_MS = 500;

async function requestCodeWithMinResponseTime(
  dependencies: Dependencies,
  request: CallableRequest<'requestCode'>,
): Promise<RequestCodeResponse> {
  const [response] = await Promise.all([
    requestCode(dependencies, request),
    setTimeout(MIN_RESPONSE_TIME_MS),
  ]);
  return response;
}

export function createAuthFunctions(
  getDependencies: GetDependencies,
): FunctionMap<'requestCode' | 'verifyCode'> {
  return {
    requestCode: createPublicCallable(
      getDependencies,
      'requestCode',
      requestCodeWithMinResponseTime,
    ),
    verifyCode: createPublicCallable(getDependencies, 'verifyCode', verifyCode),
  };
}
