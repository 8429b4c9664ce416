import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { ListCardItem } from '@/components/Card';
import { ChoiceRow } from '@/components/ChoiceRows';
import { Row } from '@/components/layout';
import { scrollProps } from '@/components/ScrollArea';
import { openSheet } from '@/components/sheetStack';
import { showToast } from '@/components/toast';
import { searchPlayers } from '@/domain/nameMatching';
import type { Player } from '@/domain/records';
import { AddPlayerRow } from '@/screens/players/AddPlayerRow';
import { openNewPlayerSheet } from '@/screens/players/NewPlayerSheet';
import { getPlayerRowProps } from '@/screens/players/playerRowProps';
import { useApp, useDatabase } from '@/store/appContext';
import { selectPickState, setPlayerSelected } from '@/store/pick';
import { setSquadMembership } from '@/store/players';
import { selectPlayers, selectSquadPlayers } from '@/store/selectors';
import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '@/theme';

import { PlayerPickerSheet } from './PlayerPickerSheet';
import { SelectionCount, SelectionSummary } from './SelectionSummary';

const STICKY_INDICES = [0];

type PickItem = 'summary' | 'addPlayer' | Player;

/** Subscribes to its own tick, so that a tap renders one row. */
const PickRow = memo(function PickRow({ squadId, player }: { squadId: string; player: Player }) {
  const { database } = useApp();
  const isSelected = useDatabase((state) =>
    selectPickState(state, squadId).playerIds.includes(player.id),
  );
  return (
    <ChoiceRow
      {...getPlayerRowProps(player)}
      isChecked={isSelected}
      onPress={() => setPlayerSelected(database, squadId, player.id, !isSelected)}
    />
  );
});

interface PickListProps {
  squadId: string;
  query: string;
  /** Scrolls away with the list. */
  header: ReactElement | null;
  footer: ReactElement | null;
  onSearch?(): void;
}

export function PickList({ squadId, query, header, footer, onSearch }: PickListProps) {
  const styles = useStyles();
  const { database } = useApp();
  const squadPlayers = useDatabase((state) => selectSquadPlayers(state, squadId));
  const players = searchPlayers(squadPlayers, query);
  const items: PickItem[] = ['summary', ...players, 'addPlayer'];

  async function addToSelection({ id, name }: Player) {
    await setSquadMembership(database, squadId, [id], true);
    await setPlayerSelected(database, squadId, id, true);
    showToast({ message: `${name} added and ticked` });
  }

  /** Offers the pool first when someone outside the squad could be meant. */
  function openAddPlayerSheet(name: string) {
    const foundPlayers = searchPlayers(selectPlayers(database.getState()), name);
    if (foundPlayers.every(({ squadIds }) => squadIds.includes(squadId))) {
      return openNewPlayerSheet(database, { squadId, name, onAdded: addToSelection });
    }
    openSheet((close) => (
      <PlayerPickerSheet
        title="Add to this squad"
        squadId={squadId}
        excludedIds={squadPlayers.map(({ id }) => id)}
        defaultQuery={name}
        onSelect={addToSelection}
        onClose={close}
      />
    ));
  }

  function renderItem({ item, index, target }: ListRenderItemInfo<PickItem>) {
    // The sticky header is a second copy of its item, so it has no controls and is not announced.
    const isStickyCopy = target === 'StickyHeader';
    // Select all and Clear would also change players that a search has hidden.
    if (isStickyCopy || (item === 'summary' && query !== '')) {
      return (
        <Row aria-hidden={isStickyCopy} style={styles.count}>
          <SelectionCount squadId={squadId} />
        </Row>
      );
    }
    if (item === 'summary') return <SelectionSummary squadId={squadId} onSearch={onSearch} />;
    return (
      <ListCardItem index={index - 1} count={items.length - 1}>
        {item === 'addPlayer' ? (
          <AddPlayerRow query={query} onPress={openAddPlayerSheet} />
        ) : (
          <PickRow squadId={squadId} player={item} />
        )}
      </ListCardItem>
    );
  }

  return (
    <FlashList
      {...scrollProps}
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => (typeof item === 'string' ? item : 'player')}
      stickyHeaderIndices={header ? STICKY_INDICES : undefined}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={styles.content}
      renderItem={(info) => <View style={styles.cell}>{renderItem(info)}</View>}
    />
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  content: { paddingBottom: spacing.sm },
  count: { minHeight: MIN_TOUCH_SIZE },
  // Opaque, because the list scrolls over the bottom edge of the header.
  cell: { paddingHorizontal: spacing.lg, backgroundColor: colours.background },
}));
