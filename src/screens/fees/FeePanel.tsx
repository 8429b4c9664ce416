import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card, Divider } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { openSheet } from '@/components/sheetStack';
import { Text } from '@/components/Text';
import type { FeeStatement } from '@/domain/fees';
import { formatMoney } from '@/domain/money';
import type { Match } from '@/domain/records';
import { formatCount } from '@/domain/text';
import { useApp, useDatabase } from '@/store/appContext';
import { selectLastCost, setFeeTotal } from '@/store/fees';
import { spacing } from '@/theme';

import { AdjustmentList } from './AdjustmentList';
import { CostSheet } from './CostSheet';
import { FeeProgress } from './FeeProgress';
import { PayersSheet } from './PayersSheet';
import { PaymentList } from './PaymentList';
import { useFeeStatement } from './useFeeStatement';

function openCostSheet(match: Match) {
  openSheet((close) => <CostSheet match={match} onClose={close} />);
}

function NoCostCard({ match }: { match: Match }) {
  const { database } = useApp();
  const lastCost = useDatabase((state) => selectLastCost(state, match));
  return (
    <Card>
      <EmptyState
        isCompact
        icon="wallet"
        title="Split the pitch cost"
        message="Tick off who’s paid and see who owes. No money moves through the app."
      >
        {lastCost !== undefined && (
          <Button
            label={`${formatMoney(lastCost)}, as last time`}
            onPress={() => setFeeTotal(database, match.id, lastCost)}
          />
        )}
        <Button
          label={lastCost === undefined ? 'Enter the cost' : 'Enter another cost'}
          variant={lastCost === undefined ? 'primary' : 'secondary'}
          onPress={() => openCostSheet(match)}
        />
      </EmptyState>
    </Card>
  );
}

function CostCard({ match, statement }: { match: Match; statement: FeeStatement }) {
  const { totalPence, surplusPence, payers } = statement;
  return (
    <Card>
      {payers.length > 0 ? (
        <FeeProgress statement={statement} />
      ) : (
        <Text colour="textMuted">
          {match.status === 'draft'
            ? 'The shares appear once you’ve picked the teams.'
            : 'Nobody is paying yet. Choose who shares the cost.'}
        </Text>
      )}
      <View style={styles.rows}>
        <Divider />
        <ListRow
          title={`Pitch cost ${formatMoney(totalPence)}`}
          subtitle={
            surplusPence > 0 ? `Rounding up leaves ${formatMoney(surplusPence)} over` : undefined
          }
          icon="wallet"
          onPress={() => openCostSheet(match)}
        />
        <Divider />
        <ListRow
          title={`${formatCount(payers.length, 'person', 'people')} paying`}
          icon="people"
          onPress={() => openSheet((close) => <PayersSheet match={match} onClose={close} />)}
        />
      </View>
    </Card>
  );
}

export function FeePanel({ match }: { match: Match }) {
  const statement = useFeeStatement(match);
  const isCancelled = match.status === 'cancelled';
  return (
    <Column gap="md">
      {isCancelled && (
        <Card>
          <EmptyState
            isCompact
            icon="wallet"
            title="Nothing to collect"
            message="This match was called off."
          />
        </Card>
      )}
      {!isCancelled &&
        (statement?.totalPence ? (
          <CostCard match={match} statement={statement} />
        ) : (
          <NoCostCard match={match} />
        ))}
      {statement && <AdjustmentList matchId={match.id} statement={statement} />}
      {!!statement?.payers.length && <PaymentList match={match} statement={statement} />}
    </Column>
  );
}

const styles = StyleSheet.create({ rows: { marginTop: spacing.xs, marginBottom: -spacing.lg } });
