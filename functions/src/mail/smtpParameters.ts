import { defineSecret, defineString } from 'firebase-functions/params';

import { createSmtpMailer } from './smtpMailer';

const smtpUrl = defineSecret('SMTP_URL');
const mailFrom = defineString('MAIL_FROM', {
  description: 'The sender of team sheets and reminders, e.g. Evensides <teams@example.com>',
});

/** Every function that sends mail must list these in its `secrets` option. */
export const mailSecrets = [smtpUrl];

export const mailer = createSmtpMailer(() => ({ url: smtpUrl.value(), from: mailFrom.value() }));
