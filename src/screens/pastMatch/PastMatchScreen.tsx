import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { ListCardItem } from '@/components/Card';
import { layoutStyles, Row } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { scrollProps } from '@/components/ScrollArea';
import { openSheet } from '@/components/sheetStack';
import { StackHeader } from '@/components/StackHeader';
import { listLineupPlayers, SIDES, type Side } from '@/domain/lineup';
import { hasTeams } from '@/domain/matchState';
import { toggleSide } from '@/domain/pastMatch';
import type { Lineup, LineupPlayer } from '@/domain/records';
import { useTeams } from '@/hooks/useTeams';
import type { ScreenProps } from '@/navigation/routes';
import { PlayerPickerSheet } from '@/screens/pick/PlayerPickerSheet';
import { playImpactHaptic } from '@/services/haptics';
import { useDatabase } from '@/store/appContext';
import { selectSquadPlayers } from '@/store/selectors';
import { spacing } from '@/theme';

import { PastMatchFields } from './PastMatchFields';
import { SideRow } from './SideRow';
import { usePastMatchForm } from './usePastMatchForm';

/** Lists the squad, then each outsider who has been added or is in `lineup`. */
function usePlayerRows(squadId: string, lineup: Lineup) {
  const members = useDatabase((state) => selectSquadPlayers(state, squadId));
  const [addedPlayers, setAddedPlayers] = useState<LineupPlayer[]>([]);
  const players = useMemo(() => {
    const candidates = [...members, ...addedPlayers, ...listLineupPlayers(lineup)];
    return [...new Map(candidates.map((player) => [player.id, player])).values()];
  }, [members, addedPlayers, lineup]);
  const addPlayer = (player: LineupPlayer) => setAddedPlayers((added) => [...added, player]);
  return { players, addPlayer };
}

export function PastMatchScreen({ route }: ScreenProps<'PastMatch'>) {
  const listRef = useRef<FlashListRef<LineupPlayer>>(null);
  const form = usePastMatchForm(route.params, () => listRef.current?.scrollToTop());
  const { lineup } = form.values;
  const teams = useTeams(form.values);
  const { players, addPlayer } = usePlayerRows(form.squadId, lineup);
  const rowCount = players.length + 1;

  function togglePlayer(player: LineupPlayer, side: Side) {
    playImpactHaptic();
    form.updateValues({ lineup: toggleSide(lineup, player, side) });
  }

  function openPlayerPicker() {
    openSheet((close) => (
      <PlayerPickerSheet
        title="Who else played?"
        squadId={form.squadId}
        excludedIds={players.map(({ id }) => id)}
        onSelect={(player) => {
          addPlayer(player);
          togglePlayer(player, lineup.teamB.length < lineup.teamA.length ? 'teamB' : 'teamA');
        }}
        onClose={close}
      />
    ));
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title="Past match"
          actions={
            hasTeams({ lineup }) && (
              <View style={styles.sideCounts}>
                <Badge
                  label={`${lineup.teamA.length} v ${lineup.teamB.length}`}
                  tone={lineup.teamA.length === lineup.teamB.length ? 'accent' : 'warning'}
                />
              </View>
            )
          }
        />
      }
      footer={
        <Row>
          <Button
            label="Save and add another"
            variant="secondary"
            onPress={form.saveAndContinue}
            style={layoutStyles.shrink}
          />
          <Button label="Save" onPress={form.saveAndClose} style={styles.saveButton} />
        </Row>
      }
    >
      <FlashList
        {...scrollProps}
        ref={listRef}
        data={players}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<PastMatchFields form={form} />}
        renderItem={({ item: player, index }) => (
          <ListCardItem index={index} count={rowCount}>
            <SideRow
              player={player}
              side={SIDES.find((side) => lineup[side].some(({ id }) => id === player.id))}
              teams={teams}
              onToggle={(side) => togglePlayer(player, side)}
            />
          </ListCardItem>
        )}
        ListFooterComponent={
          <ListCardItem index={players.length} count={rowCount}>
            <ListRow
              icon="person-add-outline"
              title={players.length > 0 ? 'Add someone else' : 'Add a player'}
              titleColour="primaryText"
              trailing={null}
              onPress={openPlayerPicker}
            />
          </ListCardItem>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  sideCounts: { paddingRight: spacing.sm },
  saveButton: { flexGrow: 1, minWidth: 84 },
});
