import { sortPlayers } from '@/domain/playerSorting';

const players = [
  { id: 'Ana', rating: 0 },
  { id: 'Ben', rating: 7 },
  { id: 'Cal', rating: 9 },
  { id: 'Dev', rating: 7 },
];
const statsByPlayerId = new Map([
  ['Ben', { winRate: 0, gameCount: 6 }],
  ['Cal', { winRate: 0.5, gameCount: 2 }],
  ['Dev', { winRate: 0.5, gameCount: 4 }],
]);

test.each([
  ['name', 'Ana Ben Cal Dev'],
  ['rating', 'Cal Ben Dev Ana'],
  ['winRate', 'Dev Cal Ben Ana'],
  ['gameCount', 'Ben Dev Cal Ana'],
])('sortPlayers orders by %s as %s', (sortKey, expected) => {
  const sortedIds = sortPlayers(players, sortKey, statsByPlayerId).map(({ id }) => id);
  expect(sortedIds.join(' ')).toBe(expected);
});
