import * as logger from 'firebase-functions/logger';

import { hasTeams } from '@/domain/matchState';
import { ServerError } from '@/domain/serverApi';
import { formatList } from '@/domain/text';

import { createAttachment } from './attachments/createAttachment';
import type { CallableHandler } from './callable';
import { reserveEmailQuota } from './emailQuota';
import { getMatchReference, loadTeamSheet, requireOwnedMatch } from './matches';
import { sendMail, type MailAttachment, type MailMessage } from './sendMail';

/** The subject and body hold no typed text, so that the function is useless as a spam relay. */
function createMessage(sender: string, bcc: string[], attachment: MailAttachment): MailMessage {
  return {
    to: 'undisclosed-recipients:;',
    bcc,
    replyTo: sender,
    subject: 'Your team sheet',
    text: [
      `${sender} has sent you a team sheet. It’s attached to this email.`,
      'Reply to this email to reach them.',
      'Teams picked with Evensides',
    ].join('\n\n'),
    attachments: [attachment],
  };
}

/** Emails the team sheet. A partial refusal resolves; a refusal of every address throws. */
export const sendTeamSheet: CallableHandler<'sendTeamSheet'> = async (context, caller, request) => {
  const { firestore } = context;
  if (!caller.emailVerified) {
    throw new ServerError('emailNotVerified', 'Verify your email address to send team sheets.');
  }
  const snapshot = await getMatchReference(firestore, request.matchId).get();
  const match = requireOwnedMatch(snapshot, caller.id);
  if (!hasTeams(match)) {
    throw new ServerError('invalidRequest', 'Pick the teams before you email the team sheet.');
  }

  const attachment = await createAttachment(await loadTeamSheet(firestore, match), request.format);
  const recipients = [...new Set(request.recipients)];
  const releaseQuota = await reserveEmailQuota(context, caller.id, recipients.length);

  const message = createMessage(caller.email, recipients, attachment);
  const result = await sendMail(context.getMailSettings(), message).catch(async (error) => {
    logger.error('The SMTP server did not accept a team sheet', error);
    await releaseQuota();
    throw new ServerError('mailRefused', 'The mail server didn’t take the email. Try again later.');
  });
  if (result.accepted.length === 0) {
    throw new ServerError(
      'mailRefused',
      `The mail server refused ${formatList(result.rejected)}. Nothing was sent.`,
    );
  }
  return result;
};
