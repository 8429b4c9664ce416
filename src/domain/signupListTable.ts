import { toSearchKey } from './text';

const DELIMITERS = ['\t', ';', ','];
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
    .replace(/"[^"]*"/g, (cell) => cell.slice(1, -1).replaceAll(delimiter, ' '))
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

/** Returns a function that rewrites a row below the header `line` as "Ana Costa (GK)", or null. */
export function parseTableHeader(line: string): ((row: string) => string) | null {
  const delimiter = DELIMITERS.find((candidate) => line.includes(candidate));
  if (!delimiter) return null;
  const columns = splitCells(line, delimiter).map((cell) => toSearchKey(cell.replaceAll('_', ' ')));
  if (!columns.some((column) => NAME_COLUMN.test(column))) return null;
  return (row) => formatRow(columns, splitCells(row, delimiter));
}
