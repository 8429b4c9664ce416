import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

import { getPitchTime } from '@/domain/pitchTime';
import { ServerError } from '@/domain/serverApi';
import type { SheetPlayer, TeamSheet } from '@/domain/teamSheet';
import { formatList } from '@/domain/text';
import { getReadableColour } from '@/theme/contrast';
import { lightColours, lightGradients } from '@/theme/palette';

import { CORNER_RADIUS, drawPitch, drawShirt } from './pdfArtwork';
import { canDrawText, drawText } from './pdfText';
import {
  FOOTER_TEXT,
  formatScore,
  listBenchRows,
  listDetailLines,
  listPlayerRows,
} from './sheetLabels';

// Lengths are in points on an A4 page.
const PAGE_WIDTH = 595.28;
const MARGIN = 32;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const CONTENT_BOTTOM = 802;
const GAP = 12;
const COLUMN_WIDTH = (CONTENT_WIDTH - GAP) / 2;
const HEADER_HEIGHT = 144;
const PITCH_HEIGHT = 226;
const HEADING_HEIGHT = 26;
const ROW_HEIGHTS = { compact: 21, regular: 27 };
const MAX_REGULAR_ROW_COUNT = 11;
/** Sides larger than this do not fit on the pitch, and are only listed. */
const MAX_PITCH_SIDE_SIZE = 13;
const MAX_NAMED_TEXT_COUNT = 5;

function assertDrawable({ teamA, teamB, bench, pitch }: TeamSheet): void {
  const named = [teamA, teamB, ...teamA.players, ...teamB.players, ...bench];
  const texts = [...new Set([...named.map(({ name }) => name), pitch])];
  const unsupported = texts.filter((text) => !canDrawText(text));
  if (unsupported.length === 0) return;

  const items = unsupported.slice(0, MAX_NAMED_TEXT_COUNT);
  if (unsupported.length > items.length) items.push(`${unsupported.length - items.length} more`);
  throw new ServerError(
    'unsupportedCharacters',
    `A PDF can’t show some characters in ${formatList(items)}. Send it as Word or Excel instead.`,
  );
}

function getHeadline(sheet: TeamSheet): [headline: string, caption: string] {
  if (sheet.status === 'played') return [formatScore(sheet), 'Full time'];
  if (sheet.status === 'cancelled') return ['Called off', ''];
  return [getPitchTime(sheet).time, 'Kick-off'];
}

function drawHeader(document: PDFKit.PDFDocument, sheet: TeamSheet): void {
  const centreX = PAGE_WIDTH / 2;
  const [startColour, endColour] = lightGradients.scoreboard;
  const gradient = document.linearGradient(
    MARGIN,
    MARGIN,
    MARGIN + CONTENT_WIDTH,
    MARGIN + HEADER_HEIGHT,
  );
  gradient.stop(0, startColour).stop(1, endColour);
  document.roundedRect(MARGIN, MARGIN, CONTENT_WIDTH, HEADER_HEIGHT, CORNER_RADIUS).fill(gradient);

  const [kickoffLine = '', pitchLine = ''] = listDetailLines(sheet);
  const style = {
    colour: lightColours.onFill,
    align: 'center',
    maxWidth: CONTENT_WIDTH - 48,
  } as const;
  const mutedStyle = {
    ...style,
    font: 'regular',
    size: 10.5,
    colour: lightColours.onFillMuted,
  } as const;
  drawText(document, kickoffLine, centreX, MARGIN + 29, { ...style, font: 'bold', size: 13 });
  drawText(document, pitchLine, centreX, MARGIN + 46, mutedStyle);

  const [headline, caption] = getHeadline(sheet);
  drawText(document, headline, centreX, MARGIN + 103, { ...style, font: 'condensed', size: 50 });
  drawText(document, caption, centreX, MARGIN + 125, mutedStyle);

  for (const [team, x] of [
    [sheet.teamA, centreX - 165],
    [sheet.teamB, centreX + 165],
  ] as const) {
    drawShirt(document, team.colour, x, MARGIN + 56, 54);
    drawText(document, team.name, x, MARGIN + 125, {
      ...style,
      font: 'bold',
      size: 13,
      maxWidth: 165,
    });
  }
}

function getColumnX(columnIndex: number): number {
  return MARGIN + columnIndex * (COLUMN_WIDTH + GAP);
}

function drawPlayer(
  document: PDFKit.PDFDocument,
  player: SheetPlayer,
  x: number,
  y: number,
  height: number,
): void {
  const baseline = y + height / 2 + 4;
  const right = x + COLUMN_WIDTH;
  const maxWidth = COLUMN_WIDTH - (player.isGoalkeeper ? 52 : 20);
  drawText(document, player.name, x + 10, baseline, {
    font: 'regular',
    size: 11.5,
    colour: lightColours.text,
    maxWidth,
  });
  if (player.isGoalkeeper) {
    document.roundedRect(right - 34, baseline - 11, 24, 14, 5).fill(lightColours.warningTint);
    drawText(document, 'GK', right - 22, baseline - 1, {
      font: 'bold',
      size: 8,
      colour: lightColours.warning,
      maxWidth: 24,
      align: 'center',
    });
  }
  document
    .moveTo(x, y + height)
    .lineTo(right, y + height)
    .lineWidth(0.6)
    .stroke(lightColours.border);
}

interface Table {
  /** One heading spans both columns; two take a column each. */
  headings: { name: string; colour: string }[];
  rows: (SheetPlayer | undefined)[][];
}

function drawHeadings(document: PDFKit.PDFDocument, { headings }: Table, y: number): void {
  const width = headings.length === 1 ? CONTENT_WIDTH : COLUMN_WIDTH;
  headings.forEach(({ name, colour }, index) => {
    const x = getColumnX(index);
    document.roundedRect(x, y, width, HEADING_HEIGHT, 8).fill(colour);
    drawText(document, name, x + 10, y + 18, {
      font: 'condensed',
      size: 15,
      colour: getReadableColour(colour),
      maxWidth: width - 20,
    });
  });
}

/** Draws from `top`, repeats the headings on each further page, and returns the bottom edge. */
function drawTable(
  document: PDFKit.PDFDocument,
  table: Table,
  top: number,
  rowHeight: number,
): number {
  let y = top;
  table.rows.forEach((row, rowIndex) => {
    const isPageFull = y + rowHeight + (rowIndex === 0 ? HEADING_HEIGHT : 0) > CONTENT_BOTTOM;
    if (isPageFull) {
      document.addPage();
      y = MARGIN;
    }
    if (isPageFull || rowIndex === 0) {
      drawHeadings(document, table, y);
      y += HEADING_HEIGHT;
    }
    row.forEach(
      (player, index) => player && drawPlayer(document, player, getColumnX(index), y, rowHeight),
    );
    y += rowHeight;
  });
  return y;
}

function drawFooter(document: PDFKit.PDFDocument): void {
  drawText(document, FOOTER_TEXT, PAGE_WIDTH / 2, CONTENT_BOTTOM + 18, {
    font: 'regular',
    size: 8.5,
    colour: lightColours.textMuted,
    maxWidth: CONTENT_WIDTH,
    align: 'center',
  });
}

/** Throws `unsupportedCharacters` when the embedded fonts lack a character of `sheet`. */
export function renderPdf(sheet: TeamSheet): Promise<Buffer> {
  assertDrawable(sheet);
  const info = { Title: 'Team sheet', Creator: 'Evensides' };
  const document = new PDFDocument({ size: 'A4', margin: 0, lang: 'en-GB', info });
  const teams = { headings: [sheet.teamA, sheet.teamB], rows: listPlayerRows(sheet) };
  const bench = {
    headings: [{ name: 'Bench', colour: lightColours.surfaceMuted }],
    rows: listBenchRows(sheet),
  };
  const isCompact = teams.rows.length + bench.rows.length > MAX_REGULAR_ROW_COUNT;
  const rowHeight = isCompact ? ROW_HEIGHTS.compact : ROW_HEIGHTS.regular;

  drawHeader(document, sheet);
  let y = MARGIN + HEADER_HEIGHT + GAP;
  if (teams.rows.length <= MAX_PITCH_SIDE_SIZE) {
    drawPitch(document, sheet, { x: MARGIN, y, width: CONTENT_WIDTH, height: PITCH_HEIGHT });
    y += PITCH_HEIGHT + GAP;
  }
  y = drawTable(document, teams, y, rowHeight);
  drawTable(document, bench, y + GAP, rowHeight);
  drawFooter(document);
  document.end();
  return buffer(document);
}
