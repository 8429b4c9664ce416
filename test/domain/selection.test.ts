import { drawPlayers, formatRequiredCount, listSizeOptions } from '@/domain/selection';

import { createSeededRandom } from '../support/seededRandom';

const squadPlayers = Array.from({ length: 16 }, (_, index) => index);

function countDraws(selectedPlayers) {
  const random = createSeededRandom(1);
  const counts = squadPlayers.map(() => 0);
  for (let index = 0; index < 2000; index++) {
    for (const player of drawPlayers({ squadPlayers, selectedPlayers, size: 4, random })) {
      counts[player] += 1;
    }
  }
  return counts;
}

describe('drawPlayers', () => {
  test('draws uniformly from the squad when at most 2 x size are selected', () => {
    for (const count of countDraws(squadPlayers.slice(0, 8))) {
      expect(Math.abs(count - 1000)).toBeLessThan(100);
    }
  });

  test('draws only selected players when more than 2 x size are selected', () => {
    expect(countDraws(squadPlayers.slice(0, 9)).slice(9)).toEqual(Array(7).fill(0));
  });

  test('returns the whole squad when it is smaller than 2 x size', () => {
    const random = createSeededRandom(1);
    const players = drawPlayers({ squadPlayers, selectedPlayers: [], size: 11, random });
    expect(new Set(players)).toEqual(new Set(squadPlayers));
  });
});

describe('listSizeOptions', () => {
  test('offers the largest valid size and uneven sides for an odd count', () => {
    expect(listSizeOptions(9)).toEqual([
      { size: 4, sideCounts: [4, 4], benchCount: 1 },
      { size: 5, sideCounts: [5, 4], benchCount: 0 },
    ]);
  });

  test('offers one option for an even count', () => {
    expect(listSizeOptions(12)).toEqual([{ size: 6, sideCounts: [6, 6], benchCount: 0 }]);
  });

  test('offers only everyone playing below the minimum size', () => {
    expect(listSizeOptions(5)).toEqual([{ size: 4, sideCounts: [3, 2], benchCount: 0 }]);
  });
});

test.each([
  [0, '10 needed'],
  [7, '10 needed, 3 short'],
  [10, '10 needed'],
  [11, '10 needed, 1 on the bench'],
])('formatRequiredCount formats %i selected at size 5 as %j', (selectedCount, expected) => {
  expect(formatRequiredCount(selectedCount, 5)).toBe(expected);
});
