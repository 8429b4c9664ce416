import { DAY_MS, HOUR_MS } from '@/domain/dates';

import { buildLineup, buildMatch, buildPlayers, buildSquad, NOW } from './factories';

export const MATCH_ID = 'match-main';
/** Thursday 7 January 2027, 19:00. */
export const LAST_KICKOFF = NOW + HOUR_MS - 7 * DAY_MS;

/**
 * Builds a squad of eleven with one match a week before `NOW`. Reds are Dev (GK), Marcus, Owen,
 * Tariq and Joe; Blues are Luka (GK), Sam, Priya, Finn and Kofi; Ravi is on the bench.
 */
export function buildMatchRecords(matchFields = {}) {
  const players = buildPlayers([6, 6.5, 9, 8.5, 7, 7, 5.5, 5, 4, 4.5, 5], 2);
  const starters = players.slice(0, 10);
  const lineup = buildLineup(
    starters.filter((_, index) => index % 2 === 0),
    starters.filter((_, index) => index % 2 === 1),
    players.slice(10),
  );
  const match = buildMatch({ id: MATCH_ID, kickoff: LAST_KICKOFF, lineup, ...matchFields });
  return { squads: [buildSquad()], players, matches: [match] };
}
