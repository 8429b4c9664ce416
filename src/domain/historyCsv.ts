import { formatCsv, type CsvCell } from './csv';
import { formatTime, toCalendarDate } from './dates';
import type { HistoryLookups } from './history';
import { getMatchState, getScore, getWinningSide, MATCH_STATE_LABELS } from './matchState';
import type { Match } from './records';
import { buildTeamSheet, formatSheetPlayer, type SheetPlayer } from './teamSheet';

export const DELETED_SQUAD_NAME = 'Deleted squad';

// Each team's goals have their own column, because Excel converts "7-5" to a date.
const HEADER = [
  'Date',
  'Kick-off',
  'Squad',
  'Pitch',
  'Status',
  'Team A',
  'Team A goals',
  'Team B',
  'Team B goals',
  'Winner',
  'Team A players',
  'Team B players',
  'Bench',
];

interface CsvLookups extends HistoryLookups {
  squads: ReadonlyMap<string, { name: string }>;
}

function formatPlayers(players: readonly SheetPlayer[]): string {
  return players.map(formatSheetPlayer).join(', ');
}

function createRow(match: Match, lookups: CsvLookups, now: number): CsvCell[] {
  const sheet = buildTeamSheet(match, lookups.players, lookups.teamStyles);
  const score = getScore(match);
  const winningSide = getWinningSide(score);
  const winner = winningSide ? sheet[winningSide].name : 'Draw';
  return [
    toCalendarDate(match.kickoff),
    formatTime(match.kickoff),
    lookups.squads.get(match.squadId)?.name ?? DELETED_SQUAD_NAME,
    match.pitch,
    MATCH_STATE_LABELS[getMatchState(match, now)],
    sheet.teamA.name,
    score?.scoreA ?? '',
    sheet.teamB.name,
    score?.scoreB ?? '',
    score ? winner : '',
    formatPlayers(sheet.teamA.players),
    formatPlayers(sheet.teamB.players),
    formatPlayers(sheet.bench),
  ];
}

/** One row per match, in device-local time. Like every shared file, it holds no ratings. */
export function formatHistoryCsv(
  matches: readonly Match[],
  lookups: CsvLookups,
  now: number,
): string {
  return formatCsv([HEADER, ...matches.map((match) => createRow(match, lookups, now))]);
}
