import { UserFacingError } from '@/domain/errors';

import { discardBoard, selectBoard } from './board';
import type { LocalDatabase } from './localDatabase';
import { createDeleteChanges, saveRecord, updateRecord } from './recordActions';
import { createSquadInput, saveDefaultSquad, type SquadInput } from './squads';

/** Resolves with the id of the new squad. */
export async function addSquad(database: LocalDatabase, name: string): Promise<string> {
  const id = database.services.createId();
  await saveDefaultSquad(database);
  await saveRecord(database, 'squads', createSquadInput(id, name));
  return id;
}

export async function updateSquad(
  database: LocalDatabase,
  squadId: string,
  fields: Partial<Pick<SquadInput, 'name' | 'benchPolicy'>>,
): Promise<void> {
  await saveDefaultSquad(database);
  await updateRecord(database, 'squads', squadId, () => fields);
}

export function listSquadFixtureIds(database: LocalDatabase, squadId: string): string[] {
  return [...database.getState().fixtures.values()]
    .filter((fixture) => fixture.squadId === squadId)
    .map(({ id }) => id);
}

/** Deletes a squad, its fixtures and its board; players and matches stay. Rejects for the last one. */
export async function deleteSquad(database: LocalDatabase, squadId: string): Promise<void> {
  await database.commitChanges(() => {
    if (database.getState().squads.size <= 1) {
      throw new UserFacingError('You need at least one squad. Rename this one instead.');
    }
    return [
      ...createDeleteChanges(database, 'fixtures', listSquadFixtureIds(database, squadId)),
      ...createDeleteChanges(database, 'squads', [squadId]),
    ];
  });
  if (selectBoard(database.getState())?.match.squadId === squadId) await discardBoard(database);
}
