import { assert, expect, test } from 'vitest';

import { createSignInBackend } from '../../../../../tests/support/signInBackend';
import { getCollection } from '../../platform/firestore';

async function createBackendWithCode() {
  const backend = await createSignInBackend();
  await backend.submitEmail();
  return { ...backend, code: backend.getMailedCode() };
}

test("returns a custom token for the member's user id", async () => {
  const backend = await createBackendWithCode();

  const response = await backend.submitCode(backend.code);

  assert(response.status === 'verified');
  const [, encodedPayload = ''] = response.token.split('.');
  expect(JSON.parse(Buffer.from(encodedPayload, 'base64url').toString()).uid).toBe('user-1');
});

test('sets the orgId and isAdmin claims', async () => {
  const backend = await createBackendWithCode();

  await backend.submitCode(backend.code);

  const { customClaims } = await backend.dependencies.auth.getUser('user-1');
  expect(customClaims).toEqual({ orgId: 'org-1', isAdmin: true });
});

test('accepts a code once, also when it is submitted concurrently', async () => {
  const { submitCode, code } = await createBackendWithCode();

  const responses = await Promise.all([submitCode(code), submitCode(code)]);

  expect(responses.map(({ status }) => status).toSorted()).toEqual(['expired', 'verified']);
});

test('locks the code on the fifth wrong guess', async () => {
  const backend = await createBackendWithCode();

  expect(await backend.submitWrongCodes(5)).toEqual([
    { status: 'incorrect', remainingAttemptCount: 4 },
    { status: 'incorrect', remainingAttemptCount: 3 },
    { status: 'incorrect', remainingAttemptCount: 2 },
    { status: 'incorrect', remainingAttemptCount: 1 },
    { status: 'locked' },
  ]);
});

test.each([
  { failureCount: 4, status: 'verified' },
  { failureCount: 5, status: 'locked' },
])(
  'answers $status to the right code after $failureCount failures',
  async ({ failureCount, status }) => {
    const backend = await createBackendWithCode();
    await backend.submitWrongCodes(failureCount);

    expect(await backend.submitCode(backend.code)).toMatchObject({ status });
  },
);

test('counts each of two concurrent wrong guesses', async () => {
  const { submitWrongCode } = await createBackendWithCode();

  await Promise.all([submitWrongCode(), submitWrongCode()]);

  expect(await submitWrongCode()).toEqual({ status: 'incorrect', remainingAttemptCount: 2 });
});

test('accepts a new code after a lock', async () => {
  const backend = await createBackendWithCode();
  await backend.submitWrongCodes(5);
  backend.advanceTime(30);
  await backend.submitEmail();

  expect(await backend.submitCode(backend.getMailedCode())).toMatchObject({ status: 'verified' });
});

test('keeps the code valid after a rate-limited request', async () => {
  const backend = await createBackendWithCode();
  await backend.submitEmail();

  expect(await backend.submitCode(backend.code)).toMatchObject({ status: 'verified' });
});

test.each([
  { ageSec: 599, status: 'verified' },
  { ageSec: 600, status: 'expired' },
])('answers $status to a code that is $ageSec seconds old', async ({ ageSec, status }) => {
  const backend = await createBackendWithCode();
  backend.advanceTime(ageSec);

  expect(await backend.submitCode(backend.code)).toMatchObject({ status });
});

test('answers expired to an address that requested no code', async () => {
  const { submitCode, code } = await createBackendWithCode();

  expect(await submitCode(code, 'thomas@example.com')).toEqual({ status: 'expired' });
});

test('refuses the code of a member who has since been removed', async () => {
  const backend = await createBackendWithCode();
  await getCollection(backend.dependencies.firestore, 'org-1', 'users').doc('user-1').delete();

  expect(await backend.submitCode(backend.code)).toMatchObject({ status: 'incorrect' });
});

test('blocks an address for a day after 20 wrong codes', async () => {
  const backend = await createSignInBackend();
  for (let codeCount = 0; codeCount < 5; codeCount++) {
    await backend.submitEmail();
    await backend.submitWrongCodes(4);
    backend.advanceTime(30);
  }
  const expectedResponse = { status: 'rateLimited', retryAfterSec: 86_400 - 150 };

  expect(await backend.submitCode(backend.getMailedCode())).toEqual(expectedResponse);
  expect(await backend.submitEmail()).toEqual(expectedResponse);
  backend.advanceTime(expectedResponse.retryAfterSec);
  expect(await backend.submitEmail()).toEqual({ status: 'sent' });
});

test('gives a known and an unknown address the same response at every step', async () => {
  async function collectResponses(email: string) {
    const backend = await createSignInBackend();
    const responses: unknown[] = [
      await backend.submitWrongCode(email),
      await backend.submitEmail(email),
      await backend.submitEmail(email),
      await backend.submitWrongCodes(6, email),
    ];
    backend.advanceTime(30);
    responses.push(await backend.submitEmail(email));
    backend.advanceTime(600);
    return [...responses, await backend.submitWrongCode(email)];
  }

  expect(await collectResponses('unknown@example.com')).toEqual(
    await collectResponses('sanne@example.com'),
  );
});
