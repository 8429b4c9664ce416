import { formatSheetPlayer, type SheetPlayer, type TeamSheet } from './teamSheet';

function formatHeadline({ status, teamA, teamB, scoreA, scoreB }: TeamSheet): string {
  if (status === 'draft') return 'Who’s in?';
  if (status === 'played') return `${teamA.name} ${scoreA}–${scoreB} ${teamB.name}`;
  return `${status === 'cancelled' ? 'Called off: ' : ''}${teamA.name} v ${teamB.name}`;
}

function formatGroup(title: string, players: readonly SheetPlayer[]): string[] {
  if (players.length === 0) return [];
  return [title, ...players.map((player) => `• ${formatSheetPlayer(player)}`)];
}

const LINK_LABELS: Record<TeamSheet['status'], string> = {
  draft: 'Reply In, Maybe or Out:',
  saved: 'Can you make it? Reply here:',
  played: 'See the match:',
  cancelled: 'See the match:',
};

/** Returns plain text for a chat or a file. It has no markup, because chat apps disagree on it. */
export function formatTeamSheetText(
  sheet: TeamSheet,
  kickoffLabel: string,
  linkUrl?: string,
): string {
  const paragraphs = [
    [`⚽ ${formatHeadline(sheet)}`, kickoffLabel, sheet.pitch].filter(Boolean),
    formatGroup(sheet.teamA.name, sheet.teamA.players),
    formatGroup(sheet.teamB.name, sheet.teamB.players),
    formatGroup('Bench', sheet.bench),
    linkUrl ? [LINK_LABELS[sheet.status], linkUrl] : [],
  ];
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
