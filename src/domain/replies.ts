import type { RsvpAnswer } from './fields';
import { createNameMatcher, type NameMatch } from './nameMatching';
import type { Player, Rsvp } from './records';

export type ResolvedReply = Rsvp &
  NameMatch<Player> & {
    /** True when the name matches a player who has another reply: one person twice, or two people. */
    isRepeated: boolean;
  };

export const ANSWER_LABELS: Record<RsvpAnswer, string> = { in: 'In', maybe: 'Maybe', out: 'Out' };

export function countReplies(replies: readonly Rsvp[]): Record<RsvpAnswer, number> {
  const counts = { in: 0, maybe: 0, out: 0 };
  for (const { answer } of replies) counts[answer] += 1;
  return counts;
}

/** Returns "8 in · 1 out"; the count of In always shows once anyone has replied. */
export function formatReplyCounts({ in: inCount, maybe, out }: Record<RsvpAnswer, number>): string {
  if (inCount + maybe + out === 0) return 'No replies yet';
  return [`${inCount} in`, maybe > 0 && `${maybe} maybe`, out > 0 && `${out} out`]
    .filter(Boolean)
    .join(' · ');
}

/** The id of a player who is added from a reply starts with this, so every device derives it. */
export function getPlayerIdPrefix(reply: Pick<Rsvp, 'id'>): string {
  return `reply-${reply.id}-`;
}

/**
 * Finds the player behind each reply. In order of precedence: the organiser's choice in
 * `assignedPlayerIds` (by reply id), the player added from that reply, a name in the squad, and a
 * name in the rest of the pool.
 */
export function resolveReplies(
  replies: readonly Rsvp[],
  players: readonly Player[],
  squadId: string | undefined,
  assignedPlayerIds: Readonly<Record<string, string>>,
): ResolvedReply[] {
  const matchInPool = createNameMatcher(players);
  const matchInSquad = createNameMatcher(
    players.filter(({ squadIds }) => squadIds.some((id) => id === squadId)),
  );

  const findLinkedPlayer = (reply: Rsvp) =>
    players.find(({ id }) => id === assignedPlayerIds[reply.id]) ??
    players.find(({ id }) => id.startsWith(getPlayerIdPrefix(reply)));

  const claimedPlayers = new Set(replies.map(findLinkedPlayer));
  return replies.map((reply) => {
    const player = findLinkedPlayer(reply);
    if (player) return { ...reply, kind: 'matched', player, isRepeated: false };
    const squadMatch = matchInSquad(reply.displayName);
    const match = squadMatch.kind === 'new' ? matchInPool(reply.displayName) : squadMatch;
    if (match.kind !== 'matched') return { ...reply, ...match, isRepeated: false };
    const isRepeated = claimedPlayers.has(match.player);
    claimedPlayers.add(match.player);
    return { ...reply, ...match, isRepeated };
  });
}

/** Returns the ids of the players who gave `answer`. Of several replies, the latest counts. */
export function listPlayerIds(replies: readonly ResolvedReply[], answer: RsvpAnswer): string[] {
  const answers = new Map<string, RsvpAnswer>();
  for (const reply of [...replies].sort((first, second) => first.updatedAt - second.updatedAt)) {
    if (reply.kind === 'matched') answers.set(reply.player.id, reply.answer);
  }
  return [...answers.keys()].filter((playerId) => answers.get(playerId) === answer);
}

/** Returns the replies about which the organiser must decide before the Ins are all ticked. */
export function listUnresolvedReplies(replies: readonly ResolvedReply[]): ResolvedReply[] {
  return replies.filter(
    ({ answer, kind, isRepeated }) => isRepeated || (answer === 'in' && kind !== 'matched'),
  );
}
