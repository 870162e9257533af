import { SECOND_MS } from '@all-one/protocol';
import { createTransport } from 'nodemailer';

// A user waits for the result, so a stalled SMTP server has to fail before the app's request does.
const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

export interface Email {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendEmail(email: Email): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendEmail(email) {
      await transport.sendMail({ ...email, from });
    },
  };
}
