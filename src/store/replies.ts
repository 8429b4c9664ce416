import * as z from 'zod';

import { DEFAULT_RATING } from '@/domain/limits';
import { memoizeByIdentity } from '@/domain/memoize';
import type { Rsvp } from '@/domain/records';
import {
  getPlayerIdPrefix,
  listPlayerIds,
  resolveReplies,
  type ResolvedReply,
} from '@/domain/replies';

import type { AppContextValue } from './appContext';
import type { DatabaseState } from './databaseState';
import { deriveRecordId } from './derivedIds';
import { requireConnection } from './links';
import type { LocalDatabase } from './localDatabase';
import { addPlayers } from './players';
import { definePreference } from './preferences';
import { cacheServerRecord } from './recordActions';
import { groupByKeys, selectPlayers } from './selectors';

const NO_REPLIES: readonly never[] = [];
const NO_PLAYER_IDS: ReadonlySet<string> = new Set();

/** Player ids by reply id. Only the server writes replies, so these choices stay on the device. */
const assignmentsPreference = definePreference(
  'replyPlayerIds',
  z.record(z.string(), z.string()),
  {},
);

const groupRepliesByMatch = memoizeByIdentity((rsvps: DatabaseState['rsvps']) =>
  groupByKeys(
    [...rsvps.values()].sort((first, second) => first.createdAt - second.createdAt),
    (reply) => [reply.matchId],
  ),
);
const getResolvedReplyCache = memoizeByIdentity<DatabaseState, Map<string, ResolvedReply[]>>(
  () => new Map(),
);
const getDeclinedPlayerIds = memoizeByIdentity(
  (replies: readonly ResolvedReply[]) => new Set(listPlayerIds(replies, 'out')),
);

/** The replies to `matchId`, in the order in which they arrived. */
export function selectReplies(state: DatabaseState, matchId: string): readonly Rsvp[] {
  return groupRepliesByMatch(state.rsvps).get(matchId) ?? NO_REPLIES;
}

/** The replies with their players. The reference is stable for one `state`. */
export function selectResolvedReplies(
  state: DatabaseState,
  matchId: string,
): readonly ResolvedReply[] {
  const replies = selectReplies(state, matchId);
  if (replies.length === 0) return NO_REPLIES;
  const cache = getResolvedReplyCache(state);
  const squadId = state.matches.get(matchId)?.squadId;
  const resolved =
    cache.get(matchId) ??
    resolveReplies(
      replies,
      selectPlayers(state),
      squadId,
      assignmentsPreference.selectValue(state),
    );
  cache.set(matchId, resolved);
  return resolved;
}

export function selectDeclinedPlayerIds(
  state: DatabaseState,
  matchId: string,
): ReadonlySet<string> {
  const replies = selectResolvedReplies(state, matchId);
  return replies.length === 0 ? NO_PLAYER_IDS : getDeclinedPlayerIds(replies);
}

/** Records on this device that `replyId` is from `playerId`. */
export function assignReply(database: LocalDatabase, replyId: string, playerId: string) {
  const state = database.getState();
  const current = Object.entries(assignmentsPreference.selectValue(state));
  return assignmentsPreference.setValue(database, {
    ...Object.fromEntries(current.filter(([id]) => state.rsvps.has(id))),
    [replyId]: playerId,
  });
}

/**
 * Adds the sender of `reply` to the pool and to `squadId`. The player id derives from the reply, so
 * a second tap or a second device adds nobody. Rejects with `PlayerLimitError` at the limit.
 */
export async function addReplyToPool(app: AppContextValue, reply: Rsvp, squadId: string) {
  const { database } = app;
  const id = deriveRecordId(database, 'players', getPlayerIdPrefix(reply));
  const name = reply.displayName;
  await addPlayers(app, [
    { id, name, rating: DEFAULT_RATING, position: 'outfield', squadIds: [squadId] },
  ]);
  await assignReply(database, reply.id, id);
  return id;
}

export async function removeReply(app: AppContextValue, rsvpId: string): Promise<void> {
  requireConnection(app);
  await app.services.serverApi.callFunction('removeRsvp', { rsvpId });
  await cacheServerRecord(app.database, 'rsvps', rsvpId, null);
}
