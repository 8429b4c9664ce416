import * as z from 'zod';

import { memoizeByIdentity } from '@/domain/memoize';
import type { RecordInput, Squad } from '@/domain/records';

import { useApp, useDatabase } from './appContext';
import type { DatabaseState } from './databaseState';
import type { LocalDatabase } from './localDatabase';
import { definePreference } from './preferences';
import { createSaveChange } from './recordActions';

export type SquadInput = RecordInput<Squad>;

const DEFAULT_SQUAD_NAME = 'My squad';

const activeSquadPreference = definePreference('activeSquadId', z.string().nullable(), null);
const defaultSquadLists = new WeakMap<LocalDatabase, readonly [SquadInput]>();

const sortSquads = memoizeByIdentity((squads: DatabaseState['squads']) =>
  [...squads.values()].sort((first, second) => first.createdAt - second.createdAt),
);

export function createSquadInput(id: string, name: string): SquadInput {
  return { id, name, benchPolicy: 'fewestGames', emailRecipients: [] };
}

/**
 * The default squad stays unsaved until a record refers to it. Otherwise each new device would
 * add an empty squad to the account before its first sync.
 */
function getDefaultSquadList(database: LocalDatabase): readonly [SquadInput] {
  const cached = defaultSquadLists.get(database);
  if (cached && !database.getEntry('squads', cached[0].id)) return cached;
  const list = [createSquadInput(database.services.createId(), DEFAULT_SQUAD_NAME)] as const;
  defaultSquadLists.set(database, list);
  return list;
}

/** Returns the squads, oldest first; with none stored, the unsaved default squad. */
export function getSquads(database: LocalDatabase): readonly SquadInput[] {
  const squads = sortSquads(database.getState().squads);
  return squads.length > 0 ? squads : getDefaultSquadList(database);
}

export function getActiveSquad(database: LocalDatabase): SquadInput {
  const squads = getSquads(database);
  const activeSquadId = activeSquadPreference.selectValue(database.getState());
  return (
    squads.find(({ id }) => id === activeSquadId) ?? squads[0] ?? getDefaultSquadList(database)[0]
  );
}

export function setActiveSquad(database: LocalDatabase, squadId: string): Promise<void> {
  return activeSquadPreference.setValue(database, squadId);
}

/** Stores the default squad if no squad exists. Call it before saving a record with a squad id. */
export function saveDefaultSquad(database: LocalDatabase): Promise<void> {
  return database.commitChanges(() =>
    database.getState().squads.size > 0
      ? []
      : [createSaveChange(database, 'squads', getDefaultSquadList(database)[0])],
  );
}

export function useSquads(): readonly SquadInput[] {
  const { database } = useApp();
  return useDatabase(() => getSquads(database));
}

export function useActiveSquad(): SquadInput {
  const { database } = useApp();
  return useDatabase(() => getActiveSquad(database));
}
