import { toTimestamp } from '@/domain/dates';
import { EMPTY_LINEUP, toLineupPlayer } from '@/domain/lineup';
import {
  addWeeks,
  copySides,
  inferTeamSize,
  suggestNextKickoff,
  suggestPastKickoff,
  toggleSide,
} from '@/domain/pastMatch';

import { buildLineup, buildMatch, buildPlayers, NOW } from '../support/factories';

const toKickoff = (date) => toTimestamp(date, '20:00');
const buildMatches = (...dates) => dates.map((date) => buildMatch({ kickoff: toKickoff(date) }));

test('addWeeks keeps the local time across a clock change', () => {
  expect(addWeeks(toKickoff('2026-10-29'), -1)).toBe(toKickoff('2026-10-22'));
});

describe('suggestPastKickoff', () => {
  test('returns the latest unrecorded week before now', () => {
    const matches = buildMatches('2027-01-07', '2026-12-31', '2026-12-17');
    expect(suggestPastKickoff(matches[0], matches, NOW)).toBe(toKickoff('2026-12-24'));
  });

  test('steps back from a match that is in the future', () => {
    const matches = buildMatches('2027-01-14');
    expect(suggestPastKickoff(matches[0], matches, NOW)).toBe(toKickoff('2027-01-07'));
  });

  test('returns yesterday evening without a previous match', () => {
    expect(suggestPastKickoff(undefined, [], NOW)).toBe(toTimestamp('2027-01-13', '19:00'));
  });
});

describe('suggestNextKickoff', () => {
  test.each([
    ['an unrecorded past week follows', ['2026-12-03'], '2026-12-10'],
    ['the following week is in the future', ['2027-01-07'], '2026-12-31'],
    ['both adjacent weeks are recorded', ['2026-12-17', '2026-12-24', '2026-12-10'], '2026-12-03'],
  ])('when %s', (_title, dates, expected) => {
    const matches = buildMatches(...dates);
    expect(suggestNextKickoff(matches[0].kickoff, matches, NOW)).toBe(toKickoff(expected));
  });
});

describe('line-ups', () => {
  const [first, second, third] = buildPlayers([5, 6, 7]);

  test('toggleSide moves a player from the other side', () => {
    expect(toggleSide(buildLineup([first], []), first, 'teamB')).toEqual(buildLineup([], [first]));
  });

  test('toggleSide removes a player who is on that side', () => {
    expect(toggleSide(buildLineup([first], []), first, 'teamA')).toEqual(EMPTY_LINEUP);
  });

  test('copySides uses current ratings and omits deleted players and the bench', () => {
    const match = buildMatch({ lineup: buildLineup([first], [second], [third]) });
    const rerated = { ...first, rating: 9 };
    const players = new Map([rerated, third].map((player) => [player.id, player]));
    expect(copySides(match, players)).toEqual({
      ...EMPTY_LINEUP,
      teamA: [toLineupPlayer(rerated)],
    });
  });

  test.each([
    [2, 4],
    [6, 6],
    [13, 11],
  ])('inferTeamSize maps a larger side of %i to %i', (playerCount, expected) => {
    const lineup = buildLineup([first], buildPlayers(Array(playerCount).fill(5)));
    expect(inferTeamSize(lineup)).toBe(expected);
  });
});
