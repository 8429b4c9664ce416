import writeExcelFile, { type CellObject, type Row } from 'write-excel-file/node';

import type { SheetPlayer, TeamSheet } from '@/domain/teamSheet';
import { getReadableColour } from '@/theme/contrast';
import { lightColours, lightGradients } from '@/theme/palette';

import { LEFT_TO_RIGHT_MARK } from './bidi';
import {
  FOOTER_TEXT,
  formatScore,
  listBenchRows,
  listDetailLines,
  listPlayerRows,
} from './sheetLabels';

/** Name and position of side A, a gutter, then name and position of side B. */
const COLUMN_WIDTHS = [44, 6, 2, 44, 6];
const HEADER_STYLE = {
  backgroundColor: lightGradients.scoreboard[1],
  textColor: lightColours.onFill,
  align: 'center',
} as const;

/** The text format stops a spreadsheet from evaluating "=1+1", also when the cell is edited. */
function createTextCell(value: string, style: Partial<CellObject> = {}): CellObject {
  const defaults = {
    align: 'left',
    alignVertical: 'center',
    textColor: lightColours.text,
  } as const;
  return { ...defaults, ...style, value, type: String, format: '@' };
}

function createWideRow(value: string, style: Partial<CellObject>): Row {
  const cell = createTextCell(value, { ...style, columnSpan: COLUMN_WIDTHS.length });
  return [cell, ...COLUMN_WIDTHS.slice(1).map(() => null)];
}

function getHeadingStyle(backgroundColor: string): Partial<CellObject> {
  const textColor = getReadableColour(backgroundColor);
  return { backgroundColor, textColor, fontWeight: 'bold', fontSize: 13, height: 28, indent: 1 };
}

function createPlayerCells(player: SheetPlayer | undefined): Row {
  if (!player) return [null, null];
  const style = {
    height: 22,
    bottomBorderStyle: 'thin',
    bottomBorderColor: lightColours.border,
  } as const;
  return [
    createTextCell(player.name, { ...style, indent: 1, wrap: true }),
    createTextCell(player.isGoalkeeper ? 'GK' : '', {
      ...style,
      align: 'center',
      fontWeight: 'bold',
      textColor: lightColours.warning,
    }),
  ];
}

function createPlayerRow([first, second]: (SheetPlayer | undefined)[]): Row {
  return [...createPlayerCells(first), null, ...createPlayerCells(second)];
}

export function renderXlsx(sheet: TeamSheet): Promise<Buffer> {
  const { teamA, teamB } = sheet;
  const title = [teamA.name, formatScore(sheet), teamB.name]
    .map((text) => LEFT_TO_RIGHT_MARK + text)
    .join(' ');
  const [headingA, headingB] = [teamA, teamB].map(({ name, colour }) =>
    createTextCell(name, { ...getHeadingStyle(colour), columnSpan: 2 }),
  );
  const benchHeading = createWideRow('Bench', getHeadingStyle(lightColours.surfaceMuted));

  const rows: Row[] = [
    createWideRow(title, { ...HEADER_STYLE, fontSize: 22, fontWeight: 'bold', height: 46 }),
    ...listDetailLines(sheet).map((line) => createWideRow(line, { ...HEADER_STYLE, height: 22 })),
    [],
    [headingA, null, null, headingB, null],
    ...listPlayerRows(sheet).map(createPlayerRow),
    ...(sheet.bench.length > 0 ? [[], benchHeading] : []),
    ...listBenchRows(sheet).map(createPlayerRow),
    [],
    createWideRow(FOOTER_TEXT, { align: 'center', fontSize: 9, textColor: lightColours.textMuted }),
  ];
  const options = {
    sheet: 'Team sheet',
    columns: COLUMN_WIDTHS.map((width) => ({ width })),
    orientation: 'landscape',
    showGridLines: false,
  } as const;
  return writeExcelFile(rows, options, { fontFamily: 'Arial', fontSize: 11 }).toBuffer();
}
