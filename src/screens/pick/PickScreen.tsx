import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { Column, Row } from '@/components/layout';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { SizePicker } from '@/components/SizePicker';
import { SquadSelector } from '@/components/SquadSelector';
import { TabHeader } from '@/components/TabHeader';
import { useFocusedDatabase } from '@/hooks/useFocusedDatabase';
import { useNow } from '@/hooks/useNow';
import { NextFixtureCard } from '@/screens/fixtures/NextFixtureCard';
import { PasteListButton } from '@/screens/pasteList/PasteListButton';
import { ReminderBanner } from '@/screens/reminders/ReminderBanner';
import { AskWhoIsInBar } from '@/screens/replies/AskWhoIsInBar';
import { useApp, useDatabase } from '@/store/appContext';
import { selectOpenDraft } from '@/store/drafts';
import { selectPickState, updatePickState } from '@/store/pick';
import { selectSquadPlayers } from '@/store/selectors';
import { useActiveSquad } from '@/store/squads';
import { createThemedStyles, spacing } from '@/theme';

import { PickActions } from './PickActions';
import { PickDetailsNotice } from './PickDetailsNotice';
import { EmptyPickScreen, PICK_TITLE } from './PickEmptyStates';
import { PickList } from './PickList';
import { UnsavedBoardNotice } from './UnsavedBoardNotice';

const MIN_SEARCHABLE_PLAYER_COUNT = 16;
/** How far the fixture card reaches into the header. */
const HEADER_OVERLAP = 32;
/** In a shorter window, the invitation to ask who is in moves below the tick list. */
const MIN_TALL_WINDOW_HEIGHT = 700;

interface PickListHeaderProps {
  squadId: string;
  draftId: string | undefined;
  hasAskBar: boolean;
}

function PickListHeader({ squadId, draftId, hasAskBar }: PickListHeaderProps) {
  const styles = useStyles();
  const { database } = useApp();
  const size = useDatabase((state) => selectPickState(state, squadId).size);
  return (
    <>
      <View style={styles.fixture}>
        <NextFixtureCard squadId={squadId} />
      </View>
      <Column gap="sm" style={styles.controls}>
        <UnsavedBoardNotice />
        <ReminderBanner cardSquadId={squadId} />
        <PickDetailsNotice squadId={squadId} draftId={draftId} />
        {hasAskBar && <AskWhoIsInBar squadId={squadId} />}
        <SizePicker
          value={size}
          onChange={(nextSize) => updatePickState(database, squadId, { size: nextSize })}
        />
      </Column>
    </>
  );
}

function SquadPickScreen({ squadId, isSearchable }: { squadId: string; isSearchable: boolean }) {
  const styles = useStyles();
  // Null outside a search. A search hides the other controls to leave room above the keyboard.
  const [query, setQuery] = useState<string | null>(null);
  const isSearching = query !== null;
  const now = useNow();
  const draftId = useFocusedDatabase((state) => selectOpenDraft(state, squadId, now)?.id);
  const isAskBarAbove = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT || !!draftId;
  const listHeader = (
    <PickListHeader squadId={squadId} draftId={draftId} hasAskBar={isAskBarAbove} />
  );
  const listFooter = (
    <View style={styles.controls}>
      <AskWhoIsInBar squadId={squadId} />
    </View>
  );
  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          title={PICK_TITLE}
          subtitle={<SquadSelector />}
          action={<PasteListButton />}
          overlap={isSearching ? 0 : HEADER_OVERLAP}
        />
      }
      footer={!isSearching && <PickActions squadId={squadId} />}
    >
      {isSearching && (
        <Row style={styles.controls}>
          <Column fill>
            <SearchField label="Search squad" autoFocus onSearch={setQuery} />
          </Column>
          <Button label="Done" variant="plain" size="small" onPress={() => setQuery(null)} />
        </Row>
      )}
      <PickList
        key={String(isSearching)}
        squadId={squadId}
        query={query ?? ''}
        header={isSearching ? null : listHeader}
        footer={isSearching || isAskBarAbove ? null : listFooter}
        onSearch={isSearchable && !isSearching ? () => setQuery('') : undefined}
      />
    </Screen>
  );
}

export function PickScreen() {
  const squad = useActiveSquad();
  const playerCount = useDatabase((state) => selectSquadPlayers(state, squad.id).length);
  if (playerCount === 0) return <EmptyPickScreen squad={squad} />;
  return (
    <SquadPickScreen
      key={squad.id}
      squadId={squad.id}
      isSearchable={playerCount >= MIN_SEARCHABLE_PLAYER_COUNT}
    />
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  fixture: { minHeight: HEADER_OVERLAP, paddingHorizontal: spacing.lg },
  controls: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    backgroundColor: colours.background,
  },
}));
