import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { KickoffSheet } from '@/components/KickoffSheet';
import { openSheet } from '@/components/sheetStack';
import { showToast } from '@/components/toast';
import { formatGapLabel } from '@/domain/balance';
import { MAX_POOL_SIZE } from '@/domain/limits';
import { listLineupPlayers, toLineupPlayer, type Side } from '@/domain/lineup';
import { movePlayer, setSlot } from '@/domain/lineupEdits';
import type { Lineup, MatchInput } from '@/domain/records';
import { useTeams } from '@/hooks/useTeams';
import { PlayerPickerSheet } from '@/screens/pick/PlayerPickerSheet';
import { openTeamStyleSheet } from '@/screens/teamStyles/TeamStyleSheet';
import { playImpactHaptic } from '@/services/haptics';
import { useApp } from '@/store/appContext';
import { rebalanceMatch } from '@/store/board';

import type { Cell } from './boardLayout';
import { useUndo } from './useUndo';

/** The selection and every edit of the board. Each edit is one undo step. */
export function useBoardEditor(
  match: MatchInput,
  cells: readonly Cell[],
  onChange: (match: MatchInput) => unknown,
) {
  const { lineup } = match;
  const app = useApp();
  const teams = useTeams(match);
  const [selectedKey, setSelectedKey] = useState<string>();
  const selectedCell = cells.find(({ key }) => key === selectedKey);
  const {
    changeValue: changeMatch,
    undoChange,
    canUndo,
  } = useUndo(match, (next) => {
    setSelectedKey(undefined);
    return onChange(next);
  });

  function changeLineup(next: Lineup) {
    playImpactHaptic();
    changeMatch({ ...match, lineup: next });
    AccessibilityInfo.announceForAccessibility(
      `${next.teamA.length} v ${next.teamB.length}. ${formatGapLabel(next, teams)}`,
    );
  }

  function getLineupAfterMove({ group, index, player }: Cell, target: Cell): Lineup {
    return player ? movePlayer(lineup, { group, index, player }, target).lineup : lineup;
  }

  function moveCell(source: Cell, target: Cell) {
    changeLineup(getLineupAfterMove(source, target));
  }

  function openPlayerPicker(emptyCell: Cell) {
    const playerIds = listLineupPlayers(lineup).map(({ id }) => id);
    if (playerIds.length >= MAX_POOL_SIZE) {
      showToast({ message: `A match can have up to ${MAX_POOL_SIZE} players.`, isError: true });
      return;
    }
    openSheet((close) => (
      <PlayerPickerSheet
        title={`Add to ${emptyCell.group === 'bench' ? 'the bench' : teams[emptyCell.group].name}`}
        squadId={match.squadId}
        excludedIds={playerIds}
        onSelect={(player) => changeLineup(setSlot(lineup, emptyCell, toLineupPlayer(player)))}
        onClose={close}
      />
    ));
  }

  function pressCell(cell: Cell) {
    if (selectedCell && selectedCell.group !== cell.group) moveCell(selectedCell, cell);
    else if (!cell.player) openPlayerPicker(cell);
    else setSelectedKey(cell === selectedCell ? undefined : cell.key);
  }

  function removeSelectedPlayer() {
    if (selectedCell) changeLineup(setSlot(lineup, selectedCell, undefined));
  }

  function rebalanceSides() {
    const next = rebalanceMatch(app, match);
    if (next) changeLineup(next);
    else showToast({ message: 'No other split is as close as this one.' });
  }

  function editKickoff(current: MatchInput) {
    openSheet((close) => (
      <KickoffSheet
        details={current}
        onSubmit={(details) => changeMatch({ ...current, ...details })}
        onClose={close}
      />
    ));
  }

  function editTeam(side: Side) {
    openTeamStyleSheet({
      side,
      styleIds: match,
      onChange: (styleIds) => changeMatch({ ...match, ...styleIds }),
    });
  }

  return {
    selectedCell,
    canUndo,
    undoChange,
    changeMatch,
    getLineupAfterMove,
    moveCell,
    pressCell,
    removeSelectedPlayer,
    rebalanceSides,
    editKickoff,
    editTeam,
  };
}
