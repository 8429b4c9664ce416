import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, readFile, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST, type StackSettings } from './settings';

/** The inbox refuses addresses at this domain, so that a refusal can be tried out. */
export const REFUSED_DOMAIN = 'refused.example';

const MESSAGE_FILE_NAME = 'message.eml';

export interface StoredMessage {
  subject: string;
  /** The envelope recipients, which include Bcc. */
  recipients: string[];
  /** The message, then its attachments. */
  filePaths: string[];
}

function getRecipientDirectory(inboxDirectory: string, recipient: string): string {
  return path.join(inboxDirectory, recipient.toLowerCase().replaceAll('/', '_'));
}

/** Stores a copy under `<recipient>/<time>/` for each recipient; returns the first copy's paths. */
async function storeMessage(inboxDirectory: string, recipients: string[], source: Buffer) {
  const { subject = '', attachments } = await simpleParser(source);
  const files = [{ filename: MESSAGE_FILE_NAME, content: source }, ...attachments];
  const messageId = `${Date.now()}-${randomUUID().slice(0, 8)}`;
  const filePaths: string[] = [];
  for (const recipient of recipients) {
    const directory = path.join(getRecipientDirectory(inboxDirectory, recipient), messageId);
    await mkdir(directory, { recursive: true });
    for (const { filename = 'attachment', content } of files) {
      const filePath = path.join(directory, path.basename(filename));
      await writeFile(filePath, content);
      filePaths.push(filePath);
    }
  }
  return { subject, recipients, filePaths: filePaths.slice(0, files.length) };
}

/** Returns the messages delivered to `recipient`, oldest first. */
export async function readMessages(inboxDirectory: string, recipient: string) {
  const directory = getRecipientDirectory(inboxDirectory, recipient);
  await mkdir(directory, { recursive: true });
  const messages: ParsedMail[] = [];
  for (const messageId of (await readdir(directory)).sort()) {
    const source = await readFile(path.join(directory, messageId, MESSAGE_FILE_NAME));
    messages.push(await simpleParser(source));
  }
  return messages;
}

/** Starts an SMTP server that stores every message on disk. Resolves with its stop function. */
export async function startInbox(
  { ports, inboxDirectory }: StackSettings,
  onMessage?: (message: StoredMessage) => void,
): Promise<() => Promise<void>> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1000,
    onRcptTo({ address }, _session, callback) {
      const isRefused = address.endsWith(`@${REFUSED_DOMAIN}`);
      callback(isRefused ? new Error('Mailbox unavailable') : undefined);
    },
    onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      buffer(stream)
        .then((source) => storeMessage(inboxDirectory, recipients, source))
        .then(onMessage)
        .then(() => callback(), callback);
    },
  });
  server.on('error', (error) => console.error(`SMTP inbox: ${error.message}`));
  await once(server.listen(ports.smtp, LOOPBACK_HOST), 'listening');
  return () => new Promise((resolve) => server.close(resolve));
}
