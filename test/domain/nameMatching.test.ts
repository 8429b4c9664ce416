import { createNameMatcher, searchPlayers } from '@/domain/nameMatching';

const toPlayers = (names) => names.map((name) => ({ name }));

describe('createNameMatcher', () => {
  test.each([
    ['sam ', ['Sam', 'Samir'], 'Sam'],
    ['ZOE baker', ['Zoë Baker', 'Zoë Price'], 'Zoë Baker'],
    ['Lukasz', ['Łukasz Nowak', 'Luka Maric'], 'Łukasz Nowak'],
    ['Theo.b', ['Theo Brandt', 'Theo Cole'], 'Theo Brandt'],
    ['Mary Jane ONeill ⚽', ['Mary-Jane O’Neill'], 'Mary-Jane O’Neill'],
    ['Tom', ['Tom', 'Tom +1'], 'Tom'],
    ['Sam Okafor', ['Sam', 'Sam Okafor'], 'Sam Okafor'],
    ['⚽', ['⚽', '🧤'], '⚽'],
  ])('matches %j among %j to %j', (name, names, expectedName) => {
    expect(createNameMatcher(toPlayers(names))(name)).toEqual({
      kind: 'matched',
      player: { name: expectedName },
    });
  });

  test.each([
    ['Sam', ['Sam Okafor', 'Sam Price']],
    ['Sam', ['Sam', 'Sam Price']],
    ['Sam Price', ['Sam Price', 'sam price']],
    ['Sam O', ['Sam Okafor', 'Sam Owen']],
    ['Sam Okafor', ['Sam']],
  ])('returns %j as ambiguous between %j', (name, names) => {
    const candidates = toPlayers(names);
    expect(createNameMatcher(candidates)(name)).toEqual({ kind: 'ambiguous', candidates });
  });

  test.each([
    ['Sam', ['Samir Khan']],
    ['Sam Lee', ['Sam Leeson']],
    ['Sam P', ['Sam Okafor']],
    ['Tom +1', ['Tom']],
    ['Player 1', ['Player 12']],
  ])('returns %j as new among %j', (name, names) => {
    expect(createNameMatcher(toPlayers(names))(name)).toEqual({ kind: 'new' });
  });
});

describe('searchPlayers', () => {
  const names = ['Zoë Baker', 'Łukasz Nowak', 'Mary-Jane O’Neill'];

  test.each([
    ['ZOE', ['Zoë Baker']],
    ['nowak luk', ['Łukasz Nowak']],
    ["o'neill", ['Mary-Jane O’Neill']],
    ['  ', names],
    ['.*', []],
  ])('finds %j in %j', (query, expectedNames) => {
    expect(searchPlayers(toPlayers(names), query)).toEqual(toPlayers(expectedNames));
  });
});
