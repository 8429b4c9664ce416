import type { RsvpAnswer } from './fields';
import { createNameMatcher, type NameMatch } from './nameMatching';
import type { Player, Rsvp } from './records';

export type ResolvedReply = Rsvp &
  NameMatch<Player> & {
    /** True when another reply resolves to the same player: one person twice, or two people. */
    isRepeated: boolean;
  };

export const ANSWER_LABELS: Record<RsvpAnswer, string> = { in: 'In', maybe: 'Maybe', out: 'Out' };

export function countReplies(replies: readonly Rsvp[]): Record<RsvpAnswer, number> {
  const counts = { in: 0, maybe: 0, out: 0 };
  for (const { answer } of replies) counts[answer] += 1;
  return counts;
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

  function matchReply(reply: Rsvp): NameMatch<Player> {
    const idPrefix = getPlayerIdPrefix(reply);
    const player =
      players.find(({ id }) => id === assignedPlayerIds[reply.id]) ??
      players.find(({ id }) => id.startsWith(idPrefix));
    if (player) return { kind: 'matched', player };
    const squadMatch = matchInSquad(reply.displayName);
    return squadMatch.kind === 'new' ? matchInPool(reply.displayName) : squadMatch;
  }

  const matches = replies.map((reply) => ({ ...reply, ...matchReply(reply) }));
  const matchedPlayers = matches.map((match) => match.kind === 'matched' && match.player);
  return matches.map((match) => ({
    ...match,
    isRepeated:
      match.kind === 'matched' &&
      matchedPlayers.indexOf(match.player) !== matchedPlayers.lastIndexOf(match.player),
  }));
}

/** Returns the ids of the players who gave `answer`. Of several replies, the latest counts. */
export function listPlayerIds(replies: readonly ResolvedReply[], answer: RsvpAnswer): string[] {
  const answers = new Map<string, RsvpAnswer>();
  for (const reply of [...replies].sort((first, second) => first.updatedAt - second.updatedAt)) {
    if (reply.kind === 'matched') answers.set(reply.player.id, reply.answer);
  }
  return [...answers.keys()].filter((playerId) => answers.get(playerId) === answer);
}

/** True when `reply` does not identify one player of its own. */
export function isUnresolved(reply: ResolvedReply): boolean {
  return reply.kind !== 'matched' || reply.isRepeated;
}
