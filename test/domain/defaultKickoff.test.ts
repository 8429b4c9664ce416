import { formatKickoff } from '@/domain/dates';
import { getDefaultKickoff } from '@/domain/defaultKickoff';

const toTime = (text) => new Date(`2027-${text}`).getTime();

it.each([
  ['the next half hour without history', [], '01-14T18:42', 'Thu 14 Jan, 19:00'],
  ['the usual time on the usual weekday', ['01-07T20:15'], '01-14T09:00', 'Thu 14 Jan, 20:15'],
  ['the usual time shortly after it', ['01-07T19:00'], '01-14T19:10', 'Thu 14 Jan, 19:00'],
  [
    'the next half hour long after the usual time',
    ['01-07T10:00'],
    '01-14T19:10',
    'Thu 14 Jan, 19:30',
  ],
  ['the next half hour on another weekday', ['01-07T20:15'], '01-12T09:10', 'Tue 12 Jan, 09:30'],
  ['the usual local time after a clock change', ['03-25T19:00'], '04-01T12:00', 'Thu 1 Apr, 19:00'],
  [
    'a free time when the squad has a match then',
    ['01-14T19:00', '01-07T19:00'],
    '01-14T18:42',
    'Thu 14 Jan, 19:30',
  ],
])('getDefaultKickoff returns %s', (_, kickoffs, nowText, expected) => {
  const now = toTime(nowText);
  const matches = kickoffs.map((text) => ({ kickoff: toTime(text) }));
  expect(formatKickoff(getDefaultKickoff(matches, now), now)).toBe(expected);
});
