import { DEFAULT_RATING } from '@/domain/limits';
import type { SignupPlan } from '@/domain/signupPreview';

import type { AppContextValue } from './appContext';
import { checkSelectionSize, updatePickState } from './pick';
import { addPlayers, setSquadMembership, type NewPlayer } from './players';

interface SignupRequest {
  squadId: string;
  people: SignupPlan['people'];
  /** The ratings of new players by row key. */
  ratings: Readonly<Record<string, number>>;
  /** Players who are not on the list and stay ticked. */
  keptPlayerIds: readonly string[];
}

/** Adds the new players, puts everyone on the list in the squad, and ticks those who are in. */
export async function applySignupList(
  app: AppContextValue,
  { squadId, people, ratings, keptPlayerIds }: SignupRequest,
): Promise<void> {
  const newPlayers: NewPlayer[] = [];
  const existingIds = new Set<string>();
  const selectedIds = new Set(keptPlayerIds);
  for (const { row, playerId, status } of people) {
    const id = playerId ?? app.services.createId();
    if (status === 'in') selectedIds.add(id);
    if (playerId) existingIds.add(playerId);
    else {
      newPlayers.push({
        id,
        name: row.newName,
        rating: ratings[row.key] ?? DEFAULT_RATING,
        position: row.entry.isGoalkeeper ? 'gk' : 'outfield',
        squadIds: [squadId],
      });
    }
  }
  const playerIds = [...selectedIds];
  checkSelectionSize(playerIds);
  await addPlayers(app, newPlayers);
  await setSquadMembership(app.database, squadId, [...existingIds], true);
  await updatePickState(app.database, squadId, { playerIds });
}
