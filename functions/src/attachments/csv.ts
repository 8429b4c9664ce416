import { formatCsv } from '@/domain/csv';
import { formatPitchTime } from '@/domain/pitchTime';
import type { SheetPlayer, TeamSheet } from '@/domain/teamSheet';

const HEADER = ['Team', 'Player', 'Position', 'Team goals', 'Kick-off', 'Pitch', 'Status'];
const STATUS_LABELS: Record<TeamSheet['status'], string> = {
  draft: 'Teams not picked',
  saved: 'Teams picked',
  played: 'Played',
  cancelled: 'Called off',
};

/** One row per player, each with the match details, so that files of several weeks can be joined. */
export function renderCsv(sheet: TeamSheet): Buffer {
  const details = [formatPitchTime(sheet), sheet.pitch, STATUS_LABELS[sheet.status]];
  const createRows = (teamName: string, players: SheetPlayer[], goalCount: number | null) =>
    players.map(({ name, isGoalkeeper }) => [
      teamName,
      name,
      isGoalkeeper ? 'Goalkeeper' : 'Outfield',
      sheet.status === 'played' ? (goalCount ?? '') : '',
      ...details,
    ]);

  return Buffer.from(
    formatCsv([
      HEADER,
      ...createRows(sheet.teamA.name, sheet.teamA.players, sheet.scoreA),
      ...createRows(sheet.teamB.name, sheet.teamB.players, sheet.scoreB),
      ...createRows('Bench', sheet.bench, null),
    ]),
  );
}
