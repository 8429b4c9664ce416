import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { confirmAction } from '@/components/confirmAction';
import { promptUpgrade } from '@/components/prompts';
import { DEFAULT_RATING } from '@/domain/limits';
import { toMatchKey } from '@/domain/nameMatching';
import { playerSchema, type Player } from '@/domain/records';
import type { AppContextValue } from '@/store/appContext';
import type { DatabaseState } from '@/store/databaseState';
import type { LocalDatabase } from '@/store/localDatabase';
import { addPlayers, selectRemainingPlayerCount, type PlayerFields } from '@/store/players';
import { selectPlayers } from '@/store/selectors';

export type PlayerForm = UseFormReturn<PlayerFields>;

const playerFieldsSchema = playerSchema.pick({
  name: true,
  rating: true,
  position: true,
  squadIds: true,
});

export function createPlayerFields(squadIds: string[], name = ''): PlayerFields {
  return { name, rating: DEFAULT_RATING, position: 'outfield', squadIds };
}

export function usePlayerForm({ name, rating, position, squadIds }: PlayerFields): PlayerForm {
  return useForm({
    resolver: zodResolver(playerFieldsSchema),
    defaultValues: { name, rating, position, squadIds },
    mode: 'onChange',
  });
}

/** Returns a player who has `name`, unless that is the unchanged name of `editedPlayer`. */
export function findDuplicate(
  state: DatabaseState,
  name: string,
  editedPlayer?: Player,
): Player | undefined {
  const key = toMatchKey(name);
  if (editedPlayer && toMatchKey(editedPlayer.name) === key) return undefined;
  return selectPlayers(state).find((player) => toMatchKey(player.name) === key);
}

/** Resolves with true when `name` is unused, or the user accepts a second player with it. */
export async function confirmName(
  database: LocalDatabase,
  name: string,
  editedPlayer?: Player,
): Promise<boolean> {
  const duplicate = findDuplicate(database.getState(), name, editedPlayer);
  if (!duplicate) return true;
  return confirmAction({
    title: 'Same name twice?',
    message: `You already have ${duplicate.name}, rated ${duplicate.rating}. A surname or an initial tells them apart on the team sheet.`,
    confirmLabel: 'Keep both',
    cancelLabel: 'Change name',
  });
}

/** Returns true when the tier allows another player; otherwise shows the upgrade prompt. */
export function checkPlayerLimit(database: LocalDatabase): boolean {
  const isAllowed = selectRemainingPlayerCount(database.getState()) > 0;
  if (!isAllowed) void promptUpgrade('playerLimit');
  return isAllowed;
}

/** Adds a player after the limit and duplicate checks. Resolves with undefined when one stops it. */
export async function submitNewPlayer(
  app: AppContextValue,
  fields: PlayerFields,
): Promise<Player | undefined> {
  const { database } = app;
  if (!checkPlayerLimit(database) || !(await confirmName(database, fields.name))) return undefined;
  const id = app.services.createId();
  await addPlayers(app, [{ ...fields, id }]);
  return database.getState().players.get(id);
}
