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

/** Records by player id, then by the other player's id. Each pair occurs in both directions. */
export type PairTable = Map<string, Map<string, PairRecord>>;

function createEmptyPair(playerId: string, otherPlayerId: string): PairRecord {
  return { playerId, otherPlayerId, gameCount: 0, wins: 0, draws: 0, losses: 0 };
}

function getRelatedSide(side: Side, relation: Relation): Side {
  return relation === 'partners' ? side : getOppositeSide(side);
}

/** With `onlyPlayerId`, the table holds that player's row alone. */
export function computePairTable(
  matches: readonly Match[],
  relation: Relation,
  onlyPlayerId?: string,
): PairTable {
  const table: PairTable = new Map();
  for (const match of matches.filter(isPlayed)) {
    const countedIds = getCountedIds(match);
    for (const side of SIDES) {
      const result = getSideResult(match, side);
      for (const playerId of countedIds[side]) {
        if (onlyPlayerId !== undefined && playerId !== onlyPlayerId) continue;
        const pairs = table.get(playerId) ?? new Map<string, PairRecord>();
        if (pairs.size === 0) table.set(playerId, pairs);
        for (const otherPlayerId of countedIds[getRelatedSide(side, relation)]) {
          if (otherPlayerId === playerId) continue;
          const pair = pairs.get(otherPlayerId) ?? createEmptyPair(playerId, otherPlayerId);
          if (pair.gameCount === 0) pairs.set(otherPlayerId, pair);
          addResult(pair, result);
        }
      }
    }
  }
  return table;
}

/** Returns each pair once; a rivalry is oriented so that `playerId` is its leader. */
export function listUniquePairs(table: PairTable, relation: Relation): PairRecord[] {
  return [...table.values()]
    .flatMap((pairs) => [...pairs.values()])
    .filter(({ playerId, otherPlayerId, wins, losses }) =>
      relation === 'rivals' && wins !== losses ? wins > losses : playerId < otherPlayerId,
    );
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
