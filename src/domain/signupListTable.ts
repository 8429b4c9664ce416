import { normalizeText, toSearchKey } from './text';

const DELIMITERS = ['\t', ';', ','];
const QUOTED_CELL = /"[^"]*"/g;
const NAME_COLUMN = /^(?:(?:player|full|first|given) ?name|name|player)s?$/;
const SURNAME_COLUMN = /^(?:surname|(?:last|family) ?name)$/;
const NOTE_COLUMN =
  /^(?:pos|position|status|availability|available|playing|in|in\/out|attending|rsvp|answer|reply|notes?)\??$/;
const GOALKEEPER_COLUMN = /^(?:gk|goalkeeper|keeper)\??$/;
const TRUE_CELL = /^(?:y|yes|x|1|true|gk)$/i;
const FALSE_CELL = /^(?:n|false)$/i;

/** A delimiter between double quotes belongs to its cell. */
function splitCells(line: string, delimiter: string): string[] {
  return line
    .replace(QUOTED_CELL, (cell) => cell.slice(1, -1).replaceAll(delimiter, ' '))
    .split(delimiter)
    .map((cell) => cell.trim());
}

function formatRow(columns: string[], cells: string[]): string {
  const getCells = (pattern: RegExp) =>
    cells.filter((_, index) => pattern.test(columns[index] ?? ''));
  const name = [getCells(NAME_COLUMN)[0], ...getCells(SURNAME_COLUMN)].join(' ');
  const notes = getCells(NOTE_COLUMN).map((cell) => (FALSE_CELL.test(cell) ? 'no' : cell));
  if (getCells(GOALKEEPER_COLUMN).some((cell) => TRUE_CELL.test(cell))) notes.push('gk');
  return [name, ...notes.map((note) => `(${note})`)].join(' ');
}

function parseHeader(line: string) {
  const delimiter = DELIMITERS.find((candidate) => line.includes(candidate));
  if (!delimiter) return null;
  const columns = splitCells(line, delimiter).map((cell) => toSearchKey(cell.replaceAll('_', ' ')));
  return columns.some((column) => NAME_COLUMN.test(column)) ? { delimiter, columns } : null;
}

/**
 * Finds a header with a name column in `lines`, and rewrites each row below it as "Ana Costa (GK)".
 * Returns null when there is no such header.
 */
export function findTable(lines: readonly string[]) {
  for (const [headerIndex, line] of lines.entries()) {
    const header = parseHeader(line);
    if (!header) continue;
    const rows = lines
      .slice(headerIndex + 1)
      .join('\n')
      .replace(QUOTED_CELL, (cell) => cell.replaceAll('\n', ' '))
      .split('\n')
      .filter((row) => /[^\s,;"]/.test(row))
      .map((row) => ({
        source: normalizeText(row),
        text: normalizeText(formatRow(header.columns, splitCells(row, header.delimiter))),
      }));
    return { headerIndex, rows };
  }
  return null;
}
