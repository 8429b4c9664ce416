import { formatPitchTime } from '@/domain/pitchTime';
import type { TeamSheet } from '@/domain/teamSheet';

export const FOOTER_TEXT = 'Teams picked with Evensides';

/** Returns "7 – 5" once the match is played, and "v" otherwise. */
export function formatScore({ status, scoreA, scoreB }: TeamSheet): string {
  return status === 'played' ? `${scoreA} – ${scoreB}` : 'v';
}

/** Returns the lines under the title: the kick-off, then the pitch when there is one. */
export function listDetailLines(sheet: TeamSheet): string[] {
  const prefix = sheet.status === 'cancelled' ? 'Called off · ' : '';
  return [`${prefix}${formatPitchTime(sheet)}`, sheet.pitch].filter(Boolean);
}

/** Returns the players of both sides in pairs; the shorter side is padded with undefined. */
export function listPlayerRows({ teamA, teamB }: TeamSheet) {
  const rowCount = Math.max(teamA.players.length, teamB.players.length);
  return Array.from({ length: rowCount }, (_, index) => [
    teamA.players[index],
    teamB.players[index],
  ]);
}

/** Returns the bench two to a row, to fill the same two columns. */
export function listBenchRows({ bench }: TeamSheet) {
  const rowCount = Math.ceil(bench.length / 2);
  return Array.from({ length: rowCount }, (_, index) => [bench[2 * index], bench[2 * index + 1]]);
}
