import { toNameKey, toSearchKey } from './text';

export type NameMatch<Player> =
  | { kind: 'matched'; player: Player }
  | { kind: 'ambiguous'; candidates: Player[] }
  | { kind: 'new' };

/** "+" counts as part of a word, so that "Tom +1" differs from "Tom 1". */
const WORD = /[\p{L}\p{M}\p{N}+]+/gu;
const INITIAL = /^\p{L}$/u;

function splitWords(name: string): string[] {
  return toSearchKey(name).replace(/'/g, '').match(WORD) ?? [toNameKey(name)];
}

/** Returns a key that ignores case, accents, spaces, punctuation and emoji. */
export function toMatchKey(name: string): string {
  return splitWords(name).join('');
}

/** True when `shortWords` is "sam" or "sam o" and `fullWords` is "sam okafor". */
function isAbbreviation(shortWords: string[], fullWords: string[]): boolean {
  if ([...shortWords, ...fullWords].some((word) => word.includes('+'))) return false;
  const [firstName, ...otherWords] = shortWords;
  const fullOtherWords = fullWords.slice(1);
  return (
    firstName === fullWords[0] &&
    shortWords.length <= fullWords.length &&
    otherWords.every((word) =>
      fullOtherWords.some((full) => (INITIAL.test(word) ? full.startsWith(word) : full === word)),
    )
  );
}

/**
 * Returns a function that finds a name among `players`. A full name, a first name, or a first name
 * with an initial matches when it fits exactly one player. A name that is longer than a stored one
 * ("Sam Okafor" for "Sam") is ambiguous even with one candidate.
 */
export function createNameMatcher<Player extends { name: string }>(players: Iterable<Player>) {
  const storedNames = Array.from(players, (player) => {
    const words = splitWords(player.name);
    return { player, words, key: words.join('') };
  });

  function findPlayers(predicate: (stored: { words: string[]; key: string }) => boolean) {
    return storedNames.filter(predicate).map(({ player }) => player);
  }

  return function matchName(name: string): NameMatch<Player> {
    const words = splitWords(name);
    const key = words.join('');
    const exactPlayers = findPlayers((stored) => stored.key === key);
    const isExactFullName = words.length > 1 && exactPlayers.length > 0;
    const abbreviatedPlayers = isExactFullName
      ? []
      : findPlayers((stored) => stored.key !== key && isAbbreviation(words, stored.words));
    const [player, ...otherPlayers] = [...exactPlayers, ...abbreviatedPlayers];
    if (player && otherPlayers.length === 0) return { kind: 'matched', player };

    const candidates = player
      ? [player, ...otherPlayers]
      : findPlayers((stored) => isAbbreviation(stored.words, words));
    return candidates.length > 0 ? { kind: 'ambiguous', candidates } : { kind: 'new' };
  };
}

/** Returns the players whose name contains every word of `query`, ignoring case and accents. */
export function searchPlayers<Player extends { name: string }>(
  players: readonly Player[],
  query: string,
): readonly Player[] {
  if (toSearchKey(query) === '') return players;
  const queryWords = splitWords(query);
  return players.filter(({ name }) => {
    const key = toMatchKey(name);
    return queryWords.every((word) => key.includes(word));
  });
}
