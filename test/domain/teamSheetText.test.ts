import { buildTeamSheet } from '@/domain/teamSheet';
import { formatTeamSheetText } from '@/domain/teamSheetText';

import { buildLineup, buildMatch, buildPlayers } from '../support/factories';

function formatMatch({ ratings = [1, 2, 3, 4, 5], linkUrl, ...fields } = {}) {
  const [dev, luka, marcus, sam, owen] = buildPlayers(ratings, 1);
  const match = buildMatch({ lineup: buildLineup([sam, dev], [marcus, luka], [owen]), ...fields });
  return formatTeamSheetText(
    buildTeamSheet(match, new Map(), new Map()),
    'Thu 14 Jan, 19:00',
    linkUrl,
  );
}

test('lists both teams and the bench, goalkeeper first and then alphabetically', () => {
  expect(formatMatch().split('\n\n')).toEqual([
    '⚽ Reds v Blues\nThu 14 Jan, 19:00\nRiverside 3G',
    'Reds\n• Dev Patel (GK)\n• Sam Okafor',
    'Blues\n• Luka Maric\n• Marcus Lee',
    'Bench\n• Owen Price',
  ]);
});

test('is identical whatever the ratings', () => {
  expect(formatMatch({ ratings: [9.5, 8, 0, 2.5, 10] })).toBe(formatMatch());
});

test('shows a score of 0–0', () => {
  expect(formatMatch({ scoreA: 0, scoreB: 0 })).toContain('Reds 0–0 Blues');
});

test('says that a cancelled match is called off and omits its score', () => {
  expect(formatMatch({ scoreA: 3, scoreB: 2, status: 'cancelled' })).toContain(
    'Called off: Reds v Blues',
  );
});

test('formats a draft without a pitch as an invitation with its link', () => {
  const fields = {
    status: 'draft',
    pitch: '',
    lineup: buildLineup([], []),
    linkUrl: 'https://x.example/m/1',
  };

  expect(formatMatch(fields)).toBe(
    '⚽ Who’s in?\nThu 14 Jan, 19:00\n\nReply In, Maybe or Out:\nhttps://x.example/m/1',
  );
});
