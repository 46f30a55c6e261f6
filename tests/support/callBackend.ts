import type { CallableRequest, GatewayEvent } from '@callega/core/api';
import type { Organization } from '@callega/core/documents';
import { startCall } from '@callega/functions/src/modules/calls/startCall';
import { handleGatewayRequest } from '@callega/functions/src/modules/gateway/handleGatewayRequest';
import { getOrganizations } from '@callega/functions/src/platform/firestore';
import type { Dependencies } from '@callega/functions/src/services/Dependencies';
import type { PushSender } from '@callega/functions/src/services/PushSender';
import { onTestFinished } from 'vitest';

import { createTestBackend } from './backend';
import { buildContact } from './documents';

/** The number of `buildContact()`. */
export const CONTACT_NUMBER = '+31612345678';

/** Records each push as "<type> to <token>". */
function createRecordingPushSender(pushes: string[]): PushSender {
  return {
    async sendNotification({ token }, { data }) {
      pushes.push(`${data.type} to ${token}`);
      return 'sent';
    },
    async sendIncomingCall({ token }) {
      pushes.push(`incomingCall to ${token}`);
      return 'sent';
    },
  };
}

/** A test backend with one contact. Each member's push tokens equal their user id. */
export async function createCallBackend(
  services: Partial<Dependencies> = {},
  registerCleanup = onTestFinished,
) {
  const pushes: string[] = [];
  const pushSender = createRecordingPushSender(pushes);
  const backend = await createTestBackend({ pushSender, ...services }, {}, registerCleanup);
  const { dependencies, member, colleague } = backend;

  const users = [member, colleague].map(({ user }) => ({
    ...user,
    platform: 'ios' as const,
    deviceCallToken: user.id,
    notificationToken: user.id,
  }));
  await Promise.all([
    backend.writeDocuments('users', ...users),
    backend.writeDocuments('contacts', buildContact()),
  ]);

  function startHumanCall(overrides: Partial<CallableRequest<'startCall'>> = {}) {
    return startCall(dependencies, member, {
      callId: 'call-1',
      phoneNumber: CONTACT_NUMBER,
      contactId: 'contact-1',
      overrideDailyLimit: false,
      ...overrides,
    });
  }

  function sendEvent(event: GatewayEvent) {
    const authorization = `Bearer ${dependencies.settings.gatewaySecret}`;
    return handleGatewayRequest(dependencies, { authorization, body: event });
  }

  async function updateOrganization(fields: Partial<Organization>) {
    await getOrganizations(dependencies.firestore).doc(member.organization.id).update(fields);
  }

  return { ...backend, pushes, startHumanCall, sendEvent, updateOrganization };
}
