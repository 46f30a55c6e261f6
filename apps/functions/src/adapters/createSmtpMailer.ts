import type { Mailer } from '../services/Mailer';

interface SmtpSettings {
  /** An smtp: or smtps: URL, with the credentials if the server needs them. */
  url: string;
  from: string;
}

/** Nodemailer's default timeouts are minutes long, and a user waits for the response. */
const TIMEOUT_MS = 10_000;

export function createSmtpMailer({ url, from }: SmtpSettings): Mailer {
  return {
    async sendMail(mail) {
      // Imported on first use, so that functions which send no mail start sooner.
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        url,
        dnsTimeout: TIMEOUT_MS,
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
      });
      await transport.sendMail({ ...mail, from });
    },
  };
}
