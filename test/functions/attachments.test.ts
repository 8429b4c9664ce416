import { readSheet } from 'read-excel-file/node';

import { attachmentFormatSchema } from '@/domain/serverApi';

import {
  readAttachmentText,
  readCsvRows,
  readPdfPages,
  receiveAttachment,
} from '../support/attachments';
import { PLAYER_NAMES } from '../support/factories';

// The Arabic name has no lam-alef ligature, whose two letters PDF.js extracts in reverse.
const SCRIPT_NAMES = ['Łukasz Żółć', 'Γιώργος Παππάς', 'Дмитрий Орлов', 'يوسف حسن', 'דוד לוי'];
const MARKUP_NAMES = ['=1+1', '<b>Al</b>', 'O’Neil, "Ted" & co'];
const LONG_NAME = 'Maximilian Featherstonehaugh-Cholmondely';
const NAMES = [...PLAYER_NAMES.slice(0, 2), ...SCRIPT_NAMES, ...MARKUP_NAMES, LONG_NAME];

describe.each(attachmentFormatSchema.options)('a %s attachment received over SMTP', (format) => {
  let filename;
  let text;

  beforeAll(async () => {
    const attachment = await receiveAttachment(format, {
      names: NAMES,
      kickoff: Date.UTC(2027, 6, 15, 18),
      timeZone: 'Europe/Athens',
      scoreA: 13,
      scoreB: 12,
    });
    filename = attachment.filename;
    text = await readAttachmentText(format, attachment.content);
  });

  it('is named after the day of the match', () => {
    expect(filename).toBe(`team-sheet-thursday-15-july.${format}`);
  });

  it('holds the teams, the score, the pitch and the kick-off in pitch time', () => {
    for (const expected of ['Reds', 'Blues', '13', '12', 'Riverside 3G', '15 July 2027, 21:00']) {
      expect(text).toContain(expected);
    }
  });

  it('holds Latin, Greek, Cyrillic, Arabic and Hebrew names', () => {
    for (const name of SCRIPT_NAMES) expect(text).toContain(name);
  });

  it('keeps formulas, markup and quotes as text', () => {
    for (const name of MARKUP_NAMES) expect(text).toContain(name);
  });

  it('holds a 40-character name on the bench in full', () => {
    expect(text).toContain(LONG_NAME);
  });

  it('holds no rating and no total', () => {
    // Every rating is 7.5, so each total is 37.5.
    expect(text).not.toContain('7.5');
  });
});

describe('spreadsheets', () => {
  const names = ['=1+1', 'Dev'];

  it('escapes a formula in CSV', async () => {
    const rows = readCsvRows((await receiveAttachment('csv', { names })).content);

    expect(rows[1].slice(0, 3)).toEqual(['Reds', "'=1+1", 'Goalkeeper']);
  });

  it('stores a formula as an unchanged string in XLSX', async () => {
    const rows = await readSheet((await receiveAttachment('xlsx', { names })).content);

    expect(rows).toContainEqual(['=1+1', 'GK', null, 'Dev', 'GK']);
  });
});

describe('PDF', () => {
  it('fits 11 a side and three substitutes on one page', async () => {
    const { content } = await receiveAttachment('pdf', { size: 11, names: PLAYER_NAMES });

    expect(readPdfPages(content)).toHaveLength(1);
  });

  it('continues a long bench on further pages', async () => {
    const names = Array.from({ length: 120 }, (_, index) => `Player ${1000 + index}`);

    const pages = readPdfPages((await receiveAttachment('pdf', { names })).content);

    expect(pages.length).toBeGreaterThan(1);
    expect(names.filter((name) => !pages.join().includes(name))).toEqual([]);
  });

  it('says that a cancelled match is called off', async () => {
    const { content } = await receiveAttachment('pdf', { status: 'cancelled' });

    expect(readPdfPages(content)[0]).toContain('Called off');
  });

  it('refuses text without glyphs, naming it and another format', async () => {
    const result = receiveAttachment('pdf', { names: ['李娜', 'Sam 🐐', 'Dev'], pitch: '東京' });

    await expect(result).rejects.toMatchObject({
      reason: 'unsupportedCharacters',
      message:
        'A PDF can’t show some characters in 李娜, Sam 🐐 and 東京. Send it as Word or Excel instead.',
    });
  });

  it.each(['docx', 'xlsx'] as const)('suggests %s, which does hold that text', async (format) => {
    const { content } = await receiveAttachment(format, { names: ['李娜', 'Sam 🐐'] });

    expect(await readAttachmentText(format, content)).toMatch(/李娜[^]*Sam 🐐/);
  });
});
