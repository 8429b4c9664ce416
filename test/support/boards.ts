import { buildLineup, buildMatch, buildPlayer, buildSquad } from './factories';

function buildGroup(entries) {
  return entries.map(([name, rating, position = 'outfield']) =>
    buildPlayer({ name, rating, position }),
  );
}

/** Builds a squad whose sides total 31.5 each, with one substitute and two players not picked. */
export function buildLevelTeams(fields = {}) {
  const teamA = buildGroup([
    ['Dev Patel', 6, 'gk'],
    ['Marcus Lee', 9],
    ['Owen Price', 7],
    ['Tariq Aziz', 5.5],
    ['Joe Byrne', 4],
  ]);
  const teamB = buildGroup([
    ['Luka Maric', 6.5, 'gk'],
    ['Sam Okafor', 8.5],
    ['Priya Shah', 7],
    ['Finn Doyle', 5],
    ['Kofi Addo', 4.5],
  ]);
  const bench = buildGroup([['Ravi Nair', 5]]);
  const others = buildGroup([
    ['Hana Sato', 7.5],
    ['Eli Cohen', 3],
  ]);
  return {
    squads: [buildSquad()],
    players: [...teamA, ...teamB, ...bench, ...others],
    matches: [buildMatch({ lineup: buildLineup(teamA, teamB, bench), ...fields })],
  };
}

/** Returns the `records` and `preferences` of a device whose unsaved board holds the first match. */
export function toUnsavedBoard({ matches: [match, ...matches], ...records }) {
  return { records: { ...records, matches }, preferences: { board: { match, requestKey: '' } } };
}
