import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

import { createSmtpMailer } from './createSmtpMailer';

const PASSWORD = 'p@ss/word';
const MAIL = {
  to: 'zoe@example.com',
  subject: '012345 is your Callega sign-in code',
  text: 'Hello Zoë Özdemir',
  html: '<p>Hello Zoë Özdemir</p>',
};

async function createLoopbackMailer(password: string) {
  const receivedMails: ParsedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth(credentials, _session, callback) {
      if (credentials.password === PASSWORD) callback(null, { user: credentials.username });
      else callback(new Error('Invalid password'));
    },
    async onData(stream, _session, callback) {
      receivedMails.push(await simpleParser(stream));
      callback();
    },
  });
  const server = smtpServer.listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => new Promise<void>((resolve) => smtpServer.close(resolve)));

  const { port } = server.address() as AddressInfo;
  const url = `smtp://callega:${encodeURIComponent(password)}@127.0.0.1:${port}`;
  return { mailer: createSmtpMailer({ url, from: 'Callega <code@example.com>' }), receivedMails };
}

test('delivers the text and HTML parts through an authenticated connection', async () => {
  const { mailer, receivedMails } = await createLoopbackMailer(PASSWORD);

  await mailer.sendMail(MAIL);

  expect(receivedMails).toMatchObject([
    {
      ...MAIL,
      from: { value: [{ name: 'Callega', address: 'code@example.com' }] },
      to: { value: [{ address: MAIL.to }] },
    },
  ]);
});

test('rejects when the server refuses the credentials', async () => {
  const { mailer } = await createLoopbackMailer('wrong');

  await expect(mailer.sendMail(MAIL)).rejects.toMatchObject({ code: 'EAUTH' });
});
