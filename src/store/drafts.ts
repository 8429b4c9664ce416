import * as z from 'zod';

import { getDeviceTimeZone } from '@/domain/dates';
import { hasEnded } from '@/domain/fixtures';
import { EMPTY_LINEUP } from '@/domain/lineup';
import { matchSchema, type Match, type MatchInput } from '@/domain/records';
import { listPlayerIds } from '@/domain/replies';
import { DEFAULT_STYLE_IDS } from '@/domain/teamStyles';

import type { AppContextValue } from './appContext';
import type { DatabaseState } from './databaseState';
import { deriveRecordId } from './derivedIds';
import { enableLink, requireConnection } from './links';
import type { LocalDatabase } from './localDatabase';
import { preparePickForDraft } from './matches';
import { getPickDetails, replaceSelection } from './pick';
import { definePreference } from './preferences';
import { createDeleteChanges, createSaveChange } from './recordActions';
import { selectResolvedReplies } from './replies';
import { selectSquadMatches } from './selectors';
import { saveDefaultSquad } from './squads';

export type DraftRequest = Pick<MatchInput, 'squadId' | 'kickoff' | 'pitch' | 'size'> &
  Partial<Pick<MatchInput, 'teamAStyleId' | 'teamBStyleId' | 'fixtureId' | 'fixtureDate'>>;

/** The draft that Pick was last pointed at, by squad id. */
const adoptedDraftsPreference = definePreference(
  'adoptedDraftIds',
  z.record(z.string(), z.string()),
  {},
);

/** Returns the squad's earliest draft whose game is not over. */
export function selectOpenDraft(
  state: DatabaseState,
  squadId: string,
  now: number,
): Match | undefined {
  let earliest: Match | undefined;
  for (const match of selectSquadMatches(state, squadId)) {
    if (hasEnded(match, now)) break;
    if (match.status === 'draft') earliest = match;
  }
  return earliest;
}

function isSameGame(match: Match, { kickoff, fixtureId, fixtureDate }: DraftRequest): boolean {
  if (match.status === 'cancelled' || match.status === 'played') return false;
  return fixtureId
    ? match.fixtureId === fixtureId && match.fixtureDate === fixtureDate
    : match.kickoff === kickoff;
}

function buildDraft(database: LocalDatabase, request: DraftRequest): Match {
  const { squadId, kickoff, fixtureId, fixtureDate } = request;
  const prefix = fixtureId ? `${fixtureId}-${fixtureDate}-` : `${squadId}-${kickoff}-`;
  const isTaken = (id: string) => !!database.getEntry('matches', id);
  const { entry } = createSaveChange(database, 'matches', {
    ...DEFAULT_STYLE_IDS,
    fixtureId: null,
    fixtureDate: null,
    ...request,
    id: deriveRecordId(database, 'matches', prefix, isTaken),
    timeZone: getDeviceTimeZone(),
    lineup: EMPTY_LINEUP,
    scoreA: null,
    scoreB: null,
    status: 'draft',
  });
  // The lowest version never replaces teams that another device has saved under the same id.
  return { ...matchSchema.parse(entry?.record), updatedAt: 0 };
}

/** Deletes `draft` unless it has since been replaced by another version or been given a link. */
function rollBackDraft(database: LocalDatabase, draft: Match): Promise<void> {
  return database.commitChanges(() => {
    const { matches, links } = database.getState();
    const isUnused = matches.get(draft.id)?.mutationId === draft.mutationId && !links.has(draft.id);
    return isUnused ? createDeleteChanges(database, 'matches', [draft.id]) : [];
  });
}

/**
 * Returns the match for `request` with its link on, creating a draft if there is none. When the
 * link fails, a draft that this call created is deleted again.
 */
export async function createLinkedDraft(
  app: AppContextValue,
  request: DraftRequest,
): Promise<Match> {
  const { database } = app;
  requireConnection(app);
  await saveDefaultSquad(database);
  const stored = selectSquadMatches(database.getState(), request.squadId).find((match) =>
    isSameGame(match, request),
  );
  const match = stored ?? buildDraft(database, request);
  const entry = { collection: 'matches' as const, record: match, pending: true };
  await database.commitChanges(() =>
    database.getEntry('matches', match.id) ? [] : [{ collection: 'matches', id: match.id, entry }],
  );
  try {
    await enableLink(app, match.id);
  } catch (error) {
    if (!stored) await rollBackDraft(database, match);
    throw error;
  }
  return database.getState().matches.get(match.id) ?? match;
}

async function pointPickAt(database: LocalDatabase, draft: Match, now: number): Promise<void> {
  if (getPickDetails(database, draft.squadId, now)?.id !== draft.id) {
    await preparePickForDraft(database, draft);
  }
  const adoptedIds = adoptedDraftsPreference.selectValue(database.getState());
  await adoptedDraftsPreference.setValue(database, { ...adoptedIds, [draft.squadId]: draft.id });
}

/**
 * Makes Balance complete `draft`, unless Pick is picking for another game. It acts once per draft,
 * so that the organiser can still pick for a different match in the meantime.
 */
export async function adoptDraft(database: LocalDatabase, draft: Match, now: number) {
  if (adoptedDraftsPreference.selectValue(database.getState())[draft.squadId] === draft.id) return;
  const details = getPickDetails(database, draft.squadId, now);
  if (!details || details.id === draft.id || details.kickoff === draft.kickoff) {
    await pointPickAt(database, draft, now);
  }
}

/** Ticks exactly the players who replied In to `draft`, and returns their ids. */
export async function tickConfirmedPlayers(database: LocalDatabase, draft: Match, now: number) {
  const playerIds = listPlayerIds(selectResolvedReplies(database.getState(), draft.id), 'in');
  await pointPickAt(database, draft, now);
  await replaceSelection(database, draft.squadId, playerIds);
  return playerIds;
}
