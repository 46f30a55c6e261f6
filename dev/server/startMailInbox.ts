import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';

import type { SignInCode } from '../shared/devApi';
import { LOOPBACK_HOST } from '../shared/ports';

export interface MailInbox {
  getLatestSignInCode(email?: string): SignInCode | null;
  stop(): Promise<void>;
}

/** Starts an SMTP server that accepts every mail and keeps the sign-in code in it. */
export async function startMailInbox(
  port: number,
  onSignInCode?: (signInCode: SignInCode) => void,
): Promise<MailInbox> {
  const signInCodes: SignInCode[] = [];

  async function receiveMail(
    stream: SMTPServerDataStream,
    session: SMTPServerSession,
  ): Promise<void> {
    const mail = await simpleParser(stream);
    const code = mail.subject?.match(/\d{6}/)?.[0];
    if (code === undefined) return;
    for (const recipient of session.envelope.rcptTo) {
      const signInCode = { email: recipient.address, code };
      signInCodes.push(signInCode);
      onSignInCode?.(signInCode);
    }
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, callback) => {
      receiveMail(stream, session).then(() => callback(), callback);
    },
  });
  // Emitted when a Functions process exits with its connection open, which loses no mail.
  server.on('error', () => undefined);
  await once(server.listen(port, LOOPBACK_HOST), 'listening');

  return {
    getLatestSignInCode: (email) =>
      signInCodes.findLast((entry) => email === undefined || entry.email === email) ?? null,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
