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

export interface Mailer {
  /**
   * Resolves with the recipients that the server accepted and rejected, also when it rejected all
   * of them. Rejects when the connection, the login or the message itself fails. Never retries.
   */
  sendMail(message: MailMessage): Promise<MailResult>;
}
