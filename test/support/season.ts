import { DAY_MS } from '@/domain/dates';

import { buildLineup, buildMatch, buildPlayers, buildSquad, NOW } from './factories';
import { createSeededRandom } from './seededRandom';

const RATINGS = [6, 6.5, 9, 8.5, 7, 7, 5.5, 5, 4, 4.5, 5, 7.5];
const LAST_KICKOFF = NOW - 7 * DAY_MS + 3_600_000;

/** Builds one squad with weekly played matches, the newest a week before `NOW`. */
export function buildSeason({ matchCount = 12, playerCount = 12, size = 5, seed = 1 } = {}) {
  const random = createSeededRandom(seed);
  const ratings = Array.from(
    { length: playerCount },
    (_, index) => RATINGS[index % RATINGS.length],
  );
  const players = buildPlayers(ratings, 2);
  const [firstGoalkeeper, secondGoalkeeper, ...outfieldPlayers] = players;
  const matches = Array.from({ length: matchCount }, (_, index) => {
    const shuffled = outfieldPlayers
      .map((player) => ({ player, order: random() }))
      .sort((first, second) => first.order - second.order)
      .map(({ player }) => player);
    const teamA = [firstGoalkeeper, ...shuffled.splice(0, size - 1)];
    const teamB = [secondGoalkeeper, ...shuffled.splice(0, size - 1)];
    return buildMatch({
      kickoff: LAST_KICKOFF - index * 7 * DAY_MS,
      size,
      lineup: buildLineup(teamA, teamB, shuffled.slice(0, index % 2)),
      scoreA: 2 + Math.floor(random() * 7),
      scoreB: 2 + Math.floor(random() * 7),
    });
  });
  return { squads: [buildSquad()], players, matches };
}
