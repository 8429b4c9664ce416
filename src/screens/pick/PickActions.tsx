import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { confirmAction } from '@/components/confirmAction';
import { openSheet } from '@/components/sheetStack';
import { UserFacingError } from '@/domain/errors';
import { drawPlayers, MIN_BALANCE_PLAYER_COUNT } from '@/domain/selection';
import { useApp } from '@/store/appContext';
import { selectBoard, startBoard } from '@/store/board';
import type { DatabaseState } from '@/store/databaseState';
import { getPickDetails, getSelectedPlayers, selectPickState, updatePickState } from '@/store/pick';
import { selectSquadPlayers } from '@/store/selectors';
import { findTodayDetails } from '@/store/todayDetails';

import { TooFewPlayersSheet } from './TooFewPlayersSheet';

/** There is one board for all squads. Resolves with false when another squad's is to be kept. */
async function confirmBoardReplacement(state: DatabaseState, squadId: string): Promise<boolean> {
  const board = selectBoard(state);
  const boardSquad = board && state.squads.get(board.match.squadId);
  if (!boardSquad || boardSquad.id === squadId) return true;
  return confirmAction({
    title: 'Discard your other teams?',
    message: `You haven’t saved the teams for ${boardSquad.name}. New teams take their place.`,
    confirmLabel: 'Discard',
    isDestructive: true,
  });
}

/** The Auto-select and Balance buttons. */
export function PickActions({ squadId }: { squadId: string }) {
  const navigation = useNavigation();
  const app = useApp();
  const { database, services } = app;

  async function openBoard(playerIds: string[], size: number) {
    if (!(await confirmBoardReplacement(database.getState(), squadId))) return;
    const now = services.getNow();
    const details =
      getPickDetails(database, squadId, now) ?? findTodayDetails(database.getState(), squadId, now);
    await startBoard(app, { squadId, playerIds, size, details });
    navigation.navigate('TeamBoard');
  }

  async function balanceSelection() {
    const state = database.getState();
    const { size } = selectPickState(state, squadId);
    const playerIds = getSelectedPlayers(state, squadId).map(({ id }) => id);
    if (playerIds.length >= 2 * size) return openBoard(playerIds, size);
    if (playerIds.length < MIN_BALANCE_PLAYER_COUNT) {
      const verb = selectSquadPlayers(state, squadId).length > 1 ? 'Tick' : 'Add';
      throw new UserFacingError(`${verb} at least two players to make two sides.`);
    }
    openSheet((close) => (
      <TooFewPlayersSheet
        playerCount={playerIds.length}
        size={size}
        onSelectSize={(selectedSize) => openBoard(playerIds, selectedSize)}
        onClose={close}
      />
    ));
  }

  async function autoSelectPlayers() {
    const state = database.getState();
    const players = drawPlayers({
      squadPlayers: selectSquadPlayers(state, squadId),
      selectedPlayers: getSelectedPlayers(state, squadId),
      size: selectPickState(state, squadId).size,
      random: services.random,
    });
    await updatePickState(database, squadId, { playerIds: players.map(({ id }) => id) });
    await balanceSelection();
  }

  return (
    <ButtonRow>
      <Button
        label="Auto-select"
        icon="dice-outline"
        variant="secondary"
        onPress={autoSelectPlayers}
      />
      <Button label="Balance" icon="git-compare-outline" onPress={balanceSelection} />
    </ButtonRow>
  );
}
