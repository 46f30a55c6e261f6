import { addMinutes } from 'date-fns/addMinutes';
import { expect, test, vi } from 'vitest';

import { createTestBackend } from '../../../../../tests/support/backend';
import { TEST_TIME } from '../../../../../tests/support/documents';
import { MAIL_COLLECTION, MailQueue } from './MailQueue';

const MAIL = { to: 'zoe@example.com', subject: '123456', text: 'Zoë', html: '<p>Zoë</p>' };

async function enqueueMail() {
  const { dependencies, setTime } = await createTestBackend();
  const sendMail = vi.fn();
  const queue = new MailQueue({ ...dependencies, secret: 'secret', transport: { sendMail } });
  await queue.sendMail(MAIL);
  const [snapshot] = (await dependencies.firestore.collection(MAIL_COLLECTION).get()).docs;
  return { sendMail, setTime, snapshot, deliverMail: () => queue.deliverMail(snapshot.id) };
}

test('accepts a mail without using the transport', async () => {
  const { sendMail } = await enqueueMail();

  expect(sendMail).not.toHaveBeenCalled();
});

test('stores neither the code nor the address in plaintext', async () => {
  const { snapshot } = await enqueueMail();

  const storedBytes = Buffer.concat(Object.values(snapshot.get('encryptedMail')));
  expect(storedBytes.toString()).not.toMatch(/123456|example\.com/);
});

test('delivers a mail once when its trigger is repeated', async () => {
  const { sendMail, deliverMail } = await enqueueMail();

  await deliverMail();
  await deliverMail();

  expect(sendMail).toHaveBeenCalledExactlyOnceWith(MAIL);
});

test('sends a mail again after the transport failed', async () => {
  const { sendMail, deliverMail } = await enqueueMail();
  sendMail.mockRejectedValueOnce(new Error('connection refused'));
  await expect(deliverMail()).rejects.toThrow('connection refused');

  await deliverMail();

  expect(sendMail).toHaveBeenCalledTimes(2);
});

test('discards a mail whose code has expired', async () => {
  const { sendMail, setTime, snapshot, deliverMail } = await enqueueMail();
  setTime(addMinutes(TEST_TIME, 10));

  await deliverMail();

  expect(sendMail).not.toHaveBeenCalled();
  expect((await snapshot.ref.get()).exists).toBe(false);
});
