import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { PlayerSortKey } from '@/domain/playerSorting';
import { formatPercent, type PlayerStats } from '@/domain/playerStats';
import type { Player } from '@/domain/records';
import { formatCount, joinDetails } from '@/domain/text';
import { SyncBadge } from '@/screens/account/SyncBadge';
import { useDatabase } from '@/store/appContext';
import { selectReadOnlyPlayerIds } from '@/store/players';

import { getPlayerRowProps } from './playerRowProps';

interface PlayerListRowProps {
  player: Player;
  stats: PlayerStats | undefined;
  sortKey: PlayerSortKey;
}

/** Returns the figure that the list is sorted by, and the other figures as text. */
function formatFigures({ player, stats, sortKey }: PlayerListRowProps) {
  const rating = `Rated ${player.rating}`;
  const games = stats ? formatCount(stats.gameCount, 'game') : 'No games yet';
  const winRate = stats && `${formatPercent(stats.winRate)} won`;
  if (sortKey === 'winRate') {
    return { figure: stats ? formatPercent(stats.winRate) : '–', details: [rating, games] };
  }
  if (sortKey === 'gameCount') return { figure: stats?.gameCount ?? 0, details: [rating, winRate] };
  return { figure: player.rating, details: [games, winRate] };
}

export const PlayerListRow = memo(function PlayerListRow(props: PlayerListRowProps) {
  const { player } = props;
  const navigation = useNavigation();
  const isReadOnly = useDatabase((state) => selectReadOnlyPlayerIds(state).has(player.id));
  const hasSquad = useDatabase((state) => player.squadIds.some((id) => state.squads.has(id)));
  const { figure, details } = formatFigures(props);
  const subtitle = joinDetails([...details, !hasSquad && 'No squad', isReadOnly && 'Read-only']);
  return (
    <ListRow
      {...getPlayerRowProps(player)}
      aria-label={undefined}
      subtitle={subtitle}
      trailing={
        <Row>
          <SyncBadge collection="players" id={player.id} />
          {isReadOnly && <Icon name="lock-closed" size={16} colour="textMuted" />}
          <Text variant="heading">{figure}</Text>
        </Row>
      }
      onPress={() => navigation.navigate('PlayerDetail', { playerId: player.id })}
    />
  );
});
