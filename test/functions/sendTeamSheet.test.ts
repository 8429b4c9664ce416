import { once } from 'node:events';

import { SMTPServer } from 'smtp-server';

import { DAY_MS } from '@/domain/dates';

import { REFUSED_DOMAIN } from '../../dev/stack/inbox';
import { sendTeamSheet } from '../../functions/src/sendTeamSheet';
import { createRecipient } from '../support/attachments';
import {
  callFunctionAs,
  createTestAccount,
  createTestContext,
  readInbox,
  readOwnedDocuments,
  toCaller,
} from '../support/emulators';
import { NOW } from '../support/factories';
import { createStoredMatch } from '../support/sharedMatches';

function sendTo({ account, match }, recipients: string[]) {
  return callFunctionAs(account, 'sendTeamSheet', { matchId: match.id, format: 'txt', recipients });
}

/** Calls the handler in this process, at time `NOW` unless `overrides` says otherwise. */
function sendToCount({ account, match }, recipientCount: number, overrides = {}) {
  const recipients = Array.from({ length: recipientCount }, () => createRecipient());
  const context = createTestContext({ getNow: () => NOW, ...overrides });
  return sendTeamSheet(context, toCaller(account), {
    matchId: match.id,
    format: 'txt',
    recipients,
  });
}

describe('sendTeamSheet', () => {
  it('hides the recipients from each other and directs replies to the organiser', async () => {
    const stored = await createStoredMatch();
    const recipients = [createRecipient(), createRecipient()];

    expect(await sendTo(stored, recipients)).toEqual({ accepted: recipients, rejected: [] });

    const [message] = await readInbox(recipients[0]);
    expect(JSON.stringify(message.headerLines)).not.toContain(recipients[1]);
    expect(message.replyTo.text).toBe(stored.account.email);
  });

  it('puts no text of the match in the subject or the body', async () => {
    const recipient = createRecipient();
    await sendTo(await createStoredMatch({ pitch: 'Buy now', names: ['Buy now'] }), [recipient]);

    const [{ subject, text, html }] = await readInbox(recipient);

    expect({ subject, html }).toEqual({ subject: 'Your team sheet', html: false });
    expect(text).not.toContain('Buy now');
  });

  it('sends once to an address that is repeated in another case', async () => {
    const recipient = createRecipient();

    const result = await sendTo(await createStoredMatch(), [
      recipient,
      ` ${recipient.toUpperCase()}`,
    ]);

    expect(result.accepted).toEqual([recipient]);
  });

  it('lists the refused addresses of a partial refusal', async () => {
    const [accepted, rejected] = [createRecipient(), createRecipient(REFUSED_DOMAIN)];

    const result = await sendTo(await createStoredMatch(), [accepted, rejected]);

    expect(result).toEqual({ accepted: [accepted], rejected: [rejected] });
    expect(await readInbox(accepted)).toHaveLength(1);
  });

  it('names the addresses when all are refused, and leaves the match unchanged', async () => {
    const stored = await createStoredMatch();
    const recipient = createRecipient(REFUSED_DOMAIN);

    await expect(sendTo(stored, [recipient])).rejects.toMatchObject({
      reason: 'mailRefused',
      message: expect.stringContaining(recipient),
    });
    expect(await readOwnedDocuments(stored.account, 'matches')).toEqual([stored.match]);
  });

  it('rejects the match of another account', async () => {
    const { match } = await createStoredMatch();
    const recipient = createRecipient();

    const result = sendTo({ account: await createTestAccount(), match }, [recipient]);

    await expect(result).rejects.toMatchObject({ reason: 'permissionDenied' });
    expect(await readInbox(recipient)).toEqual([]);
  });

  it.each([
    ['an unverified account', { emailVerified: false }, [createRecipient()], 'emailNotVerified'],
    ['a draft', { status: 'draft', names: [] }, [createRecipient()], 'invalidRequest'],
    [
      'a cancelled draft',
      { status: 'cancelled', names: [] },
      [createRecipient()],
      'invalidRequest',
    ],
    ['26 recipients', {}, Array.from({ length: 26 }, () => createRecipient()), 'invalidRequest'],
    ['a line break in an address', {}, ['a@example.com\r\nBcc: b@example.com'], 'invalidRequest'],
  ])('rejects %s', async (_, options, recipients, reason) => {
    await expect(sendTo(await createStoredMatch(options), recipients)).rejects.toMatchObject({
      reason,
    });
  });
});

describe('the daily quota', () => {
  async function createMatchWithUsedQuota(usedCount: number) {
    const stored = await createStoredMatch();
    for (let count = 0; count < usedCount; count += 25) {
      await sendToCount(stored, Math.min(25, usedCount - count));
    }
    return stored;
  }

  it('refuses a send beyond 100 recipients and names the remainder', async () => {
    await expect(sendToCount(await createMatchWithUsedQuota(97), 4)).rejects.toMatchObject({
      reason: 'quotaExceeded',
      message: 'You can email 100 people a day. You have 3 left today.',
    });
  });

  it('starts again on the next day', async () => {
    const stored = await createMatchWithUsedQuota(100);

    const result = await sendToCount(stored, 1, { getNow: () => NOW + DAY_MS });

    expect(result.accepted).toHaveLength(1);
  });

  it('holds under concurrent sends', async () => {
    const stored = await createMatchWithUsedQuota(75);

    const results = await Promise.allSettled([sendToCount(stored, 25), sendToCount(stored, 25)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('is not used by a send that the SMTP server turns away, which is not retried', async () => {
    const onConnect = jest.fn((_session, callback) => callback(new Error('Service unavailable')));
    const smtpServer = new SMTPServer({
      onConnect,
      disableReverseLookup: true,
      disabledCommands: ['STARTTLS'],
    });
    await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
    const smtpUrl = `smtp://127.0.0.1:${smtpServer.server.address().port}`;
    const stored = await createStoredMatch();

    const error = await sendToCount(stored, 5, {
      getMailSettings: () => ({ smtpUrl, sender: 'teams@example.com' }),
    }).catch((reason) => reason);
    smtpServer.close();

    expect(error.reason).toBe('mailRefused');
    expect(onConnect).toHaveBeenCalledTimes(1);
    expect(await readOwnedDocuments(stored.account, 'emailQuotas')).toMatchObject([
      { usedCount: 0 },
    ]);
  });
});
