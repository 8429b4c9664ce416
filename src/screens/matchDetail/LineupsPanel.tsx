import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '@/components/Button';
import { Card, ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { layoutStyles } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { PitchView } from '@/components/PitchView';
import { Text } from '@/components/Text';
import { applyCurrentNames } from '@/domain/lineup';
import { hasTeams } from '@/domain/matchState';
import type { Match } from '@/domain/records';
import { buildTeamSheet } from '@/domain/teamSheet';
import { resolveTeams } from '@/domain/teamStyles';
import { FeeSummaryCard } from '@/screens/fees/FeeSummaryCard';
import { useDatabase } from '@/store/appContext';
import { spacing } from '@/theme';

import { RatingsCard } from './RatingsCard';
import type { MatchActions } from './useMatchActions';

/** With less room than this, the button moves below the names. */
const MIN_BENCH_NAMES_WIDTH = 80;

interface LineupsPanelProps {
  match: Match;
  actions: MatchActions;
  onOpenFee(): void;
}

export function LineupsPanel({ match, actions, onOpenFee }: LineupsPanelProps) {
  const players = useDatabase((state) => state.players);
  const teamStyles = useDatabase((state) => state.teamStyles);
  const minWidth = MIN_BENCH_NAMES_WIDTH * useWindowDimensions().fontScale;

  if (!hasTeams(match)) {
    return (
      <EmptyState
        isCompact
        icon="people"
        title="No teams picked"
        message="The line-ups will show here, and on the match link, once you’ve picked them."
      />
    );
  }

  const sheet = buildTeamSheet(match, players, teamStyles);
  const benchNames = sheet.bench.map(({ name }) => name).join(', ');
  const nextAction = match.status === 'saved' ? actions.lateChange : actions.pickAgain;
  return (
    <>
      <PitchView sheet={sheet} />
      <Card style={styles.bench}>
        <Text variant="label">Bench</Text>
        <Text colour="textMuted" style={[layoutStyles.fill, styles.benchNames, { minWidth }]}>
          {benchNames || 'Nobody'}
        </Text>
        <Button
          label={actions.editTeams.label}
          variant="plain"
          size="small"
          onPress={actions.editTeams.onPress}
        />
      </Card>
      <FeeSummaryCard match={match} onPress={onOpenFee} />
      <ListCard>
        <ListRow
          title={nextAction.label}
          subtitle={nextAction.description}
          icon={nextAction.icon}
          onPress={nextAction.onPress}
        />
      </ListCard>
      <RatingsCard
        lineup={applyCurrentNames(match.lineup, players)}
        teams={resolveTeams(match, teamStyles)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bench: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    rowGap: 0,
    paddingVertical: spacing.xs,
    paddingRight: spacing.md,
  },
  benchNames: { paddingVertical: spacing.sm },
});
