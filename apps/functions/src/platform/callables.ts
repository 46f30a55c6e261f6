import {
  type CallableName,
  type CallableRequest,
  callableRequestSchemas,
  type CallableResponses,
} from '@callega/core/api';
import {
  type CallableOptions,
  HttpsError,
  type HttpsFunction,
  onCall,
} from 'firebase-functions/https';

import type { Dependencies, GetDependencies } from '../services/Dependencies';
import { parseRequest } from './http';
import { loadMember, type Member } from './membership';

type PublicHandler<Name extends CallableName> = (
  dependencies: Dependencies,
  request: CallableRequest<Name>,
) => Promise<CallableResponses[Name]>;

type MemberHandler<Name extends CallableName> = (
  dependencies: Dependencies,
  member: Member,
  request: CallableRequest<Name>,
) => Promise<CallableResponses[Name]> | CallableResponses[Name];

function parseCallableRequest<Name extends CallableName>(
  name: Name,
  data: unknown,
): CallableRequest<Name> {
  return parseRequest(callableRequestSchemas[name], data) as CallableRequest<Name>;
}

/** Declares a callable that needs no sign-in. */
export function createPublicCallable<Name extends CallableName>(
  getDependencies: GetDependencies,
  name: Name,
  handleRequest: PublicHandler<Name>,
): HttpsFunction {
  return onCall(({ data }) => handleRequest(getDependencies(), parseCallableRequest(name, data)));
}

/** Declares a callable that only a current member of an organization can call. */
export function createMemberCallable<Name extends CallableName>(
  getDependencies: GetDependencies,
  name: Name,
  handleRequest: MemberHandler<Name>,
  options: CallableOptions = {},
): HttpsFunction {
  return onCall(options, async ({ auth, data }) => {
    const orgId: unknown = auth?.token.orgId;
    if (auth === undefined || typeof orgId !== 'string') {
      throw new HttpsError('unauthenticated', `${name} requires an ID token with an orgId claim`);
    }
    const dependencies = getDependencies();
    const request = parseCallableRequest(name, data);
    const member = await loadMember(dependencies.firestore, orgId, auth.uid);
    return handleRequest(dependencies, member, request);
  });
}
