import dayjs from 'dayjs';

import type { Tier } from './fields';
import { FREE_HISTORY_MONTHS, FREE_PLAYER_LIMIT } from './limits';
import type { Player } from './records';

/** Returns how many more players `tier` allows; Infinity on the paid tier. */
export function getRemainingPlayerCount(tier: Tier, playerCount: number): number {
  return tier === 'paid' ? Infinity : Math.max(0, FREE_PLAYER_LIMIT - playerCount);
}

/** Returns the ids of all but the `FREE_PLAYER_LIMIT` oldest players on the free tier. */
export function getReadOnlyPlayerIds(tier: Tier, players: Iterable<Player>): Set<string> {
  if (tier === 'paid') return new Set();
  const oldestFirst = [...players].sort(
    (first, second) => first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1),
  );
  return new Set(oldestFirst.slice(FREE_PLAYER_LIMIT).map((player) => player.id));
}

/** Returns the earliest kick-off that `tier` displays, in epoch milliseconds. */
export function getHistoryCutoff(tier: Tier, now: number): number {
  if (tier === 'paid') return 0;
  return dayjs(now).subtract(FREE_HISTORY_MONTHS, 'month').startOf('day').valueOf();
}
