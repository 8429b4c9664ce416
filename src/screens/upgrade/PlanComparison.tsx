import { StyleSheet } from 'react-native';

import { ListCard } from '@/components/Card';
import { layoutStyles, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { FREE_HISTORY_MONTHS, FREE_PLAYER_LIMIT, FREE_STATS_ROW_COUNT } from '@/domain/limits';
import { spacing } from '@/theme';

const FEATURES = [
  { name: 'Players', free: `${FREE_PLAYER_LIMIT}`, paid: 'No limit' },
  { name: 'Match history', free: `${FREE_HISTORY_MONTHS} months`, paid: 'All of it' },
  { name: 'Squad stats', free: `Top ${FREE_STATS_ROW_COUNT}`, paid: 'Full tables' },
  { name: 'Team names and colours', free: 'Presets', paid: 'Your own' },
  { name: 'Matches and match links', free: 'No limit', paid: 'No limit' },
];

export function PlanComparison() {
  return (
    <ListCard>
      <Row aria-hidden style={styles.row}>
        <Text variant="captionStrong" colour="textMuted" style={layoutStyles.fill}>
          What you get
        </Text>
        <Text variant="number" colour="textMuted" style={styles.value}>
          Free
        </Text>
        <Text variant="number" colour="primaryText" style={styles.value}>
          Paid
        </Text>
      </Row>
      {FEATURES.map(({ name, free, paid }) => (
        <Row
          key={name}
          accessible
          role="group"
          aria-label={`${name}. Free: ${free}. Paid: ${paid}.`}
          style={styles.row}
        >
          <Text variant="label" style={layoutStyles.fill}>
            {name}
          </Text>
          <Text
            variant="caption"
            colour="textMuted"
            maxFontSizeMultiplier={1.5}
            style={styles.value}
          >
            {free}
          </Text>
          <Text
            variant="captionStrong"
            colour="primaryText"
            maxFontSizeMultiplier={1.5}
            style={styles.value}
          >
            {paid}
          </Text>
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  value: { width: '27%', textAlign: 'center' },
});
