import { assignTeamStyle, DEFAULT_STYLE_IDS, resolveTeams } from '@/domain/teamStyles';
import { getHistoryCutoff, getReadOnlyPlayerIds, getRemainingPlayerCount } from '@/domain/tiers';

import { buildPlayers, NOW } from '../support/factories';

test.each([
  ['free', 24, 1],
  ['free', 30, 0],
  ['paid', 500, Infinity],
])('the %s tier with %i players allows %d more', (tier, playerCount, expected) => {
  expect(getRemainingPlayerCount(tier, playerCount)).toBe(expected);
});

test('all but the 25 oldest players are read-only on the free tier', () => {
  const players = buildPlayers(Array(27).fill(5));
  expect([...getReadOnlyPlayerIds('free', [...players].reverse())]).toEqual([
    players[25].id,
    players[26].id,
  ]);
});

test('the free history starts at local midnight three calendar months ago', () => {
  expect(new Date(getHistoryCutoff('free', NOW)).toISOString()).toBe('2026-10-13T23:00:00.000Z');
});

test('assigning the style of the other side exchanges the styles', () => {
  expect(assignTeamStyle(DEFAULT_STYLE_IDS, 'teamA', 'blues')).toEqual({
    teamAStyleId: 'blues',
    teamBStyleId: 'reds',
  });
});

test('an unknown style id resolves to a preset that differs from the other side', () => {
  const { teamA } = resolveTeams({ teamAStyleId: 'unknown', teamBStyleId: 'reds' }, new Map());
  expect(teamA.name).toBe('Blues');
});
