import { formatPitchTime } from '@/domain/pitchTime';

describe('formatPitchTime', () => {
  it.each([
    ['2027-01-14T19:00Z', 'Europe/London', 'Thursday 14 January 2027, 19:00 GMT'],
    ['2027-04-01T18:00Z', 'Europe/London', 'Thursday 1 April 2027, 19:00 BST'],
    ['2026-12-31T23:05Z', 'Europe/Paris', 'Friday 1 January 2027, 00:05 CET'],
  ])('formats %s in %s', (instant, timeZone, expected) => {
    expect(formatPitchTime({ kickoff: Date.parse(instant), timeZone })).toBe(expected);
  });

  it('uses UTC, and says so, for an unknown time zone', () => {
    const kickoff = Date.parse('2027-04-01T18:00Z');

    expect(formatPitchTime({ kickoff, timeZone: 'Mars/Olympus' })).toMatch(/18:00 UTC$/);
  });
});
