import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { SkeletonList } from '@/components/Skeleton';
import { TabHeader } from '@/components/TabHeader';
import { FREE_PLAYER_LIMIT } from '@/domain/limits';
import { formatCount } from '@/domain/text';
import { useIsAwaitingFirstSync } from '@/hooks/useIsAwaitingFirstSync';
import { PasteListButton } from '@/screens/pasteList/PasteListButton';
import { useDatabase } from '@/store/appContext';
import { selectTier } from '@/store/selectors';

import { AddPlayerButton, AddPlayersActions } from './AddPlayersActions';
import { PlayerList } from './PlayerList';

function EmptyPlayersScreen() {
  const isLoading = useIsAwaitingFirstSync();
  return (
    <Screen header={<TabHeader title="Players" subtitle={isLoading ? 'Loading' : 'Nobody yet'} />}>
      {isLoading ? (
        <SkeletonList />
      ) : (
        <EmptyState
          icon="person-add"
          title="Add your regulars"
          message="Rate each one out of 10, once. Their record builds up as you save scores."
        >
          <AddPlayersActions />
        </EmptyState>
      )}
    </Screen>
  );
}

export function PlayersScreen() {
  const playerCount = useDatabase((state) => state.players.size);
  const isFree = useDatabase(selectTier) === 'free';
  if (playerCount === 0) return <EmptyPlayersScreen />;

  const subtitle =
    isFree && playerCount <= FREE_PLAYER_LIMIT
      ? `${playerCount} of ${FREE_PLAYER_LIMIT} on the free plan`
      : formatCount(playerCount, 'player');
  return (
    <Screen
      isScrollable={false}
      header={<TabHeader title="Players" subtitle={subtitle} action={<PasteListButton />} />}
      footer={<AddPlayerButton />}
    >
      <PlayerList />
    </Screen>
  );
}
