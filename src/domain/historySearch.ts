import type { HistoryLookups } from './history';
import { LINEUP_GROUPS } from './lineup';
import type { Match } from './records';
import { resolveTeams } from './teamStyles';
import { toSearchKey } from './text';

/** Returns a test for `term` in the pitch, a team name or a player's current name. */
function createTermMatcher(term: string, { players, teamStyles }: HistoryLookups) {
  // The same few names recur in every match, so each is normalised once.
  const resultsByText = new Map<string, boolean>();
  function containsTerm(text: string): boolean {
    let result = resultsByText.get(text);
    if (result === undefined) {
      result = toSearchKey(text).includes(term);
      resultsByText.set(text, result);
    }
    return result;
  }

  return (match: Match) => {
    const { teamA, teamB } = resolveTeams(match, teamStyles);
    return (
      [match.pitch, teamA.name, teamB.name].some(containsTerm) ||
      LINEUP_GROUPS.some((group) =>
        match.lineup[group].some(({ id, name }) => containsTerm(players.get(id)?.name ?? name)),
      )
    );
  };
}

/**
 * Returns the matches that contain `query` as a phrase, so that "Sam Reid" excludes Sam Okafor.
 * When there are none, returns those that contain each of its words, as for "dev, riverside".
 */
export function searchMatches(
  matches: readonly Match[],
  query: string,
  lookups: HistoryLookups,
): readonly Match[] {
  const phrase = toSearchKey(query);
  if (phrase === '') return matches;
  const phraseMatches = matches.filter(createTermMatcher(phrase, lookups));
  if (phraseMatches.length > 0 || !/[ ,]/.test(phrase)) return phraseMatches;
  const wordMatchers = phrase.split(/[ ,]+/).map((word) => createTermMatcher(word, lookups));
  return matches.filter((match) => wordMatchers.every((containsWord) => containsWord(match)));
}
