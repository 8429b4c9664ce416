import { applyCurrentNames } from '@/domain/lineup';
import type { MatchInput } from '@/domain/records';
import { findNewSaveWarnings, type SaveWarning } from '@/domain/saveWarnings';
import { resolveTeams } from '@/domain/teamStyles';

import type { DatabaseState } from './databaseState';
import { selectDeclinedPlayerIds } from './replies';
import { selectSquadMatches } from './selectors';

export function resolvePlayerNames(
  state: Pick<DatabaseState, 'players'>,
  match: MatchInput,
): MatchInput {
  return { ...match, lineup: applyCurrentNames(match.lineup, state.players) };
}

/** Returns the warnings that saving `match` would introduce, compared with its stored version. */
export function findWarningsForSave(
  state: DatabaseState,
  match: MatchInput,
  now: number,
): SaveWarning[] {
  const storedMatch = state.matches.get(match.id);
  return findNewSaveWarnings(
    {
      match: resolvePlayerNames(state, match),
      otherMatches: selectSquadMatches(state, match.squadId),
      now,
      teams: resolveTeams(match, state.teamStyles),
      declinedPlayerIds: selectDeclinedPlayerIds(state, match.id),
    },
    storedMatch && resolvePlayerNames(state, storedMatch),
  );
}
