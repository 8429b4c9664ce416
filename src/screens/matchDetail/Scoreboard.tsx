import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { GradientPanel } from '@/components/GradientPanel';
import { Column, layoutStyles, Row } from '@/components/layout';
import { Shirt } from '@/components/Shirt';
import { Text } from '@/components/Text';
import { formatTime } from '@/domain/dates';
import {
  formatResult,
  getMatchState,
  getScore,
  getWinningSide,
  MATCH_STATE_LABELS,
} from '@/domain/matchState';
import type { Match } from '@/domain/records';
import type { TeamAppearance } from '@/domain/teamStyles';
import { useNow } from '@/hooks/useNow';
import { useTeams } from '@/hooks/useTeams';
import { spacing } from '@/theme';

import { useMatchBarHeight } from './MatchBar';

const LONG_NAME_LENGTH = 8;

function TeamBadge({ team, isWinner }: { team: TeamAppearance; isWinner: boolean }) {
  return (
    <Column fill gap="xs" style={layoutStyles.centred}>
      <Shirt colour={team.colour} size={52} isOnFill />
      <Text
        variant="number"
        colour="onFill"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={[styles.teamName, team.name.length > LONG_NAME_LENGTH && styles.longTeamName]}
      >
        {team.name}
      </Text>
      {isWinner && <Badge label="WON" tone="accent" isCompact />}
    </Column>
  );
}

export function Scoreboard({ match, onEditScore }: { match: Match; onEditScore(): void }) {
  const paddingTop = useMatchBarHeight();
  const teams = useTeams(match);
  const state = getMatchState(match, useNow());
  const score = getScore(match);
  const winningSide = getWinningSide(score);
  const isAwaitingKickoff = state === 'upcoming' || state === 'draft';
  const textWithoutScore = isAwaitingKickoff ? formatTime(match.kickoff) : 'v';

  return (
    <GradientPanel gradient="scoreboard" shape="header" style={[styles.panel, { paddingTop }]}>
      <Row gap="xs" style={styles.row}>
        <TeamBadge team={teams.teamA} isWinner={winningSide === 'teamA'} />
        <Column gap="xs" style={layoutStyles.centred}>
          <Text
            role="heading"
            aria-label={score ? formatResult(score, teams) : undefined}
            variant="score"
            colour="onFill"
            maxFontSizeMultiplier={1}
          >
            {score ? `${score.scoreA} – ${score.scoreB}` : textWithoutScore}
          </Text>
          {state === 'draft' || state === 'cancelled' ? (
            <Badge
              label={MATCH_STATE_LABELS[state]}
              tone={state === 'draft' ? 'onFill' : 'caution'}
            />
          ) : (
            <Button
              label={score ? 'Edit score' : 'Add score'}
              icon={score ? 'pencil' : 'add'}
              variant={state === 'needsScore' ? 'accent' : 'onFill'}
              size="small"
              onPress={onEditScore}
            />
          )}
        </Column>
        <TeamBadge team={teams.teamB} isWinner={winningSide === 'teamB'} />
      </Row>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: spacing.sm, paddingBottom: spacing.lg },
  row: { alignItems: 'flex-start', paddingTop: spacing.xs },
  teamName: { maxWidth: '100%' },
  longTeamName: { fontSize: 15, lineHeight: 18 },
});
