import { useMemo } from 'react';

import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { BENCH_POLICIES } from '@/domain/benchPolicies';
import type { MatchInput } from '@/domain/records';
import type { ScreenProps } from '@/navigation/routes';
import { playSuccessHaptic } from '@/services/haptics';
import { useApp, useDatabase } from '@/store/appContext';
import {
  discardBoard,
  resolveBoardMatch,
  saveBoardMatch,
  selectBoard,
  updateBoard,
  type Board,
} from '@/store/board';

import { NoTeamsScreen } from './NoTeamsScreen';
import { TeamBoard } from './TeamBoard';
import { useMatchEdits } from './useMatchEdits';

type NavigationProps = Pick<ScreenProps<'TeamBoard'>, 'navigation'>;

function UnsavedBoard({ board, navigation }: NavigationProps & { board: Board }) {
  const { database } = useApp();
  const players = useDatabase((state) => state.players);
  const draft = useDatabase((state) => state.matches.get(board.match.id));
  const squad = useDatabase((state) => state.squads.get(board.match.squadId));
  const match = useMemo(() => resolveBoardMatch(board, players, draft), [board, players, draft]);

  async function saveAndOpen(finalMatch: MatchInput, action?: 'score') {
    const matchId = await saveBoardMatch(database, finalMatch);
    playSuccessHaptic();
    navigation.replace('MatchDetail', { matchId, action });
    await discardBoard(database);
  }

  return (
    <TeamBoard
      title="Teams"
      saveLabel="Save match"
      match={match}
      benchCaption={squad && BENCH_POLICIES[squad.benchPolicy].label}
      onChange={(next) => updateBoard(database, next)}
      onSave={saveAndOpen}
    />
  );
}

function SavedMatchBoard({
  storedMatch,
  navigation,
}: NavigationProps & { storedMatch: MatchInput }) {
  const { match, setMatch, saveMatch } = useMatchEdits(storedMatch);

  async function saveAndReturn(finalMatch: MatchInput, action?: 'score') {
    await saveMatch(finalMatch);
    playSuccessHaptic();
    navigation.popTo('MatchDetail', { matchId: match.id, action });
  }

  return (
    <TeamBoard
      title="Edit teams"
      saveLabel="Save teams"
      match={match}
      onChange={setMatch}
      onSave={saveAndReturn}
    />
  );
}

export function TeamBoardScreen({ route, navigation }: ScreenProps<'TeamBoard'>) {
  const matchId = route.params?.matchId;
  const board = useDatabase(selectBoard);
  const match = useDatabase((state) => (matchId ? state.matches.get(matchId) : undefined));
  if (!matchId && board)
    return <UnsavedBoard key={board.match.id} board={board} navigation={navigation} />;
  if (matchId && !match) return <MissingRecordScreen noun="Match" />;
  if (!match || match.status === 'draft') return <NoTeamsScreen title="Teams" />;
  return <SavedMatchBoard key={match.id} storedMatch={match} navigation={navigation} />;
}
