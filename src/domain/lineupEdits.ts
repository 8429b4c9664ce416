import {
  getOppositeSide,
  getRatingGap,
  isGoalkeeper,
  SIDES,
  type LineupGroup,
  type Side,
} from './lineup';
import type { Lineup, LineupPlayer } from './records';

/** A position in a line-up. An `index` equal to the group's length is its empty slot. */
export interface Slot {
  group: LineupGroup;
  index: number;
}

export interface OccupiedSlot extends Slot {
  player: LineupPlayer;
}

/** The line-up after `player` has moved, and `swappedPlayer`, if any, has moved the other way. */
export interface Move {
  lineup: Lineup;
  player: LineupPlayer;
  swappedPlayer: LineupPlayer | undefined;
}

export function listOccupiedSlots(lineup: Lineup, groups: readonly LineupGroup[]): OccupiedSlot[] {
  return groups.flatMap((group) =>
    lineup[group].map((player, index) => ({ group, index, player })),
  );
}

export function getEmptySlot(lineup: Lineup, group: LineupGroup): Slot {
  return { group, index: lineup[group].length };
}

/** Puts `player` in `slot`, or removes the slot when `player` is undefined. */
export function setSlot(lineup: Lineup, slot: Slot, player: LineupPlayer | undefined): Lineup {
  const players = [...lineup[slot.group]];
  if (player) players[slot.index] = player;
  else players.splice(slot.index, 1);
  return { ...lineup, [slot.group]: players };
}

/** Moves the player in `source` to `target` in another group; a player there takes `source`. */
export function movePlayer(lineup: Lineup, source: OccupiedSlot, target: Slot): Move {
  const swappedPlayer = lineup[target.group][target.index];
  return {
    lineup: setSlot(setSlot(lineup, target, source.player), source, swappedPlayer),
    player: source.player,
    swappedPlayer,
  };
}

function countGoalkeepers(players: readonly LineupPlayer[]): number {
  return players.filter(isGoalkeeper).length;
}

/** Returns the side that has two or more goalkeepers while the other has none. */
export function findSideWithAllGoalkeepers(lineup: Lineup): Side | undefined {
  return SIDES.find(
    (side) =>
      countGoalkeepers(lineup[side]) >= 2 && countGoalkeepers(lineup[getOppositeSide(side)]) === 0,
  );
}

export function countSidesWithGoalkeeper(lineup: Lineup): number {
  return SIDES.filter((side) => lineup[side].some(isGoalkeeper)).length;
}

/** Orders line-ups best first: more sides with a goalkeeper, then the smaller rating gap. */
export function compareLineups(first: Lineup, second: Lineup): number {
  return (
    countSidesWithGoalkeeper(second) - countSidesWithGoalkeeper(first) ||
    getRatingGap(first) - getRatingGap(second)
  );
}

/** Returns every move from one of `sources` to one of `targets`. */
export function listMoves(
  lineup: Lineup,
  sources: readonly OccupiedSlot[],
  targets: readonly Slot[],
): Move[] {
  return sources.flatMap((source) => targets.map((target) => movePlayer(lineup, source, target)));
}

/** Returns the move of `listMoves` that gives the best line-up. */
export function findBestMove(
  lineup: Lineup,
  sources: readonly OccupiedSlot[],
  targets: readonly Slot[],
): Move | undefined {
  return listMoves(lineup, sources, targets).sort((first, second) =>
    compareLineups(first.lineup, second.lineup),
  )[0];
}
