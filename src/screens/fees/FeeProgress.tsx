import { View } from 'react-native';

import { Column, layoutStyles, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import type { FeeStatement } from '@/domain/fees';
import { formatMoney } from '@/domain/money';
import { createThemedStyles, radii } from '@/theme';

/** The outstanding total, the share and a progress bar, for a fee that has payers. */
export function FeeProgress({ statement }: { statement: FeeStatement }) {
  const styles = useStyles();
  const { outstandingPence, sharePence, paidCount, payers } = statement;
  const isCollected = outstandingPence === 0;
  const collectedPercent = 100 * (1 - outstandingPence / (sharePence * payers.length));
  return (
    <Column gap="md">
      <Row wrap style={layoutStyles.spread}>
        <Column accessible aria-live="polite">
          <Text variant="title" colour={isCollected ? 'successText' : 'text'} testID="outstanding">
            {isCollected ? 'All paid' : formatMoney(outstandingPence)}
          </Text>
          <Text variant="caption" colour="textMuted">
            {isCollected ? 'nothing to collect' : 'still to collect'}
          </Text>
        </Column>
        <Column accessible style={styles.counts}>
          <Text variant="strong" align="right">{`${paidCount} of ${payers.length} paid`}</Text>
          <Text variant="caption" colour="textMuted" align="right">
            {`${formatMoney(sharePence)} each`}
          </Text>
        </Column>
      </Row>
      <View aria-hidden style={styles.track}>
        <View style={[styles.fill, { width: `${collectedPercent}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  counts: { flexGrow: 1 },
  track: { height: 8, borderRadius: radii.pill, backgroundColor: colours.surfaceMuted },
  fill: { height: 8, borderRadius: radii.pill, backgroundColor: colours.success },
}));
