import {
  getOppositeSide,
  getRatingGap,
  listLineupPlayers,
  SIDES,
  toLineupPlayer,
  type Side,
} from './lineup';
import {
  compareLineups,
  countSidesWithGoalkeeper,
  listMoves,
  listOccupiedSlots,
  setSlot,
  type Move,
  type Slot,
} from './lineupEdits';
import { getShortNames } from './names';
import type { Lineup, LineupPlayer } from './records';
import type { MatchTeams } from './teamStyles';

export interface Replacement {
  player: LineupPlayer;
  lineup: Lineup;
}

function hasPlayer(players: readonly LineupPlayer[], { id }: LineupPlayer): boolean {
  return players.some((player) => player.id === id);
}

/** Puts `player` in a side's `slot`, taking them off the bench. The previous occupant leaves the match. */
export function replacePlayer(lineup: Lineup, slot: Slot, player: LineupPlayer): Lineup {
  const bench = lineup.bench.filter(({ id }) => id !== player.id);
  return setSlot({ ...lineup, bench }, slot, toLineupPlayer(player));
}

/** Returns the result of putting each of `candidates` in `slot`, best first. */
export function rankReplacements(
  lineup: Lineup,
  slot: Slot,
  candidates: readonly LineupPlayer[],
): Replacement[] {
  return candidates
    .map((player) => ({ player, lineup: replacePlayer(lineup, slot, player) }))
    .sort((first, second) => compareLineups(first.lineup, second.lineup));
}

/** Returns the swap between the sides that narrows the gap most and costs no side its goalkeeper. */
export function findClosingSwap(lineup: Lineup): Move | undefined {
  return listMoves(
    lineup,
    listOccupiedSlots(lineup, ['teamA']),
    listOccupiedSlots(lineup, ['teamB']),
  )
    .filter((swap) => countSidesWithGoalkeeper(swap.lineup) >= countSidesWithGoalkeeper(lineup))
    .filter((swap) => getRatingGap(swap.lineup) < getRatingGap(lineup))
    .sort((first, second) => getRatingGap(first.lineup) - getRatingGap(second.lineup))[0];
}

/** Whether `player` plays for `side` now and did not in `before`. */
export function isNewToSide(before: Lineup, side: Side, player: LineupPlayer): boolean {
  return !hasPlayer(before[side], player);
}

/** Returns one line per difference between the sides, such as "Eli in for Dev, Reds". */
export function describeChanges(before: Lineup, after: Lineup, teams: MatchTeams): string[] {
  const playersById = new Map(
    [before, after].flatMap(listLineupPlayers).map((player) => [player.id, player]),
  );
  const shortNames = getShortNames([...playersById.values()]);
  const getName = ({ id, name }: LineupPlayer) => shortNames.get(id) ?? name;
  const listAbsentFrom = ({ teamA, teamB }: Lineup, players: readonly LineupPlayer[]) =>
    players.filter((player) => !hasPlayer([...teamA, ...teamB], player)).map(getName);

  const replacementLines = SIDES.flatMap((side) => {
    const incoming = listAbsentFrom(before, after[side]);
    const outgoing = listAbsentFrom(after, before[side]);
    return [
      ...incoming.map((name, index) =>
        outgoing[index] ? `${name} in for ${outgoing[index]}` : `${name} in`,
      ),
      ...outgoing.slice(incoming.length).map((name) => `${name} out`),
    ].map((change) => `${change}, ${teams[side].name}`);
  });
  const moveLines = SIDES.flatMap((side) =>
    after[side]
      .filter(
        (player) =>
          isNewToSide(before, side, player) && hasPlayer(before[getOppositeSide(side)], player),
      )
      .map((player) => `${getName(player)} moves to ${teams[side].name}`),
  );
  return [...replacementLines, ...moveLines];
}

export function formatChangeMessage(changes: readonly string[], kickoffLabel: string): string {
  return [`⚽ Team change for ${kickoffLabel}`, ...changes].join('\n');
}
