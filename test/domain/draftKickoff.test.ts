import { toTimestamp } from '@/domain/dates';
import { suggestDraftKickoff } from '@/domain/draftKickoff';

test.each([
  ['the next weekly repeat after a break', '2026-12-17', '2027-01-11', '2027-01-14'],
  ['the week after a match that is still to come', '2027-01-14', '2027-01-11', '2027-01-21'],
  ['the same local time across a clock change', '2027-03-25', '2027-03-29', '2027-04-01'],
  ['tomorrow evening without a match', undefined, '2027-01-11', '2027-01-12'],
])('suggests %s', (_, lastDate, today, expectedDate) => {
  const lastKickoff = lastDate && toTimestamp(lastDate, '19:00');

  expect(suggestDraftKickoff(lastKickoff, toTimestamp(today, '09:00'))).toBe(
    toTimestamp(expectedDate, '19:00'),
  );
});
