import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SkeletonList } from '@/components/Skeleton';
import { SquadSelector } from '@/components/SquadSelector';
import { TabHeader } from '@/components/TabHeader';
import { isPlayed } from '@/domain/matchState';
import type { Relation } from '@/domain/pairStats';
import { useFocusedDatabase } from '@/hooks/useFocusedDatabase';
import { useIsAwaitingFirstSync } from '@/hooks/useIsAwaitingFirstSync';
import { selectSquadMatches } from '@/store/selectors';
import { useActiveSquad } from '@/store/squads';
import { spacing } from '@/theme';

import { LeaderboardView } from './LeaderboardView';
import { PairsView } from './PairsView';

const VIEWS = [
  { value: 'table', label: 'Table' },
  { value: 'partners', label: 'Partnerships' },
  { value: 'rivals', label: 'Rivalries' },
] as const;

export function StatsScreen() {
  const navigation = useNavigation();
  const squadId = useActiveSquad().id;
  const [view, setView] = useState<'table' | Relation>('table');
  const isAwaitingFirstSync = useIsAwaitingFirstSync();
  const hasResults = useFocusedDatabase((state) =>
    selectSquadMatches(state, squadId).some(isPlayed),
  );
  const header = <TabHeader title="Stats" subtitle={<SquadSelector />} />;

  if (!hasResults) {
    return (
      <Screen header={header}>
        {isAwaitingFirstSync ? (
          <SkeletonList />
        ) : (
          <EmptyState
            icon="stats-chart"
            title="No results yet"
            message="Add one score and the table starts. Partnerships and rivalries follow after three games."
          >
            <Button
              label="Go to matches"
              onPress={() => navigation.navigate('Tabs', { screen: 'Matches' })}
            />
          </EmptyState>
        )}
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      <View style={styles.views}>
        <SegmentedControl label="Stats" options={VIEWS} value={view} onChange={setView} />
      </View>
      {view === 'table' ? (
        <LeaderboardView squadId={squadId} />
      ) : (
        <PairsView key={view} squadId={squadId} relation={view} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
