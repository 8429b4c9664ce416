import { useNavigation } from '@react-navigation/native';

import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import type { MatchInput } from '@/domain/records';
import { useTeams } from '@/hooks/useTeams';
import { useDatabase } from '@/store/appContext';
import { selectBoard } from '@/store/board';

function UnsavedBoardRow({ match }: { match: MatchInput }) {
  const navigation = useNavigation();
  const { teamA, teamB } = useTeams(match);
  const { lineup } = match;
  return (
    <ListCard>
      <ListRow
        icon="shirt"
        tone="accent"
        title="Back to your teams"
        subtitle={`${teamA.name} v ${teamB.name}, ${lineup.teamA.length} v ${lineup.teamB.length} · not saved`}
        onPress={() => navigation.navigate('TeamBoard')}
      />
    </ListCard>
  );
}

/** Leads back to teams that were balanced and not saved. Renders nothing without them. */
export function UnsavedBoardNotice() {
  const board = useDatabase(selectBoard);
  return board && <UnsavedBoardRow match={board.match} />;
}
