import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import { Divider } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { scrollProps } from '@/components/ScrollArea';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { searchPlayers } from '@/domain/nameMatching';
import type { Player } from '@/domain/records';
import { AddPlayerRow } from '@/screens/players/AddPlayerRow';
import { openNewPlayerSheet } from '@/screens/players/NewPlayerSheet';
import { getPlayerRowProps } from '@/screens/players/playerRowProps';
import { useApp, useDatabase } from '@/store/appContext';
import { selectPlayers } from '@/store/selectors';

interface PlayerPickerSheetProps {
  title: string;
  /** Its members are listed first, and a new player joins it. */
  squadId: string;
  excludedIds: readonly string[] | ReadonlySet<string>;
  defaultQuery?: string;
  /** Runs after the sheet has closed. */
  onSelect(player: Player): unknown;
  onClose(): void;
}

/** Chooses one player from the whole pool, or adds a new one. */
export function PlayerPickerSheet({
  title,
  squadId,
  excludedIds,
  defaultQuery = '',
  onSelect,
  onClose,
}: PlayerPickerSheetProps) {
  const { database } = useApp();
  const [query, setQuery] = useState(defaultQuery);
  const excludedIdSet = new Set(excludedIds);
  const players = searchPlayers(useDatabase(selectPlayers), query).filter(
    ({ id }) => !excludedIdSet.has(id),
  );
  const isMember = (player: Player) => player.squadIds.includes(squadId);

  function selectPlayer(player: Player) {
    onClose();
    return onSelect(player);
  }

  return (
    <Sheet title={title} isScrollable={false} onClose={onClose}>
      <SearchField
        label="Search or type a new name"
        defaultValue={defaultQuery}
        onSearch={setQuery}
      />
      <FlashList
        {...scrollProps}
        data={[...players.filter(isMember), ...players.filter((player) => !isMember(player))]}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <AddPlayerRow
            query={query}
            onPress={(name) =>
              openNewPlayerSheet(database, { squadId, name, onAdded: selectPlayer })
            }
          />
        }
        ListEmptyComponent={
          <Text colour="textMuted">
            {query ? 'Nobody else has that name.' : 'There’s nobody else in your players yet.'}
          </Text>
        }
        renderItem={({ item: player }) => (
          <>
            <Divider />
            <ListRow
              {...getPlayerRowProps(player)}
              subtitle={isMember(player) ? undefined : 'Not in this squad'}
              onPress={() => selectPlayer(player)}
            />
          </>
        )}
      />
    </Sheet>
  );
}
