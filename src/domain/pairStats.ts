import { getOppositeSide, SIDES, type Side } from './lineup';
import { isPlayed } from './matchState';
import {
  addResult,
  getCountedIds,
  getSideResult,
  getWinRate,
  type PlayedMatch,
  type ResultCounts,
} from './playerStats';
import type { Match } from './records';

export const MIN_SHARED_GAME_COUNT = 3;

export type Relation = 'partners' | 'rivals';
export type PairOrder = 'winRate' | 'gameCount';

/** The results of `playerId` in the games shared with `otherPlayerId`. */
export interface PairRecord extends ResultCounts {
  playerId: string;
  otherPlayerId: string;
}

function createEmptyPair(playerId: string, otherPlayerId: string): PairRecord {
  return { playerId, otherPlayerId, gameCount: 0, wins: 0, draws: 0, losses: 0 };
}

function getRelatedSide(side: Side, relation: Relation): Side {
  return relation === 'partners' ? side : getOppositeSide(side);
}

/** Returns the same games as seen by `otherPlayerId`. */
function reversePair(pair: PairRecord, relation: Relation): PairRecord {
  const { playerId, otherPlayerId, gameCount, wins, draws, losses } = pair;
  const areRivals = relation === 'rivals';
  return {
    playerId: otherPlayerId,
    otherPlayerId: playerId,
    gameCount,
    wins: areRivals ? losses : wins,
    draws,
    losses: areRivals ? wins : losses,
  };
}

interface PairRow {
  playerId: string;
  index: number;
  /** The pairs with each player of a lower index, by that index. */
  pairs: PairRecord[];
}

/** Counts each pair that shares a game once, in arrays, which are much faster than maps of ids. */
function countPairs(matches: readonly Match[], relation: Relation): PairRecord[] {
  const rows = new Map<string, PairRow>();
  function getRow(playerId: string): PairRow {
    const row = rows.get(playerId) ?? { playerId, index: rows.size, pairs: [] };
    if (row.index === rows.size) rows.set(playerId, row);
    return row;
  }

  for (const match of matches.filter(isPlayed)) {
    const { teamA, teamB } = getCountedIds(match);
    const sideRows = { teamA: teamA.map(getRow), teamB: teamB.map(getRow) };
    for (const side of SIDES) {
      const result = getSideResult(match, side);
      const otherRows = sideRows[getRelatedSide(side, relation)];
      for (const { playerId, index, pairs } of sideRows[side]) {
        for (const other of otherRows) {
          if (other.index >= index) continue;
          addResult((pairs[other.index] ??= createEmptyPair(playerId, other.playerId)), result);
        }
      }
    }
  }
  // `flatMap` skips the empty slots of players who never shared a game.
  return [...rows.values()].flatMap(({ pairs }) => pairs);
}

/** Returns each pair once; a rivalry is oriented so that `playerId` is its leader. */
export function listPairs(matches: readonly Match[], relation: Relation): PairRecord[] {
  return countPairs(matches, relation).map((pair) => {
    const { playerId, otherPlayerId, wins, losses } = pair;
    const hasLeader = relation === 'rivals' && wins !== losses;
    const isOriented = hasLeader ? wins > losses : playerId < otherPlayerId;
    return isOriented ? pair : reversePair(pair, relation);
  });
}

/** Returns the pairs that include `playerId`, with that player's results, and counts no others. */
export function listPlayerPairs(
  matches: readonly Match[],
  relation: Relation,
  playerId: string,
): PairRecord[] {
  const pairs = new Map<string, PairRecord>();
  for (const match of matches.filter(isPlayed)) {
    const countedIds = getCountedIds(match);
    const side = SIDES.find((candidate) => countedIds[candidate].includes(playerId));
    if (!side) continue;
    const result = getSideResult(match, side);
    for (const otherPlayerId of countedIds[getRelatedSide(side, relation)]) {
      const pair = pairs.get(otherPlayerId) ?? createEmptyPair(playerId, otherPlayerId);
      if (pair.gameCount === 0) pairs.set(otherPlayerId, pair);
      addResult(pair, result);
    }
  }
  pairs.delete(playerId);
  return [...pairs.values()];
}

/** Returns the pairs with enough shared games, best first by `order`, then by the other measure. */
export function rankPairs(pairs: readonly PairRecord[], order: PairOrder): PairRecord[] {
  return pairs
    .filter((pair) => pair.gameCount >= MIN_SHARED_GAME_COUNT)
    .sort((first, second) => {
      const rateDifference = getWinRate(second) - getWinRate(first);
      const countDifference = second.gameCount - first.gameCount;
      return order === 'winRate'
        ? rateDifference || countDifference
        : countDifference || rateDifference;
    });
}

/** Returns how many more games the closest of `pairs` needs to be ranked. */
export function countMissingSharedGames(pairs: readonly PairRecord[]): number {
  const maxGameCount = pairs.reduce((maximum, pair) => Math.max(maximum, pair.gameCount), 0);
  return Math.max(0, MIN_SHARED_GAME_COUNT - maxGameCount);
}

/** Returns the played matches in which `playerId` counts, in the order given. */
export function filterPlayerMatches(matches: readonly Match[], playerId: string): PlayedMatch[] {
  return matches.filter(isPlayed).filter((match) => {
    const { teamA, teamB } = getCountedIds(match);
    return teamA.includes(playerId) || teamB.includes(playerId);
  });
}

/** Returns the played matches in which both players count, on the sides that `relation` implies. */
export function filterPairMatches(
  matches: readonly Match[],
  { playerId, otherPlayerId }: Pick<PairRecord, 'playerId' | 'otherPlayerId'>,
  relation: Relation,
): PlayedMatch[] {
  return matches.filter(isPlayed).filter((match) => {
    const countedIds = getCountedIds(match);
    return SIDES.some(
      (side) =>
        countedIds[side].includes(playerId) &&
        countedIds[getRelatedSide(side, relation)].includes(otherPlayerId),
    );
  });
}
