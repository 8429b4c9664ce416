import { calendarDateSchema } from '@/domain/fields';
import { EMPTY_LINEUP } from '@/domain/lineup';
import { hasTeams } from '@/domain/matchState';
import { suggestPastKickoff, type PastMatchForm } from '@/domain/pastMatch';
import type { Match } from '@/domain/records';
import { DEFAULT_STYLE_IDS } from '@/domain/teamStyles';
import type { RootStackParamList } from '@/navigation/routes';
import type { AppContextValue } from '@/store/appContext';
import type { DatabaseState } from '@/store/databaseState';
import { findOccurrence, toMatchDetails } from '@/store/fixtures';
import { getDraftDetails } from '@/store/matches';
import { selectSquadMatches } from '@/store/selectors';
import { getActiveSquad } from '@/store/squads';

export type PastMatchParams = RootStackParamList['PastMatch'];

export const BLANK_RESULT = { lineup: EMPTY_LINEUP, score: { scoreA: '', scoreB: '' } };

/** Returns the squad's latest line-up before `timestamp`; failing that, its earliest one after. */
export function findNearestLineup(matches: readonly Match[], timestamp: number): Match | undefined {
  const pickedMatches = matches.filter(hasTeams);
  return pickedMatches.find(({ kickoff }) => kickoff < timestamp) ?? pickedMatches.at(-1);
}

/** Returns the draft or fixture occurrence that `params` names. They can come from a URL. */
function findRequestedGame(state: DatabaseState, params: PastMatchParams = {}) {
  const draft = state.matches.get(params.draftId ?? '');
  if (draft?.status === 'draft') return { squadId: draft.squadId, details: getDraftDetails(draft) };
  const date = calendarDateSchema.safeParse(params.fixtureDate).data;
  const occurrence = date && findOccurrence(state, params.fixtureId ?? '', date);
  return occurrence
    ? { squadId: occurrence.fixture.squadId, details: toMatchDetails(occurrence) }
    : null;
}

export function getPastMatchDefaults(
  { services, database }: AppContextValue,
  params: PastMatchParams,
): { squadId: string; values: PastMatchForm } {
  const state = database.getState();
  const now = services.getNow();
  const game = findRequestedGame(state, params);
  const squadId = game?.squadId ?? getActiveSquad(database).id;
  const matches = selectSquadMatches(state, squadId);
  const previous = findNearestLineup(matches, now);
  const { teamAStyleId, teamBStyleId } = previous ?? DEFAULT_STYLE_IDS;
  const values = {
    ...BLANK_RESULT,
    id: services.createId(),
    fixtureId: null,
    fixtureDate: null,
    kickoff: suggestPastKickoff(previous, matches, now),
    pitch: previous?.pitch ?? '',
    teamAStyleId,
    teamBStyleId,
    ...game?.details,
  };
  return { squadId, values };
}
