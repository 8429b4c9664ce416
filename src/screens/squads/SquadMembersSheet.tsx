import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Divider } from '@/components/Card';
import { ChoiceRow } from '@/components/ChoiceRows';
import { scrollProps } from '@/components/ScrollArea';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { openSheet } from '@/components/sheetStack';
import { showToast } from '@/components/toast';
import { searchPlayers } from '@/domain/nameMatching';
import type { Player } from '@/domain/records';
import { formatCount } from '@/domain/text';
import { AddPlayerRow } from '@/screens/players/AddPlayerRow';
import { openNewPlayerSheet } from '@/screens/players/NewPlayerSheet';
import { getPlayerRowProps } from '@/screens/players/playerRowProps';
import { useApp, useDatabase } from '@/store/appContext';
import { setSquadMembership } from '@/store/players';
import { selectPlayers, selectSquadPlayers } from '@/store/selectors';
import type { SquadInput } from '@/store/squads';

function SquadMembersSheet({ squad, onClose }: { squad: SquadInput; onClose(): void }) {
  const { database } = useApp();
  const [query, setQuery] = useState('');
  const players = searchPlayers(useDatabase(selectPlayers), query);
  const memberCount = useDatabase((state) => selectSquadPlayers(state, squad.id).length);

  function openNewPlayerForm(name: string) {
    const onAdded = (player: Player) => showToast({ message: `${player.name} added` });
    openNewPlayerSheet(database, { squadId: squad.id, name, onAdded });
  }

  function renderPlayer({ item: player }: { item: Player }) {
    const isMember = player.squadIds.includes(squad.id);
    return (
      <>
        <ChoiceRow
          {...getPlayerRowProps(player)}
          isChecked={isMember}
          onPress={() => setSquadMembership(database, squad.id, [player.id], !isMember)}
        />
        <Divider />
      </>
    );
  }

  return (
    <Sheet
      title={squad.name}
      subtitle={`${formatCount(memberCount, 'player')} in this squad`}
      isScrollable={false}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <SearchField label="Search your players" onSearch={setQuery} />
      <FlashList
        {...scrollProps}
        data={players}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListFooterComponent={<AddPlayerRow query={query} onPress={openNewPlayerForm} />}
        renderItem={renderPlayer}
      />
    </Sheet>
  );
}

/** Opens the pool as a tick list; each tick is saved at once. */
export function openSquadMembersSheet(squad: SquadInput): void {
  openSheet((close) => <SquadMembersSheet squad={squad} onClose={close} />);
}
