import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { SkeletonList } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { useIsAwaitingFirstSync } from '@/hooks/useIsAwaitingFirstSync';
import { useSquads } from '@/store/squads';

import { SquadCard } from './SquadCard';
import { openSquadNameSheet } from './SquadNameSheet';

export function SquadsScreen() {
  const squads = useSquads();
  const isLoading = useIsAwaitingFirstSync();
  return (
    <Screen
      header={<StackHeader title="Squads" />}
      footer={
        !isLoading && <Button label="Add a squad" icon="add" onPress={() => openSquadNameSheet()} />
      }
    >
      <Text colour="textMuted">
        Each squad has its own matches, fixtures and stats. A player can be in several.
      </Text>
      {isLoading ? (
        <SkeletonList />
      ) : (
        squads.map((squad) => (
          <SquadCard key={squad.id} squad={squad} isDeletable={squads.length > 1} />
        ))
      )}
    </Screen>
  );
}
