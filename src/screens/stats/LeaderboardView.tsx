import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { buildLeaderboard, type Leaderboard, type LeaderboardMetric } from '@/domain/leaderboards';
import { formatPercent } from '@/domain/playerStats';
import { formatCount } from '@/domain/text';
import { useFocusedDatabase } from '@/hooks/useFocusedDatabase';
import { useScaledWidth } from '@/hooks/useScaledWidth';
import { selectPlayers, selectPlayerStats } from '@/store/selectors';

import { Podium } from './Podium';
import { RankedList } from './RankedList';
import { FormStrip } from './ResultViews';
import { SortChips } from './SortChips';

const PODIUM_SIZE = 3;
const MIN_WIDTH_FOR_FORM = 360;

const METRICS = [
  { value: 'winRate', label: 'Win rate' },
  { value: 'wins', label: 'Wins' },
  { value: 'gameCount', label: 'Games' },
  { value: 'streak', label: 'Streak' },
] as const;

function describeRanking({ minGameCount, unrankedCount }: Leaderboard, metric: LeaderboardMetric) {
  if (metric === 'streak') return 'Wins in a row, up to each player’s latest game.';
  if (metric !== 'winRate') return undefined;
  const rule = `A win rate counts after ${minGameCount} games.`;
  return unrankedCount === 0
    ? rule
    : `${rule} ${formatCount(unrankedCount, 'player needs', 'players need')} more.`;
}

function EmptyLeaderboard({ leaderboard }: { leaderboard: Leaderboard }) {
  const { missingGameCount, minGameCount } = leaderboard;
  return missingGameCount > 0 ? (
    <EmptyState
      isCompact
      icon="hourglass"
      title={`${formatCount(missingGameCount, 'more game')} to go`}
      message={`Players join this table after ${formatCount(minGameCount, 'game')} with a score.`}
    />
  ) : (
    <EmptyState
      isCompact
      icon="flame"
      title="No winning streaks"
      message="Nobody won their latest game."
    />
  );
}

export function LeaderboardView({ squadId }: { squadId: string }) {
  const navigation = useNavigation();
  const isWide = useScaledWidth() >= MIN_WIDTH_FOR_FORM;
  const [metric, setMetric] = useState<LeaderboardMetric>('winRate');
  const players = useFocusedDatabase(selectPlayers);
  const statsByPlayerId = useFocusedDatabase((state) => selectPlayerStats(state, squadId));
  const leaderboard = useMemo(
    () => buildLeaderboard(players, statsByPlayerId, metric),
    [players, statsByPlayerId, metric],
  );
  const { rows } = leaderboard;

  const formatValue = metric === 'winRate' ? formatPercent : String;
  const openPlayer = (playerId: string) => navigation.navigate('PlayerDetail', { playerId });

  return (
    <RankedList
      rows={rows}
      headerRowCount={PODIUM_SIZE}
      rowNoun="players"
      footnote={describeRanking(leaderboard, metric)}
      header={
        <>
          <SortChips options={METRICS} value={metric} onChange={setMetric} />
          {rows.length > 0 ? (
            <Podium
              rows={rows.slice(0, PODIUM_SIZE)}
              formatValue={formatValue}
              onPress={openPlayer}
            />
          ) : (
            <EmptyLeaderboard leaderboard={leaderboard} />
          )}
        </>
      }
      renderRow={({ player, stats, rank, value }) => (
        <ListRow
          title={player.name}
          subtitle={`W${stats.wins} D${stats.draws} L${stats.losses}`}
          leading={
            <Text variant="number" colour="textMuted" style={styles.rank}>
              {rank}
            </Text>
          }
          trailing={
            <>
              {isWide && <FormStrip form={stats.form} />}
              <Text variant="number" align="right" style={styles.value}>
                {formatValue(value)}
              </Text>
            </>
          }
          onPress={() => openPlayer(player.id)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ rank: { minWidth: 18 }, value: { minWidth: 36 } });
