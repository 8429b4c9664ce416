import { toSearchKey } from './text';

interface Named {
  id: string;
  name: string;
}

export function getFirstName(name: string): string {
  return name.split(' ')[0] ?? name;
}

/** Returns the first letters of the first and last words of `name`. */
export function getInitials(name: string): string {
  const letters = name.split(' ').flatMap((word) => word.match(/\p{L}/u) ?? []);
  const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  return initials.join('').toUpperCase() || ([...name][0] ?? '');
}

function abbreviateLastName(name: string): string {
  const [, lastInitial] = getInitials(name);
  return lastInitial ? `${getFirstName(name)} ${lastInitial}` : name;
}

/** Maps each id to the shortest form that is unique in `players`: "Sam", "Sam O" or "Sam Okafor". */
export function getShortNames(players: readonly Named[]): Map<string, string> {
  const shortNames = new Map(players.map(({ id, name }) => [id, name]));
  for (const shortenName of [abbreviateLastName, getFirstName]) {
    const keys = players.map(({ name }) => toSearchKey(shortenName(name)));
    players.forEach(({ id, name }, index) => {
      const key = keys[index] ?? '';
      if (keys.indexOf(key) === keys.lastIndexOf(key)) shortNames.set(id, shortenName(name));
    });
  }
  return shortNames;
}

/** Returns `items` in alphabetical order of name, ignoring case and accents. */
export function sortByName<Item extends { name: string }>(items: Iterable<Item>): Item[] {
  return Array.from(items, (item) => ({ item, key: toSearchKey(item.name) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}
