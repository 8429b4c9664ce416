import { parseRecord, type CollectionName } from '@/domain/collections';
import { DAY_MS } from '@/domain/dates';
import { FREE_PLAYER_LIMIT } from '@/domain/limits';

import { buildSeedRecords } from '../../dev/seed/records';
import { NOW } from '../support/factories';

test.each(['free', 'paid'] as const)('every record of the %s seed passes its schema', (tier) => {
  for (const [collection, records] of Object.entries(buildSeedRecords(tier, NOW))) {
    for (const record of records) {
      expect(parseRecord(collection as CollectionName, record)).toEqual(record);
    }
  }
});

test('only the paid seed exceeds the free player limit', () => {
  expect(buildSeedRecords('free', NOW).players.length).toBeLessThan(FREE_PLAYER_LIMIT);
  expect(buildSeedRecords('paid', NOW).players.length).toBeGreaterThan(FREE_PLAYER_LIMIT);
});

test.each([0, 1, 6])('the newest match is in the past week, %i days after match day', (days) => {
  const now = NOW + days * DAY_MS;
  const kickoffs = buildSeedRecords('free', now).matches.map((match) => match.kickoff);

  expect(now - Math.max(...kickoffs)).toBeGreaterThan(0);
  expect(now - Math.max(...kickoffs)).toBeLessThan(7 * DAY_MS);
});
