import { SIGN_IN_CODE_LIFETIME_MIN } from '@callega/core/api';
import type { Clock } from '@callega/core/dates';
import { addMinutes } from 'date-fns/addMinutes';
import type { Firestore } from 'firebase-admin/firestore';

import type { Mail, Mailer } from '../../services/Mailer';
import { decryptText, encryptText } from './encryption';

export const MAIL_COLLECTION = 'queuedMails';

interface MailQueueOptions {
  firestore: Firestore;
  clock: Clock;
  /** Encrypts each stored mail, because it holds a sign-in code. */
  secret: string;
  transport: Mailer;
}

/**
 * Stores each mail for a trigger to deliver. A slow mail server therefore cannot delay the response
 * of `requestCode`, which would reveal that the address belongs to a member.
 */
export class MailQueue implements Mailer {
  constructor(private readonly options: MailQueueOptions) {}

  async sendMail(mail: Mail): Promise<void> {
    const { firestore, clock, secret } = this.options;
    await firestore.collection(MAIL_COLLECTION).add({
      encryptedMail: encryptText(secret, JSON.stringify(mail)),
      expiresAt: addMinutes(clock.now(), SIGN_IN_CODE_LIFETIME_MIN),
    });
  }

  /** Rejects when the transport does, so that the trigger is retried until the mail expires. */
  async deliverMail(mailId: string): Promise<void> {
    const { firestore, clock, secret, transport } = this.options;
    const snapshot = await firestore.collection(MAIL_COLLECTION).doc(mailId).get();
    if (!snapshot.exists) return;
    if (clock.now() < snapshot.get('expiresAt').toDate()) {
      await transport.sendMail(JSON.parse(decryptText(secret, snapshot.get('encryptedMail'))));
    }
    await snapshot.ref.delete();
  }
}
