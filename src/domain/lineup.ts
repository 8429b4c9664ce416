import { sortByName } from './names';
import type { Lineup, LineupPlayer } from './records';

export type Side = 'teamA' | 'teamB';
export type LineupGroup = Side | 'bench';

export const SIDES: readonly Side[] = ['teamA', 'teamB'];
export const LINEUP_GROUPS: readonly LineupGroup[] = ['teamA', 'teamB', 'bench'];
export const EMPTY_LINEUP: Lineup = { teamA: [], teamB: [], bench: [] };

export function getOppositeSide(side: Side): Side {
  return side === 'teamA' ? 'teamB' : 'teamA';
}

export function isGoalkeeper(player: Pick<LineupPlayer, 'position'>): boolean {
  return player.position === 'gk';
}

/** Returns the snapshot of `player` that a match stores. */
export function toLineupPlayer({ id, name, rating, position }: LineupPlayer): LineupPlayer {
  return { id, name, rating, position };
}

export function sumRatings(players: readonly LineupPlayer[]): number {
  return players.reduce((total, player) => total + player.rating, 0);
}

/** Returns the absolute difference between the rating totals of the two sides. */
export function getRatingGap({ teamA, teamB }: Lineup): number {
  return Math.abs(sumRatings(teamA) - sumRatings(teamB));
}

export function listLineupPlayers({ teamA, teamB, bench }: Lineup): LineupPlayer[] {
  return [...teamA, ...teamB, ...bench];
}

export function mapLineupGroups<Result>(
  lineup: Lineup,
  transform: (players: LineupPlayer[]) => Result,
): Record<LineupGroup, Result> {
  return {
    teamA: transform(lineup.teamA),
    teamB: transform(lineup.teamB),
    bench: transform(lineup.bench),
  };
}

/** Replaces each snapshot name with the name in `players`; deleted players keep the snapshot. */
export function applyCurrentNames(
  lineup: Lineup,
  players: ReadonlyMap<string, { name: string }>,
): Lineup {
  return mapLineupGroups(lineup, (group) =>
    group.map((player) => ({ ...player, name: players.get(player.id)?.name ?? player.name })),
  );
}

/** Sorts goalkeepers first, then alphabetically, so that the order reveals no rating. */
export function sortForDisplay<Item extends Pick<LineupPlayer, 'name' | 'position'>>(
  players: readonly Item[],
): Item[] {
  const sorted = sortByName(players);
  return [...sorted.filter(isGoalkeeper), ...sorted.filter((player) => !isGoalkeeper(player))];
}
