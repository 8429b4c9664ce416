import { rebalanceLineup } from '../balance';
import { listOccupiedSlots, type OccupiedSlot } from '../lineupEdits';
import { createSeededRandom } from '../random';
import type { Lineup } from '../records';
import type { WarningContext, WarningFix } from './types';

export function createLineupFix(
  { match }: WarningContext,
  label: string,
  lineup: Lineup,
): WarningFix {
  return { label, match: { ...match, lineup } };
}

/** Returns a closest split of the same players. The seed is constant, so the result is pure. */
export function getClosestLineup(lineup: Lineup): Lineup {
  return rebalanceLineup(lineup, createSeededRandom(1)) ?? lineup;
}

/** Returns the bench without the players who replied Out. */
export function listSubstitutes(
  { declinedPlayerIds }: WarningContext,
  lineup: Lineup,
): OccupiedSlot[] {
  return listOccupiedSlots(lineup, ['bench']).filter(
    ({ player }) => !declinedPlayerIds.has(player.id),
  );
}
