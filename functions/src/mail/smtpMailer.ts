import * as z from 'zod';

import type { Mailer } from './mailer';

export interface SmtpSettings {
  /** For example `smtps://user:password@smtp.example.com:465`. */
  url: string;
  /** For example `Evensides <teams@example.com>`. */
  from: string;
}

/** Below the 60 s function timeout, so that the caller receives an error instead of a timeout. */
const SMTP_TIMEOUT_MS = 15_000;

/** nodemailer throws this error when the server rejects every recipient. */
const recipientErrorSchema = z.object({
  code: z.literal('EENVELOPE'),
  rejected: z.array(z.string()).min(1),
});

/** `getSettings` runs at each send, because secrets are readable only during an invocation. */
export function createSmtpMailer(getSettings: () => SmtpSettings): Mailer {
  return {
    async sendMail(message) {
      const { url, from } = getSettings();
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        url,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
        disableFileAccess: true,
        disableUrlAccess: true,
      });
      try {
        const { accepted, rejected } = await transport.sendMail({ ...message, from });
        return { accepted: accepted.map(String), rejected: rejected.map(String) };
      } catch (error) {
        const recipientError = recipientErrorSchema.safeParse(error);
        if (!recipientError.success) throw error;
        return { accepted: [], rejected: recipientError.data.rejected };
      }
    },
  };
}
