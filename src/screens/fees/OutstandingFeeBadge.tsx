import { Badge } from '@/components/Badge';
import { formatMoney } from '@/domain/money';
import type { Match } from '@/domain/records';

import { useFeeStatement } from './useFeeStatement';

/** Renders nothing when no money has to change hands. */
export function OutstandingFeeBadge({ match }: { match: Match }) {
  const { outstandingPence, refundPence } = useFeeStatement(match) ?? {};
  if (outstandingPence) {
    return <Badge tone="warning" label={`${formatMoney(outstandingPence)} to collect`} />;
  }
  return refundPence ? <Badge label={`${formatMoney(refundPence)} to give back`} /> : null;
}
