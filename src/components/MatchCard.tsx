import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatDate, formatKickoff, formatTime } from '@/domain/dates';
import { applyCurrentNames, SIDES, sortForDisplay, type Side } from '@/domain/lineup';
import {
  formatResult,
  formatSideCounts,
  getMatchState,
  getScore,
  getWinningSide,
  hasTeams,
  MATCH_STATE_LABELS,
} from '@/domain/matchState';
import { getShortNames } from '@/domain/names';
import type { Match } from '@/domain/records';
import type { MatchTeams } from '@/domain/teamStyles';
import { joinDetails } from '@/domain/text';
import { useNow } from '@/hooks/useNow';
import { useTeams } from '@/hooks/useTeams';
import { OutstandingFeeBadge } from '@/screens/fees/OutstandingFeeBadge';
import { useDatabase } from '@/store/appContext';
import { createThemedStyles, MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { Badge } from './Badge';
import { Button } from './Button';
import { Column, layoutStyles, Row } from './layout';
import { Shirt } from './Shirt';
import { Text } from './Text';

const CHARACTER_WIDTH = 7.3;
const SCORE_WIDTH = 80;
const SHIRTS_AND_SPACING_WIDTH = 152;
const TEXT_ALIGNMENTS = { teamA: 'left', teamB: 'right' } as const;

function useSideNames(match: Match): Record<Side, string> {
  const players = useDatabase((state) => state.players);
  const lineup = applyCurrentNames(match.lineup, players);
  const shortNames = getShortNames([...lineup.teamA, ...lineup.teamB]);
  const formatSide = (side: Side) =>
    sortForDisplay(lineup[side])
      .map(({ id }) => shortNames.get(id))
      .join(', ');
  return { teamA: formatSide('teamA'), teamB: formatSide('teamB') };
}

/** Estimates whether both names fit between the shirts and a four-digit score. */
function useFitsBesideScore({ teamA, teamB }: MatchTeams): boolean {
  const { width, fontScale } = useWindowDimensions();
  const nameWidth = Math.max(teamA.name.length, teamB.name.length) * CHARACTER_WIDTH;
  const textWidth = (2 * nameWidth + SCORE_WIDTH) * fontScale;
  return textWidth + SHIRTS_AND_SPACING_WIDTH <= Math.min(width, MAX_CONTENT_WIDTH);
}

/** The score or, without one, the kick-off time or "Called off". */
function Outcome({ match }: { match: Match }) {
  const score = getScore(match);
  if (match.status === 'cancelled') return <Badge label={MATCH_STATE_LABELS.cancelled} />;
  if (!score) return <Text variant="heading">{formatTime(match.kickoff)}</Text>;
  const winningSide = getWinningSide(score);
  return (
    <Text variant="title" colour="textMuted">
      <Text variant="title" colour={winningSide === 'teamB' ? 'textMuted' : 'text'}>
        {score.scoreA}
      </Text>
      {' – '}
      <Text variant="title" colour={winningSide === 'teamA' ? 'textMuted' : 'text'}>
        {score.scoreB}
      </Text>
    </Text>
  );
}

interface MatchCardProps {
  match: Match;
  /** Shown when the list mixes squads. */
  squadName?: string;
  /** True below a heading that names the year, which the card then omits. */
  hasMonthHeading?: boolean;
}

export const MatchCard = memo(function MatchCard({
  match,
  squadName,
  hasMonthHeading,
}: MatchCardProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const now = useNow();
  const teams = useTeams(match);
  const names = useSideNames(match);
  const state = getMatchState(match, now);
  const score = getScore(match);
  const winningSide = getWinningSide(score);
  const fitsBesideScore = useFitsBesideScore(teams);
  const location = joinDetails([squadName, match.pitch]);
  const description = [
    formatKickoff(match.kickoff, now),
    `${teams.teamA.name} v ${teams.teamB.name}`,
    score ? formatResult(score, teams) : MATCH_STATE_LABELS[state],
    location,
  ];

  function renderTeamName(side: Side) {
    const isMuted = state === 'cancelled' || (winningSide !== null && winningSide !== side);
    return (
      <Text
        variant="label"
        colour={isMuted ? 'textMuted' : 'text'}
        align={TEXT_ALIGNMENTS[side]}
        numberOfLines={fitsBesideScore ? 1 : 2}
        maxFontSizeMultiplier={1.7}
        style={layoutStyles.shrink}
      >
        {teams[side].name}
      </Text>
    );
  }

  function renderShirt(side: Side) {
    return (
      <Row aria-hidden fill style={[styles.passive, styles[side]]}>
        <Shirt colour={teams[side].colour} size={30} />
        {fitsBesideScore && renderTeamName(side)}
      </Row>
    );
  }

  return (
    <View style={styles.card}>
      {/* A sibling of the content, because assistive technology cannot reach a nested button. */}
      <Pressable
        role="button"
        aria-label={description.filter(Boolean).join('. ')}
        onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}
        style={({ pressed }) => [
          StyleSheet.absoluteFill,
          styles.surface,
          pressed && styles.pressed,
        ]}
      />
      <Row aria-hidden style={styles.passive}>
        <Text variant="caption" colour="textMuted" numberOfLines={1} style={layoutStyles.fill}>
          <Text variant="captionStrong">
            {formatDate(match.kickoff, hasMonthHeading ? match.kickoff : now)}
          </Text>
          {!!location && ` · ${location}`}
        </Text>
        {state === 'upcoming' && (
          <Badge label={MATCH_STATE_LABELS.upcoming} tone="primary" isCompact />
        )}
        <Text variant="caption" colour="textMuted">
          {formatSideCounts(match)}
        </Text>
      </Row>
      <Row style={styles.scoreRow}>
        {renderShirt('teamA')}
        {state === 'needsScore' ? (
          <Button
            label="Add score"
            aria-label={`Add score for ${formatDate(match.kickoff, now)}`}
            size="small"
            onPress={() =>
              navigation.navigate('MatchDetail', { matchId: match.id, action: 'score' })
            }
          />
        ) : (
          <View aria-hidden style={styles.passive}>
            <Outcome match={match} />
          </View>
        )}
        {renderShirt('teamB')}
      </Row>
      <Column gap="sm" style={[styles.passive, styles.details]}>
        {(hasTeams(match) || !fitsBesideScore) && (
          <Row aria-hidden gap="lg" style={styles.names}>
            {SIDES.map((side) => (
              <Column key={side} fill>
                {!fitsBesideScore && renderTeamName(side)}
                <Text variant="caption" colour="textMuted" align={TEXT_ALIGNMENTS[side]}>
                  {names[side]}
                </Text>
              </Column>
            ))}
          </Row>
        )}
        {state === 'draft' && (
          <Badge label={MATCH_STATE_LABELS.draft} tone="primary" icon="people" />
        )}
        <OutstandingFeeBadge match={match} />
      </Column>
    </View>
  );
});

const useStyles = createThemedStyles(({ colours, shadows }) => ({
  card: { padding: 14, gap: spacing.xs },
  surface: { borderRadius: radii.card, backgroundColor: colours.surface, boxShadow: shadows.card },
  pressed: { backgroundColor: colours.primaryTint },
  passive: { pointerEvents: 'none' },
  scoreRow: { minHeight: MIN_TOUCH_SIZE, pointerEvents: 'box-none' },
  teamA: { gap: 6 },
  teamB: { gap: 6, flexDirection: 'row-reverse' },
  details: { alignItems: 'flex-start' },
  names: { alignSelf: 'stretch', alignItems: 'flex-start' },
}));
