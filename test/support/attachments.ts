import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { parse as parseCsv } from 'csv-parse/sync';
import mammoth from 'mammoth';
import { readSheet } from 'read-excel-file/node';

import type { AttachmentFormat } from '@/domain/serverApi';

import { callFunctionAs, readInbox } from './emulators';
import { createStoredMatch, type StoredMatchOptions } from './sharedMatches';

export function createRecipient(domain = 'example.com'): string {
  return `${randomUUID()}@${domain}`;
}

/** Emails a new match through `sendTeamSheet` and returns the attachment that the inbox received. */
export async function receiveAttachment(format: AttachmentFormat, options?: StoredMatchOptions) {
  const { account, match } = await createStoredMatch(options);
  const recipient = createRecipient();
  await callFunctionAs(account, 'sendTeamSheet', {
    matchId: match.id,
    format,
    recipients: [recipient],
  });
  const [message] = await readInbox(recipient);
  return message.attachments[0];
}

export function readPdfPages(content: Buffer): string[] {
  const script = path.join(__dirname, 'extractPdfText.mjs');
  return JSON.parse(execFileSync(process.execPath, [script], { input: content, encoding: 'utf8' }));
}

export function readCsvRows(content: Buffer): string[][] {
  return parseCsv(content, { bom: true });
}

export async function readAttachmentText(
  format: AttachmentFormat,
  content: Buffer,
): Promise<string> {
  switch (format) {
    case 'pdf':
      return readPdfPages(content).join('\n');
    case 'docx':
      return (await mammoth.extractRawText({ buffer: content })).value;
    case 'xlsx':
      return (await readSheet(content)).flat().join('\n');
    case 'csv':
      return readCsvRows(content).flat().join('\n');
    case 'txt':
      return content.toString('utf8');
  }
}
