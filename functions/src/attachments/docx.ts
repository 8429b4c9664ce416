import {
  BorderStyle,
  Document,
  Footer,
  Packer,
  Paragraph,
  Table,
  TableBorders,
  TableCell,
  TableRow,
  TextRun,
  type IRunOptions,
  type ITableCellOptions,
} from 'docx';

import type { SheetPlayer, TeamSheet } from '@/domain/teamSheet';
import { getReadableColour } from '@/theme/contrast';
import { lightColours, lightGradients } from '@/theme/palette';

import { LEFT_TO_RIGHT_MARK, splitByDirection } from './bidi';
import {
  FOOTER_TEXT,
  formatScore,
  listBenchRows,
  listDetailLines,
  listPlayerRows,
} from './sheetLabels';

// Lengths are in twentieths of a point, and font sizes in half-points.
const PAGE_MARGIN = 900;
const CONTENT_WIDTH = 11_906 - 2 * PAGE_MARGIN;
const GUTTER_WIDTH = 306;
const COLUMN_WIDTH = (CONTENT_WIDTH - GUTTER_WIDTH) / 2;
const CELL_MARGINS = { top: 130, bottom: 130, left: 180, right: 180 };

/** Word orders Arabic and Hebrew words correctly only in runs that are marked right-to-left. */
function createRuns(text: string, style: IRunOptions): TextRun[] {
  return splitByDirection(text).map(
    (run) => new TextRun({ ...style, text: run.text, rightToLeft: run.key === 'rtl' }),
  );
}

function createCell(children: TextRun[], options: Partial<ITableCellOptions> = {}): TableCell {
  const paragraph = new Paragraph({ children });
  return new TableCell({
    children: [paragraph],
    margins: CELL_MARGINS,
    verticalAlign: 'center',
    ...options,
  });
}

function createHeadingCell(title: string, fill: string, columnSpan = 1): TableCell {
  const runs = createRuns(title, { bold: true, size: 28, color: getReadableColour(fill) });
  return createCell(runs, { shading: { fill }, columnSpan });
}

function createPlayerCell(player: SheetPlayer | undefined): TableCell {
  if (!player) return createCell([]);
  const badge = new TextRun({
    text: `${LEFT_TO_RIGHT_MARK}  GK`,
    bold: true,
    size: 18,
    color: lightColours.warning,
  });
  return createCell([...createRuns(player.name, {}), ...(player.isGoalkeeper ? [badge] : [])], {
    borders: { bottom: { style: BorderStyle.SINGLE, size: 6, color: lightColours.border } },
  });
}

function createPlayerRow([first, second]: (SheetPlayer | undefined)[]): TableRow {
  const children = [
    createPlayerCell(first),
    createCell([], { margins: {} }),
    createPlayerCell(second),
  ];
  return new TableRow({ children, cantSplit: true });
}

function createTable(rows: TableRow[], columnWidths = [COLUMN_WIDTH, GUTTER_WIDTH, COLUMN_WIDTH]) {
  const width = { size: CONTENT_WIDTH, type: 'dxa' } as const;
  return new Table({ rows, columnWidths, width, layout: 'fixed', borders: TableBorders.NONE });
}

function createHeader(sheet: TeamSheet): Table {
  const titleStyle = { bold: true, size: 52, color: lightColours.onFill };
  const score = `${LEFT_TO_RIGHT_MARK}  ${formatScore(sheet)}  `;
  const lines = [
    [
      ...createRuns(sheet.teamA.name, titleStyle),
      new TextRun({ ...titleStyle, text: score, color: lightColours.accent }),
      ...createRuns(sheet.teamB.name, titleStyle),
    ],
    ...listDetailLines(sheet).map((line) => createRuns(line, { color: lightColours.onFillMuted })),
  ];
  const cell = new TableCell({
    children: lines.map(
      (children) => new Paragraph({ children, alignment: 'center', spacing: { after: 100 } }),
    ),
    shading: { fill: lightGradients.scoreboard[1] },
    margins: { ...CELL_MARGINS, top: 440, bottom: 340 },
  });
  return createTable([new TableRow({ children: [cell] })], [CONTENT_WIDTH]);
}

function createTeamTable(sheet: TeamSheet): Table {
  const children = [
    createHeadingCell(sheet.teamA.name, sheet.teamA.colour),
    createCell([], { margins: {} }),
    createHeadingCell(sheet.teamB.name, sheet.teamB.colour),
  ];
  const headingRow = new TableRow({ children, tableHeader: true });
  return createTable([headingRow, ...listPlayerRows(sheet).map(createPlayerRow)]);
}

function createBenchTable(sheet: TeamSheet): Table {
  const children = [createHeadingCell('Bench', lightColours.surfaceMuted, 3)];
  const headingRow = new TableRow({ children, tableHeader: true });
  return createTable([headingRow, ...listBenchRows(sheet).map(createPlayerRow)]);
}

export function renderDocx(sheet: TeamSheet): Promise<Buffer> {
  const tables = [createHeader(sheet), createTeamTable(sheet)];
  if (sheet.bench.length > 0) tables.push(createBenchTable(sheet));
  const footer = new Paragraph({
    children: createRuns(FOOTER_TEXT, { size: 18, color: lightColours.textMuted }),
    alignment: 'center',
  });
  const margin = { top: PAGE_MARGIN, right: PAGE_MARGIN, left: PAGE_MARGIN };

  return Packer.toBuffer(
    new Document({
      title: 'Team sheet',
      creator: 'Evensides',
      styles: {
        default: { document: { run: { font: 'Arial', size: 24, color: lightColours.text } } },
      },
      sections: [
        {
          properties: { page: { margin } },
          footers: { default: new Footer({ children: [footer] }) },
          // Word joins adjacent tables unless a paragraph separates them.
          children: tables.flatMap((table) => [table, new Paragraph({})]),
        },
      ],
    }),
  );
}
