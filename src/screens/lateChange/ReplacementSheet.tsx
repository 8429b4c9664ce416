import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { DividedList } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { openSheet } from '@/components/sheetStack';
import { Text } from '@/components/Text';
import { formatGapLabel } from '@/domain/balance';
import { rankReplacements, replacePlayer } from '@/domain/lateChange';
import { listLineupPlayers, type Side } from '@/domain/lineup';
import { setSlot } from '@/domain/lineupEdits';
import type { Lineup, LineupPlayer, MatchInput } from '@/domain/records';
import { useTeams } from '@/hooks/useTeams';
import { GapBadge } from '@/screens/board/GapBadge';
import { PlayerPickerSheet } from '@/screens/pick/PlayerPickerSheet';
import { getPlayerRowProps } from '@/screens/players/playerRowProps';
import { useDatabase } from '@/store/appContext';
import { selectDeclinedPlayerIds } from '@/store/replies';
import { selectSquadPlayers } from '@/store/selectors';

const MAX_SUGGESTION_COUNT = 4;

interface ReplacementSheetProps {
  match: MatchInput;
  /** The line-up as it is stored: a player who has dropped out of it is not suggested. */
  storedLineup: Lineup;
  /** An occupied slot, or the vacancy of a short side. */
  slot: { group: Side; index: number };
  onChange(lineup: Lineup): void;
  onClose(): void;
}

export function ReplacementSheet({
  match,
  storedLineup,
  slot,
  onChange,
  onClose,
}: ReplacementSheetProps) {
  const { lineup, squadId } = match;
  const teams = useTeams(match);
  const squadPlayers = useDatabase((state) => selectSquadPlayers(state, squadId));
  const declinedIds = useDatabase((state) => selectDeclinedPlayerIds(state, match.id));
  const listedIds = new Set([lineup, storedLineup].flatMap(listLineupPlayers).map(({ id }) => id));
  const isAvailable = ({ id }: LineupPlayer) => !declinedIds.has(id);
  const sections = [
    { title: 'On the bench', players: lineup.bench.filter(isAvailable) },
    {
      title: 'Best fit from the squad',
      players: squadPlayers.filter((player) => isAvailable(player) && !listedIds.has(player.id)),
    },
  ].filter(({ players }) => players.length > 0);

  const outgoingPlayer = lineup[slot.group][slot.index];
  const teamName = teams[slot.group].name;
  const title = outgoingPlayer
    ? `Who’s in for ${outgoingPlayer.name}?`
    : `Who’s joining ${teamName}?`;

  function changeLineup(next: Lineup) {
    onClose();
    onChange(next);
  }

  function openPlayerPicker() {
    openSheet((close) => (
      <PlayerPickerSheet
        title={title}
        squadId={squadId}
        excludedIds={[...lineup.teamA, ...lineup.teamB].map(({ id }) => id)}
        onSelect={(player) => changeLineup(replacePlayer(lineup, slot, player))}
        onClose={close}
      />
    ));
  }

  return (
    <Sheet
      title={title}
      subtitle={outgoingPlayer && `${teamName} · rated ${outgoingPlayer.rating}`}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label="Someone else" variant="secondary" onPress={openPlayerPicker} />
          {outgoingPlayer && (
            <Button
              label="Play one short"
              variant="dangerSecondary"
              onPress={() => changeLineup(setSlot(lineup, slot, undefined))}
            />
          )}
        </ButtonRow>
      }
    >
      {sections.length === 0 && (
        <Text colour="textMuted">
          Nobody is on the bench or free in this squad. Choose Someone else to add a player.
        </Text>
      )}
      {sections.map((section) => (
        <View key={section.title}>
          <SectionHeader title={section.title} />
          <DividedList>
            {rankReplacements(lineup, slot, section.players)
              .slice(0, MAX_SUGGESTION_COUNT)
              .map(({ player, lineup: next }) => {
                const rowProps = getPlayerRowProps(player);
                return (
                  <ListRow
                    key={player.id}
                    {...rowProps}
                    aria-label={`${rowProps['aria-label']}. ${formatGapLabel(next, teams)}`}
                    subtitle={`Rated ${player.rating}`}
                    trailing={<GapBadge lineup={next} teams={teams} />}
                    onPress={() => changeLineup(next)}
                  />
                );
              })}
          </DividedList>
        </View>
      ))}
    </Sheet>
  );
}
