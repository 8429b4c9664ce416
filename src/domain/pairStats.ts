import { getOppositeSide, SIDES } from './lineup';
import {
  addResult,
  findCountedSide,
  getCountedPlayers,
  getSideResult,
  isPlayed,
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

export function computePairTable(matches: readonly Match[], relation: Relation): PairTable {
  const table: PairTable = new Map();
  for (const match of matches.filter(isPlayed)) {
    const sides = {
      teamA: getCountedPlayers(match, 'teamA'),
      teamB: getCountedPlayers(match, 'teamB'),
    };
    for (const side of SIDES) {
      const result = getSideResult(match, side);
      const otherPlayers = sides[relation === 'partners' ? side : getOppositeSide(side)];
      for (const player of sides[side]) {
        const pairs = table.get(player.id) ?? new Map<string, PairRecord>();
        table.set(player.id, pairs);
        for (const otherPlayer of otherPlayers) {
          if (otherPlayer === player) continue;
          const pair = pairs.get(otherPlayer.id) ?? createEmptyPair(player.id, otherPlayer.id);
          pairs.set(otherPlayer.id, pair);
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

export function getWinRate({ wins, gameCount }: ResultCounts): number {
  return gameCount === 0 ? 0 : wins / gameCount;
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
  return matches.filter(isPlayed).filter((match) => findCountedSide(match, playerId) !== null);
}

/** Returns the played matches in which both players count, on the sides that `relation` implies. */
export function filterPairMatches(
  matches: readonly Match[],
  { playerId, otherPlayerId }: Pick<PairRecord, 'playerId' | 'otherPlayerId'>,
  relation: Relation,
): PlayedMatch[] {
  return filterPlayerMatches(filterPlayerMatches(matches, playerId), otherPlayerId).filter(
    (match) => {
      const isSameSide = findCountedSide(match, playerId) === findCountedSide(match, otherPlayerId);
      return isSameSide === (relation === 'partners');
    },
  );
}
