import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { LeaderboardRow } from '@/domain/leaderboards';
import { getShortNames } from '@/domain/names';
import { createThemedStyles, radii, spacing } from '@/theme';

const STEP_HEIGHTS = [70, 48, 34];
/** Row indexes from left to right. */
const DISPLAY_ORDER = [1, 0, 2];

interface PodiumProps {
  rows: readonly LeaderboardRow[];
  formatValue(value: number): string;
  onPress(playerId: string): void;
}

export function Podium({ rows, formatValue, onPress }: PodiumProps) {
  const styles = useStyles();
  const shortNames = getShortNames(rows.map(({ player }) => player));
  return (
    <Card style={styles.card}>
      {DISPLAY_ORDER.map((index) => {
        const row = rows[index];
        if (!row) return <View key={index} style={styles.column} />;
        const { player, rank, value } = row;
        const isFirst = rank === 1;
        return (
          <Touchable
            key={index}
            aria-label={`${rank}. ${player.name}, ${formatValue(value)}`}
            style={styles.column}
            onPress={() => onPress(player.id)}
          >
            <Avatar name={player.name} size={isFirst ? 56 : 46} />
            <Text variant="captionStrong" numberOfLines={1} style={styles.name}>
              {shortNames.get(player.id)}
            </Text>
            <Text variant="heading">{formatValue(value)}</Text>
            <View
              style={[
                styles.step,
                isFirst && styles.firstStep,
                { minHeight: STEP_HEIGHTS[rank - 1] },
              ]}
            >
              <Text variant="number" colour={isFirst ? 'onAccent' : 'primaryText'}>
                {rank}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingBottom: 0,
    paddingHorizontal: spacing.xl,
  },
  column: { flex: 1, alignItems: 'center' },
  name: { marginTop: spacing.xs, maxWidth: '100%' },
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    marginTop: spacing.xs,
    paddingTop: 6,
    borderTopLeftRadius: radii.chip,
    borderTopRightRadius: radii.chip,
    backgroundColor: colours.primaryTint,
  },
  firstStep: { backgroundColor: colours.accent },
}));
