import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ListCardItem } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/layout';
import { scrollProps } from '@/components/ScrollArea';
import { SearchField } from '@/components/SearchField';
import { SegmentedControl, type Option } from '@/components/SegmentedControl';
import { searchPlayers } from '@/domain/nameMatching';
import { sortPlayers, type PlayerSortKey } from '@/domain/playerSorting';
import { useFocusedDatabase } from '@/hooks/useFocusedDatabase';
import { useDatabase } from '@/store/appContext';
import { selectPlayers, selectPlayerStats } from '@/store/selectors';
import { spacing } from '@/theme';

import { PlayerLimitNotice } from './PlayerLimitNotice';
import { PlayerListRow } from './PlayerListRow';

const SORT_OPTIONS: Option<PlayerSortKey>[] = [
  { value: 'name', label: 'Name' },
  { value: 'rating', label: 'Rating' },
  { value: 'winRate', label: 'Win rate' },
  { value: 'gameCount', label: 'Games' },
];

/** Every player of every squad, and those in none, with search and sorting. */
export function PlayerList() {
  const [query, setQuery] = useState('');
  const [sortKey, setSortKey] = useState<PlayerSortKey>('name');
  const statsByPlayerId = useFocusedDatabase(selectPlayerStats);
  const foundPlayers = searchPlayers(useDatabase(selectPlayers), query);
  const players = sortPlayers(foundPlayers, sortKey, statsByPlayerId);
  return (
    <>
      <Column gap="sm" style={styles.controls}>
        <SearchField label="Search players" onSearch={setQuery} />
        <SegmentedControl
          role="radio"
          label="Sort by"
          options={SORT_OPTIONS}
          value={sortKey}
          onChange={setSortKey}
        />
      </Column>
      <FlashList
        // Another order starts at the top, with rows in reading order for screen readers.
        key={`${sortKey}:${query}`}
        {...scrollProps}
        data={players}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={query === '' ? <PlayerLimitNotice /> : null}
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon="search"
            title="Nobody by that name"
            message="Check the spelling, or add them as a new player."
          />
        }
        renderItem={({ item: player, index }) => (
          <ListCardItem index={index} count={players.length}>
            <PlayerListRow
              player={player}
              stats={statsByPlayerId.get(player.id)}
              sortKey={sortKey}
            />
          </ListCardItem>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  controls: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
