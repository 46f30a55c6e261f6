import { expect, test } from 'vitest';

import { createSignInBackend } from '../../../../../tests/support/signInBackend';

test('mails a 6-digit code to a member', async () => {
  const backend = await createSignInBackend();

  expect(await backend.submitEmail()).toEqual({ status: 'sent' });
  expect(backend.sendMail).toHaveBeenCalledExactlyOnceWith(
    expect.objectContaining({ to: 'sanne@example.com', subject: expect.stringMatching(/^\d{6} /) }),
  );
});

test('reports success for an unknown address without sending mail', async () => {
  const backend = await createSignInBackend();

  expect(await backend.submitEmail('unknown@example.com')).toEqual({ status: 'sent' });
  expect(backend.sendMail).not.toHaveBeenCalled();
});

test('reports success when SMTP fails', async () => {
  const backend = await createSignInBackend();
  backend.sendMail.mockRejectedValue(new Error('connection refused'));

  expect(await backend.submitEmail()).toEqual({ status: 'sent' });
});

test('stores neither the code nor the address', async () => {
  const backend = await createSignInBackend();

  await backend.submitEmail();

  const { docs } = await backend.dependencies.firestore.collection('signInStates').get();
  const storedValues = docs.flatMap((document) => [document.id, ...Object.values(document.data())]);
  expect(storedValues.filter((value) => typeof value === 'string')).toEqual([
    expect.stringMatching(/^[0-9a-f]{64}$/),
    expect.stringMatching(/^[0-9a-f]{64}$/),
  ]);
});

test('refuses a second code within 30 seconds', async () => {
  const backend = await createSignInBackend();
  await backend.submitEmail();
  backend.advanceTime(29.5);

  expect(await backend.submitEmail()).toEqual({ status: 'rateLimited', retryAfterSec: 1 });
  expect(backend.sendMail).toHaveBeenCalledOnce();
});

test('sends one mail for concurrent requests', async () => {
  const backend = await createSignInBackend();

  await Promise.all([backend.submitEmail(), backend.submitEmail()]);

  expect(backend.sendMail).toHaveBeenCalledOnce();
});

test('refuses a sixth code until the first is an hour old', async () => {
  const backend = await createSignInBackend();
  for (let requestCount = 0; requestCount < 5; requestCount++) {
    await backend.submitEmail();
    backend.advanceTime(30);
  }

  expect(await backend.submitEmail()).toEqual({ status: 'rateLimited', retryAfterSec: 3450 });
  backend.advanceTime(3450);
  expect(await backend.submitEmail()).toEqual({ status: 'sent' });
});

test('limits each address separately', async () => {
  const backend = await createSignInBackend();
  await backend.submitEmail();

  expect(await backend.submitEmail('thomas@example.com')).toEqual({ status: 'sent' });
});
