import { useMemo } from 'react';

import { computeFeeStatement, type FeeStatement } from '@/domain/fees';
import type { Match } from '@/domain/records';
import { useDatabase } from '@/store/appContext';

/** Returns null while `match` has neither a cost nor a payment. */
export function useFeeStatement(match: Match): FeeStatement | null {
  const fee = useDatabase((state) => state.fees.get(match.id));
  const players = useDatabase((state) => state.players);
  return useMemo(() => {
    const hasFee = fee && (fee.totalPence > 0 || fee.payments.length > 0);
    return hasFee ? computeFeeStatement(fee, match, players) : null;
  }, [fee, match, players]);
}
