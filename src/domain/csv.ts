/** Without it, Excel decodes the file with the system code page. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Includes the full-width forms, which Excel evaluates in East Asian locales. */
const FORMULA_PREFIX = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;
/** The semicolon is the list separator in many locales. */
const QUOTED_CHARACTERS = /[",;\t\r\n]/;

export type CsvCell = string | number;

function formatCell(cell: CsvCell): string {
  if (typeof cell === 'number') return String(cell);
  const text = FORMULA_PREFIX.test(cell) ? `'${cell}` : cell;
  return QUOTED_CHARACTERS.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
}

/**
 * Formats `rows` as RFC 4180 text in which no string cell is evaluated as a formula.
 * The app cannot use csv-stringify, which requires Node's Buffer.
 */
export function formatCsv(rows: readonly (readonly CsvCell[])[]): string {
  return BYTE_ORDER_MARK + rows.map((row) => `${row.map(formatCell).join(',')}\r\n`).join('');
}
