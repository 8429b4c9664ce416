import { UserFacingError } from '@/domain/errors';
import { computeFeeStatement, type FeeInput, type FeeStatement, type Payer } from '@/domain/fees';
import type { Match } from '@/domain/records';

import type { DatabaseState } from './databaseState';
import type { LocalDatabase } from './localDatabase';
import { createSaveChange } from './recordActions';
import { selectSquadMatches } from './selectors';

/** A fee is never deleted on its own, because a tombstone is permanent; no fee is a cost of 0. */
export function createEmptyFee(matchId: string): FeeInput {
  return { id: matchId, totalPence: 0, exemptPlayerIds: [], extraPayers: [], payments: [] };
}

/** Returns the cost of the squad's latest other match that has one, in pence. */
export function selectLastCost(state: DatabaseState, match: Match): number | undefined {
  for (const { id } of selectSquadMatches(state, match.squadId)) {
    const totalPence = state.fees.get(id)?.totalPence;
    if (id !== match.id && totalPence) return totalPence;
  }
  return undefined;
}

interface FeeContext {
  fee: FeeInput;
  match: Match;
  statement: FeeStatement;
}

/** Reads the fee after all earlier writes, so that quick successive taps lose nothing. */
function updateFee(
  database: LocalDatabase,
  matchId: string,
  computeFields: (context: FeeContext) => Partial<FeeInput>,
): Promise<void> {
  return database.commitChanges(() => {
    const { matches, fees, players } = database.getState();
    const match = matches.get(matchId);
    if (!match) throw new UserFacingError('This match has been deleted.');
    const fee = fees.get(matchId) ?? createEmptyFee(matchId);
    const fields = computeFields({
      fee,
      match,
      statement: computeFeeStatement(fee, match, players),
    });
    return [createSaveChange(database, 'fees', { ...fee, ...fields })];
  });
}

export function setFeeTotal(database: LocalDatabase, matchId: string, totalPence: number) {
  return updateFee(database, matchId, () => ({ totalPence }));
}

/** Records a payment of the current share, or removes the payment. */
export function setPaid(database: LocalDatabase, matchId: string, payer: Payer, hasPaid: boolean) {
  return updateFee(database, matchId, ({ fee, statement }) => {
    const others = fee.payments.filter(({ id }) => id !== payer.id);
    const payment = { id: payer.id, name: payer.name, amountPence: statement.sharePence };
    return { payments: hasPaid ? [...others, payment] : others };
  });
}

export function setPayer(database: LocalDatabase, matchId: string, payer: Payer, isPayer: boolean) {
  return updateFee(database, matchId, ({ fee, match: { lineup } }) => {
    const { id, name } = payer;
    const isPlaying = [...lineup.teamA, ...lineup.teamB].some((player) => player.id === id);
    const exemptPlayerIds = fee.exemptPlayerIds.filter((exemptId) => exemptId !== id);
    const extraPayers = fee.extraPayers.filter((extraPayer) => extraPayer.id !== id);
    if (isPlaying && !isPayer) exemptPlayerIds.push(id);
    if (!isPlaying && isPayer) extraPayers.push({ id, name });
    return { exemptPlayerIds, extraPayers };
  });
}

/** Records that each of `playerIds` has paid the shortfall or had the excess back. */
export function settleAdjustments(
  database: LocalDatabase,
  matchId: string,
  playerIds: readonly string[],
) {
  return updateFee(database, matchId, ({ fee, statement }) => ({
    payments: fee.payments.flatMap((payment) => {
      const adjustment = statement.adjustments.find(({ id }) => id === payment.id);
      if (!adjustment || !playerIds.includes(payment.id)) return payment;
      return adjustment.duePence > 0 ? { ...payment, amountPence: adjustment.duePence } : [];
    }),
  }));
}
