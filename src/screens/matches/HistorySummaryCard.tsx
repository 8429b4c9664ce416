import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column } from '@/components/layout';
import { ProportionBar } from '@/components/ProportionBar';
import { Text } from '@/components/Text';
import { toCalendarDate } from '@/domain/dates';
import type { HistorySummary } from '@/domain/history';
import { formatHistoryCsv } from '@/domain/historyCsv';
import type { Match } from '@/domain/records';
import { useShare } from '@/screens/sharing/useShare';
import { useApp } from '@/store/appContext';
import { spacing, useTheme } from '@/theme';
import { ensureGraphicContrast } from '@/theme/contrast';

function formatTally({ teamWins, drawCount }: HistorySummary): string {
  const parts = teamWins.map(({ team, winCount }) => `${team.name} won\u00A0${winCount}`);
  if (drawCount > 0) parts.push(`${drawCount}\u00A0drawn`);
  return parts.join(' · ') || 'No results yet';
}

interface HistorySummaryCardProps {
  matches: readonly Match[];
  summary: HistorySummary;
}

/** The wins of each team in the listed matches, and their export. */
export function HistorySummaryCard({ matches, summary }: HistorySummaryCardProps) {
  const { services, database } = useApp();
  const { colours } = useTheme();
  const { shareTextFile } = useShare();
  const segments = summary.teamWins.map(({ team, winCount }) => ({
    weight: winCount,
    colour: ensureGraphicContrast(team.colour, colours.surface),
  }));

  function exportCsv() {
    const now = services.getNow();
    return shareTextFile({
      fileName: `evensides-matches-${toCalendarDate(now)}.csv`,
      mimeType: 'text/csv',
      content: formatHistoryCsv(matches, database.getState(), now),
    });
  }

  return (
    <Card style={styles.card}>
      <Column fill gap="sm" style={styles.tally}>
        <Text variant="captionStrong">{formatTally(summary)}</Text>
        {summary.playedCount > 0 && (
          <ProportionBar
            segments={[...segments, { weight: summary.drawCount, colour: colours.borderStrong }]}
          />
        )}
      </Column>
      <Button
        label="CSV"
        aria-label="Export as CSV"
        icon="download-outline"
        variant="plain"
        size="small"
        onPress={exportCsv}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingLeft: 14,
    paddingRight: spacing.md,
  },
  tally: { paddingVertical: spacing.sm },
});
