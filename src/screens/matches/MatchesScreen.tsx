import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/layout';
import { Screen } from '@/components/Screen';
import { scrollProps } from '@/components/ScrollArea';
import { SkeletonList } from '@/components/Skeleton';
import { TabHeader, TabHeaderAction } from '@/components/TabHeader';
import { formatMatchCount, type HistoryItem } from '@/domain/history';
import { formatCount } from '@/domain/text';
import { useFocusedDatabase } from '@/hooks/useFocusedDatabase';
import { useIsAwaitingFirstSync } from '@/hooks/useIsAwaitingFirstSync';
import { ReminderBanner } from '@/screens/reminders/ReminderBanner';
import { useApp } from '@/store/appContext';
import { setActiveSquad, useActiveSquad } from '@/store/squads';
import { spacing } from '@/theme';

import { FilterBar } from './FilterBar';
import { HiddenLinksButton } from './HiddenLinksButton';
import { HiddenMatchesNotice } from './HiddenMatchesNotice';
import { NoMatches, NoResults } from './HistoryEmptyStates';
import { HistoryRow } from './HistoryRow';
import { HistorySummaryCard } from './HistorySummaryCard';
import { useHistory } from './useHistory';

/** FlashList's default on phones; its web default renders twice as much outside the viewport. */
const DRAW_DISTANCE = 250;

function MatchesHeader({ subtitle }: { subtitle: string }) {
  const navigation = useNavigation();
  return (
    <TabHeader
      title="Matches"
      subtitle={subtitle}
      action={
        <TabHeaderAction
          label="Past match"
          icon="add"
          onPress={() => navigation.navigate('PastMatch')}
        />
      }
    />
  );
}

function MatchHistory() {
  const { database } = useApp();
  const activeSquad = useActiveSquad();
  const [isAllSquads, setIsAllSquads] = useState(false);
  const [isNeedsScoreOnly, setIsNeedsScoreOnly] = useState(false);
  const [query, setQuery] = useState('');
  const squadId = isAllSquads ? undefined : activeSquad.id;
  const filters = { squadId, isNeedsScoreOnly, query };
  const history = useHistory(filters);
  const { matches, summary, hiddenCount } = history;

  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [squadId, isNeedsScoreOnly, query]);
  const renderItem = useCallback(
    ({ item }: { item: HistoryItem }) => <HistoryRow item={item} showsSquad={isAllSquads} />,
    [isAllSquads],
  );

  async function selectSquad(nextSquadId: string | undefined) {
    setIsAllSquads(nextSquadId === undefined);
    if (nextSquadId !== undefined) await setActiveSquad(database, nextSquadId);
  }

  const subtitle =
    summary.playedCount > 0
      ? `${summary.playedCount} played · ${formatCount(summary.goalCount, 'goal')}`
      : formatMatchCount(matches.length);
  return (
    <Screen isScrollable={false} header={<MatchesHeader subtitle={subtitle} />}>
      <FilterBar
        filters={filters}
        needsScoreCount={history.needsScoreCount}
        onSelectSquad={selectSquad}
        onToggleNeedsScore={() => setIsNeedsScoreOnly(!isNeedsScoreOnly)}
        onSearch={setQuery}
      />
      <FlashList
        {...scrollProps}
        ref={listRef}
        testID="match-list"
        data={history.items}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={renderItem}
        drawDistance={DRAW_DISTANCE}
        // A newly saved match would otherwise be inserted above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Column gap="sm" style={styles.listHeader}>
            <ReminderBanner />
            {hiddenCount > 0 && <HiddenMatchesNotice hiddenCount={hiddenCount} />}
            <HiddenLinksButton />
            {matches.length > 0 && <HistorySummaryCard matches={matches} summary={summary} />}
          </Column>
        }
        ListEmptyComponent={
          <NoResults
            filters={filters}
            otherSquadCount={history.otherSquadCount}
            onClearNeedsScore={() => setIsNeedsScoreOnly(false)}
            onShowAllSquads={() => setIsAllSquads(true)}
          />
        }
      />
    </Screen>
  );
}

export function MatchesScreen() {
  const hasMatches = useFocusedDatabase((state) => state.matches.size > 0);
  const isAwaitingFirstSync = useIsAwaitingFirstSync();
  if (hasMatches) return <MatchHistory />;
  return (
    <Screen header={<MatchesHeader subtitle="Line-ups and scores" />}>
      <ReminderBanner />
      {isAwaitingFirstSync ? <SkeletonList /> : <NoMatches />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  listHeader: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
