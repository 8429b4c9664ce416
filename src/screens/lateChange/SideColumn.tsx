import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { isNewToSide } from '@/domain/lateChange';
import type { Side } from '@/domain/lineup';
import type { Lineup, MatchInput } from '@/domain/records';
import { useTeams } from '@/hooks/useTeams';
import { CELL_GAP, getCellHeight, PANEL_PADDING } from '@/screens/board/boardLayout';
import { EmptySlot } from '@/screens/board/EmptySlot';
import { PlayerChip } from '@/screens/board/PlayerChip';
import { TeamHeading, TeamPanel } from '@/screens/board/TeamPanel';
import { useDatabase } from '@/store/appContext';
import { selectDeclinedPlayerIds } from '@/store/replies';

interface SideColumnProps {
  side: Side;
  match: MatchInput;
  storedLineup: Lineup;
  onPress(index: number): void;
}

export function SideColumn({ side, match, storedLineup, onPress }: SideColumnProps) {
  const team = useTeams(match)[side];
  const declinedIds = useDatabase((state) => selectDeclinedPlayerIds(state, match.id));
  const cellStyle = { height: getCellHeight(useWindowDimensions().fontScale) };
  const players = match.lineup[side];
  return (
    <TeamPanel colour={team.colour} style={styles.panel}>
      <View style={cellStyle}>
        <TeamHeading team={team} playerCount={players.length} size={match.size} />
      </View>
      <View style={styles.cells}>
        {players.map((player, index) => (
          <PlayerChip
            key={index}
            player={player}
            groupName={team.name}
            state={isNewToSide(storedLineup, side, player) ? 'changed' : 'idle'}
            hasWarning={declinedIds.has(player.id)}
            hint="Replaces or removes this player"
            style={cellStyle}
            onPress={() => onPress(index)}
          />
        ))}
        {players.length < match.size && (
          <EmptySlot
            destination={team.name}
            style={cellStyle}
            onPress={() => onPress(players.length)}
          />
        )}
      </View>
    </TeamPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, minWidth: 0 },
  cells: { gap: CELL_GAP, padding: PANEL_PADDING - 1, paddingTop: 0 },
});
