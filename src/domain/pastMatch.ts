import dayjs from 'dayjs';
import * as z from 'zod';

import { formatTime, toCalendarDate, toTimestamp } from './dates';
import { DEFAULT_KICKOFF_TIME, MAX_TEAM_SIZE, MIN_TEAM_SIZE } from './limits';
import { mapLineupGroups, toLineupPlayer, type Side } from './lineup';
import { lineupSchema, matchSchema, type Lineup, type LineupPlayer, type Match } from './records';
import { scoreTextsSchema } from './scoreText';

/** How many weeks back to look for one without a match. */
const MAX_SEARCH_WEEK_COUNT = 6;

export const pastMatchFormSchema = matchSchema
  .pick({
    id: true,
    fixtureId: true,
    fixtureDate: true,
    kickoff: true,
    pitch: true,
    teamAStyleId: true,
    teamBStyleId: true,
  })
  .extend({
    score: scoreTextsSchema,
    lineup: lineupSchema.refine(
      ({ teamA, teamB }) => teamA.length > 0 && teamB.length > 0,
      'Put at least one player on each side.',
    ),
  });

export type PastMatchForm = z.input<typeof pastMatchFormSchema>;

/** Steps by calendar date, so that the time of day survives a clock change. */
export function addWeeks(kickoff: number, weekCount: number): number {
  return dayjs(kickoff).add(weekCount, 'week').valueOf();
}

function hasMatchOnDate(matches: readonly Match[], kickoff: number): boolean {
  const start = dayjs(kickoff).startOf('day').valueOf();
  const end = dayjs(kickoff).endOf('day').valueOf();
  return matches.some((match) => match.kickoff >= start && match.kickoff <= end);
}

function findUnrecordedWeek(matches: readonly Match[], latestKickoff: number): number | undefined {
  return Array.from({ length: MAX_SEARCH_WEEK_COUNT }, (_, index) =>
    addWeeks(latestKickoff, -index),
  ).find((kickoff) => !hasMatchOnDate(matches, kickoff));
}

/**
 * Returns the latest past date without a match, on the weekday and at the time of `previous`.
 * Without such a date, returns yesterday.
 */
export function suggestPastKickoff(
  previous: Match | undefined,
  matches: readonly Match[],
  now: number,
): number {
  const yesterday = toTimestamp(
    toCalendarDate(dayjs(now).subtract(1, 'day').valueOf()),
    previous ? formatTime(previous.kickoff) : DEFAULT_KICKOFF_TIME,
  );
  if (!previous) return yesterday;
  const weekCount = Math.floor(dayjs(now).diff(previous.kickoff, 'week', true));
  return findUnrecordedWeek(matches, addWeeks(previous.kickoff, weekCount)) ?? yesterday;
}

/** Steps forwards while the following week is past and unrecorded, and otherwise backwards. */
export function suggestNextKickoff(
  savedKickoff: number,
  matches: readonly Match[],
  now: number,
): number {
  const followingWeek = addWeeks(savedKickoff, 1);
  if (followingWeek <= now && !hasMatchOnDate(matches, followingWeek)) return followingWeek;
  const precedingWeek = addWeeks(savedKickoff, -1);
  return findUnrecordedWeek(matches, precedingWeek) ?? precedingWeek;
}

/** Puts `player` on `side`, or removes a player who is already on it. */
export function toggleSide(lineup: Lineup, player: LineupPlayer, side: Side): Lineup {
  const others = mapLineupGroups(lineup, (group) => group.filter(({ id }) => id !== player.id));
  const wasOnSide = others[side].length < lineup[side].length;
  return wasOnSide ? others : { ...others, [side]: [...others[side], toLineupPlayer(player)] };
}

/** Returns the sides of `match` with today's names and ratings, without deleted players. */
export function copySides({ lineup }: Match, players: ReadonlyMap<string, LineupPlayer>): Lineup {
  return mapLineupGroups({ ...lineup, bench: [] }, (group) =>
    group.flatMap(({ id }) => players.get(id) ?? []).map(toLineupPlayer),
  );
}

export function inferTeamSize({ teamA, teamB }: Lineup): number {
  return Math.min(MAX_TEAM_SIZE, Math.max(MIN_TEAM_SIZE, teamA.length, teamB.length));
}
