import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { describeAdjustment, type FeeStatement } from '@/domain/fees';
import { formatMoney } from '@/domain/money';
import { formatCount } from '@/domain/text';
import { useApp } from '@/store/appContext';
import { settleAdjustments } from '@/store/fees';

function describeChange({ adjustments, sharePence }: FeeStatement): string {
  const changedCount = adjustments.filter(({ duePence }) => duePence > 0).length;
  const droppedCount = adjustments.length - changedCount;
  return [
    changedCount > 0 &&
      `The share changed to ${formatMoney(sharePence)} after ${formatCount(changedCount, 'person', 'people')} had paid.`,
    droppedCount > 0 &&
      `${formatCount(droppedCount, 'person has', 'people have')} paid but no longer ${droppedCount === 1 ? 'needs' : 'need'} to.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Lists the payments that a later change made too small or too large. */
export function AdjustmentList({
  matchId,
  statement,
}: {
  matchId: string;
  statement: FeeStatement;
}) {
  const { database } = useApp();
  const { adjustments } = statement;
  if (adjustments.length === 0) return null;
  const settleAll = () =>
    settleAdjustments(
      database,
      matchId,
      adjustments.map(({ id }) => id),
    );
  return (
    <Section
      title="To square up"
      action={
        adjustments.length > 1 && (
          <Button label="Settle all" variant="plain" size="small" onPress={settleAll} />
        )
      }
    >
      <Notice icon="swap-horizontal" tone="warning" message={describeChange(statement)} />
      <ListCard>
        {adjustments.map((adjustment) => (
          <ListRow
            key={adjustment.id}
            title={adjustment.name}
            subtitle={describeAdjustment(adjustment)}
            trailing={
              <Button
                label="Settle"
                aria-label={`Settle with ${adjustment.name}`}
                variant="secondary"
                size="small"
                onPress={() => settleAdjustments(database, matchId, [adjustment.id])}
              />
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
