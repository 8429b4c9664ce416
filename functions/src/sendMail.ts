import { createTransport } from 'nodemailer';
import * as z from 'zod';

import type { MailSettings } from './serverContext';

export interface MailAttachment {
  filename: string;
  contentType: string;
  content: Buffer;
}

export interface MailMessage {
  to?: string;
  bcc?: string[];
  replyTo?: string;
  subject: string;
  text: string;
  attachments?: MailAttachment[];
}

export interface MailResult {
  accepted: string[];
  rejected: string[];
}

/** Below the 60 s function timeout, so that the caller receives an error instead of a timeout. */
const SMTP_TIMEOUT_MS = 15_000;

/** nodemailer throws this error when the server rejects every recipient. */
const recipientErrorSchema = z.object({
  code: z.literal('EENVELOPE'),
  rejected: z.array(z.string()).min(1),
});

/**
 * Resolves with the recipients that the SMTP server accepted and rejected, also when it rejected
 * all of them. Rejects when the connection, the login or the message itself fails. Never retries.
 */
export async function sendMail(settings: MailSettings, message: MailMessage): Promise<MailResult> {
  const transport = createTransport({
    url: settings.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  try {
    const { accepted, rejected } = await transport.sendMail({ ...message, from: settings.sender });
    return { accepted: accepted.map(String), rejected: rejected.map(String) };
  } catch (error) {
    const recipientError = recipientErrorSchema.safeParse(error);
    if (!recipientError.success) throw error;
    return { accepted: [], rejected: recipientError.data.rejected };
  }
}
