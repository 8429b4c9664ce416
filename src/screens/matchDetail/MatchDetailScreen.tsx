import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { Screen } from '@/components/Screen';
import { SkeletonList } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';
import { useHistoryCutoff } from '@/hooks/useHistoryCutoff';
import { useIsAwaitingFirstSync } from '@/hooks/useIsAwaitingFirstSync';
import type { ScreenProps } from '@/navigation/routes';
import { useDatabase } from '@/store/appContext';

import { HiddenMatchScreen } from './HiddenMatchScreen';
import { MatchDetail } from './MatchDetail';

export function MatchDetailScreen({ route, navigation }: ScreenProps<'MatchDetail'>) {
  const storedMatch = useDatabase((state) => state.matches.get(route.params.matchId));
  const cutoff = useHistoryCutoff();
  const isAwaitingFirstSync = useIsAwaitingFirstSync();
  // A match that was just deleted stays on screen during the closing transition.
  const [lastMatch, setLastMatch] = useState(storedMatch);
  if (storedMatch && storedMatch !== lastMatch) setLastMatch(storedMatch);
  const match = useIsFocused() ? storedMatch : lastMatch;

  if (match && match.kickoff >= cutoff) {
    return <MatchDetail key={match.id} match={match} route={route} navigation={navigation} />;
  }
  if (isAwaitingFirstSync) {
    return (
      <Screen header={<StackHeader title="Match" />}>
        <SkeletonList />
      </Screen>
    );
  }
  return match ? <HiddenMatchScreen /> : <MissingRecordScreen noun="Match" />;
}
