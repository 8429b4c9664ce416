import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { getShortNames } from '@/domain/names';
import type { PairRecord, Relation } from '@/domain/pairStats';
import { formatPercent, getWinRate, type ResultCounts } from '@/domain/playerStats';
import { formatCount } from '@/domain/text';
import { useScaledWidth } from '@/hooks/useScaledWidth';
import { useDatabase } from '@/store/appContext';
import { spacing } from '@/theme';

/** Below this width, two avatars would make both lines wrap. */
const MIN_TWO_AVATAR_WIDTH = 360;

/** Returns "Priya leads" or "level". */
export function describeLead({ wins, losses }: ResultCounts, name = '', otherName = ''): string {
  return wins === losses ? 'level' : `${wins > losses ? name : otherName} leads`;
}

interface PairRowProps {
  pair: PairRecord;
  relation: Relation;
  /** Limits the head-to-head to this squad, and names both players instead of only the other. */
  squadId?: string;
}

export function PairRow({ pair, relation, squadId }: PairRowProps) {
  const navigation = useNavigation();
  const isWide = useScaledWidth() >= MIN_TWO_AVATAR_WIDTH;
  const { playerId, otherPlayerId, gameCount, wins, losses } = pair;
  const player = useDatabase((state) => state.players.get(playerId));
  const otherPlayer = useDatabase((state) => state.players.get(otherPlayerId));
  if (!player || !otherPlayer) return null;

  const [name, otherName] = getShortNames([player, otherPlayer]).values();
  const isPartnership = relation === 'partners';
  const namesBoth = squadId !== undefined;
  return (
    <ListRow
      title={namesBoth ? `${name} ${isPartnership ? 'and' : 'v'} ${otherName}` : otherPlayer.name}
      subtitle={
        isPartnership
          ? `Won ${wins} of ${gameCount} together`
          : `Met ${formatCount(gameCount, 'time')} · ${describeLead(pair, name, otherName)}`
      }
      leading={
        (isWide || !namesBoth) && (
          <View style={styles.avatars}>
            {namesBoth && (
              <View style={styles.overlapped}>
                <Avatar name={player.name} />
              </View>
            )}
            <Avatar name={otherPlayer.name} />
          </View>
        )
      }
      trailing={
        <Text variant="heading">
          {isPartnership ? formatPercent(getWinRate(pair)) : `${wins}–${losses}`}
        </Text>
      }
      onPress={() =>
        navigation.navigate('HeadToHead', {
          playerId,
          otherPlayerId,
          relation,
          ...(namesBoth && { squadId }),
        })
      }
    />
  );
}

const styles = StyleSheet.create({
  avatars: { flexDirection: 'row' },
  overlapped: { marginRight: -spacing.xs },
});
