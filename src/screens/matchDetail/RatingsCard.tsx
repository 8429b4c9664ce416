import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge, GoalkeeperBadge } from '@/components/Badge';
import { Card, Divider } from '@/components/Card';
import { Column, layoutStyles, Row } from '@/components/layout';
import { Shirt } from '@/components/Shirt';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatGapLabel } from '@/domain/balance';
import { getRatingGap, isGoalkeeper, SIDES, sortForDisplay, sumRatings } from '@/domain/lineup';
import type { Lineup, LineupPlayer } from '@/domain/records';
import type { MatchTeams } from '@/domain/teamStyles';
import { useDatabase } from '@/store/appContext';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

/** With large text two columns of this width do not fit, and the sides are stacked. */
const MIN_COLUMN_WIDTH = 110;

/** Opens the player's page, unless the player was deleted. */
function PlayerRating({ player }: { player: LineupPlayer }) {
  const navigation = useNavigation();
  const isInPool = useDatabase((state) => state.players.has(player.id));
  const content = (
    <>
      <Row fill gap="xs">
        <Text variant="caption" align="left" numberOfLines={2} style={layoutStyles.shrink}>
          {player.name}
        </Text>
        {isGoalkeeper(player) && <GoalkeeperBadge />}
      </Row>
      <Text variant="number" colour="textMuted">
        {player.rating}
      </Text>
    </>
  );
  return isInPool ? (
    <Touchable
      feedback="fade"
      aria-label={`${player.name}, rated ${player.rating}`}
      onPress={() => navigation.navigate('PlayerDetail', { playerId: player.id })}
      style={styles.player}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.player}>{content}</View>
  );
}

/** The totals and ratings that the match stored, whatever the players are rated now. */
export function RatingsCard({ lineup, teams }: { lineup: Lineup; teams: MatchTeams }) {
  const isLevel = getRatingGap(lineup) === 0;
  const minWidth = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;
  return (
    <Card style={styles.card}>
      <Row wrap style={layoutStyles.spread}>
        <Text role="heading" variant="strong">
          Ratings that day
        </Text>
        <Badge label={formatGapLabel(lineup, teams)} tone={isLevel ? 'accent' : 'neutral'} />
      </Row>
      <Row wrap gap="lg" style={styles.columns}>
        {SIDES.map((side) => (
          <Column key={side} fill style={{ minWidth }}>
            <Row
              accessible
              role="heading"
              aria-label={`${teams[side].name} total ${sumRatings(lineup[side])}`}
              gap="xs"
              style={styles.team}
            >
              <Shirt colour={teams[side].colour} size={24} />
              <Text variant="label" numberOfLines={1} style={layoutStyles.fill}>
                {teams[side].name}
              </Text>
              <Text variant="heading">{sumRatings(lineup[side])}</Text>
            </Row>
            <Divider />
            {sortForDisplay(lineup[side]).map((player, index) => (
              <PlayerRating key={index} player={player} />
            ))}
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  columns: { alignItems: 'flex-start' },
  team: { paddingBottom: spacing.sm },
  player: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
  },
});
