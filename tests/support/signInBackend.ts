import { requestCode } from '@callega/functions/src/modules/auth/requestCode';
import { verifyCode } from '@callega/functions/src/modules/auth/verifyCode';
import type { Mailer } from '@callega/functions/src/services/Mailer';
import { addSeconds } from 'date-fns/addSeconds';
import { vi } from 'vitest';

import { createTestBackend } from './backend';

const MEMBER_EMAIL = 'sanne@example.com';

/** Creates a test backend with a recording mailer. Each helper defaults to the admin's address. */
export async function createSignInBackend() {
  const sendMail = vi.fn<Mailer['sendMail']>();
  const backend = await createTestBackend({ mailer: { sendMail } });
  const { dependencies } = backend;

  function getMailedCode() {
    return sendMail.mock.lastCall?.[0].subject.match(/\d{6}/)?.[0] ?? '';
  }

  function submitCode(code: string, email = MEMBER_EMAIL) {
    return verifyCode(dependencies, { email, code });
  }

  function submitWrongCode(email = MEMBER_EMAIL) {
    return submitCode(getMailedCode() === '000000' ? '111111' : '000000', email);
  }

  async function submitWrongCodes(count: number, email = MEMBER_EMAIL) {
    const responses = [];
    while (responses.length < count) responses.push(await submitWrongCode(email));
    return responses;
  }

  return {
    ...backend,
    sendMail,
    getMailedCode,
    submitEmail: (email = MEMBER_EMAIL) => requestCode(dependencies, { email }),
    submitCode,
    submitWrongCode,
    submitWrongCodes,
    advanceTime: (durationSec: number) =>
      backend.setTime(addSeconds(dependencies.clock.now(), durationSec)),
  };
}
