import { useMemo } from 'react';

import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { BENCH_POLICIES } from '@/domain/benchPolicies';
import { mapLineupGroups, toLineupPlayer } from '@/domain/lineup';
import type { MatchInput } from '@/domain/records';
import type { ScreenProps } from '@/navigation/routes';
import { playSuccessHaptic } from '@/services/haptics';
import { useApp, useDatabase } from '@/store/appContext';
import { discardBoard, saveBoardMatch, selectBoard, updateBoard } from '@/store/board';

import { NoTeamsScreen } from './NoTeamsScreen';
import { TeamBoard } from './TeamBoard';
import { useMatchEdits } from './useMatchEdits';

interface BoardProps {
  match: MatchInput;
  navigation: ScreenProps<'TeamBoard'>['navigation'];
}

function UnsavedBoard({ match: boardMatch, navigation }: BoardProps) {
  const { database } = useApp();
  const players = useDatabase((state) => state.players);
  const squad = useDatabase((state) => state.squads.get(boardMatch.squadId));
  // Until the match is saved, it follows edits to its players.
  const match = useMemo(() => {
    const lineup = mapLineupGroups(boardMatch.lineup, (group) =>
      group.map((player) => toLineupPlayer(players.get(player.id) ?? player)),
    );
    return { ...boardMatch, lineup };
  }, [boardMatch, players]);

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

function SavedMatchBoard({ match: storedMatch, navigation }: BoardProps) {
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
  const match = useDatabase((state) =>
    matchId ? state.matches.get(matchId) : selectBoard(state)?.match,
  );
  if (matchId && !match) return <MissingRecordScreen noun="Match" />;
  if (!match || match.status === 'draft') return <NoTeamsScreen title="Teams" />;
  const Board = matchId ? SavedMatchBoard : UnsavedBoard;
  return <Board key={match.id} match={match} navigation={navigation} />;
}
