import { StyleSheet } from 'react-native';

import { GradientPanel } from '@/components/GradientPanel';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import type { RecordMaps } from '@/store/databaseState';
import { spacing } from '@/theme';

const FIGURES = [
  ['players', 'Player', 'Players'],
  ['matches', 'Match', 'Matches'],
  ['fixtures', 'Fixture', 'Fixtures'],
] as const;

/** How many players, matches and fixtures `records` holds, under `title`. */
export function RecordCounts({ title, records }: { title: string; records: RecordMaps }) {
  return (
    <GradientPanel gradient="scoreboard" style={styles.panel}>
      <Text variant="label" colour="onFill" align="center">
        {title}
      </Text>
      <Row>
        {FIGURES.map(([collection, singular, plural]) => (
          <Column key={collection} fill accessible>
            <Text variant="numberLarge" colour="onFill" align="center">
              {records[collection].size}
            </Text>
            <Text variant="caption" colour="onFillMuted" align="center" maxFontSizeMultiplier={1.5}>
              {records[collection].size === 1 ? singular : plural}
            </Text>
          </Column>
        ))}
      </Row>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({ panel: { gap: spacing.sm, padding: spacing.lg } });
