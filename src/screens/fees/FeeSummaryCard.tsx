import { Card, ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { FeeStatement } from '@/domain/fees';
import { formatMoney } from '@/domain/money';
import type { Match } from '@/domain/records';

import { FeeProgress } from './FeeProgress';
import { useFeeStatement } from './useFeeStatement';

function describeFeeWithoutPayers(statement: FeeStatement | null): string {
  if (!statement) return 'Split the cost and tick off who’s paid';
  return statement.refundPence > 0
    ? `${formatMoney(statement.refundPence)} to give back`
    : `${formatMoney(statement.totalPence)}, with nobody to split it between yet`;
}

export function FeeSummaryCard({ match, onPress }: { match: Match; onPress(): void }) {
  const statement = useFeeStatement(match);
  if (match.status === 'cancelled' && !statement?.refundPence) return null;
  if (!statement || statement.payers.length === 0) {
    const subtitle = describeFeeWithoutPayers(statement);
    return (
      <ListCard>
        <ListRow icon="wallet" title="Pitch fee" subtitle={subtitle} onPress={onPress} />
      </ListCard>
    );
  }
  return (
    <Touchable onPress={onPress} accessibilityHint="Opens the fee">
      <Card>
        <FeeProgress statement={statement} />
        {statement.refundPence > 0 && (
          <Text variant="captionStrong" colour="warning">
            {`${formatMoney(statement.refundPence)} to give back`}
          </Text>
        )}
      </Card>
    </Touchable>
  );
}
