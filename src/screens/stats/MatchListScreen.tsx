import { FlashList } from '@shopify/flash-list';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/layout';
import { MatchCard } from '@/components/MatchCard';
import { Screen } from '@/components/Screen';
import { scrollProps } from '@/components/ScrollArea';
import { SectionHeader } from '@/components/Section';
import { takeMatchesSince } from '@/domain/history';
import type { Match } from '@/domain/records';
import { useHistoryCutoff } from '@/hooks/useHistoryCutoff';
import { HiddenMatchesNotice } from '@/screens/matches/HiddenMatchesNotice';
import { spacing } from '@/theme';

interface MatchListScreenProps extends PropsWithChildren {
  header: ReactNode;
  /** Newest first. */
  matches: readonly Match[];
}

/** A screen of figures (`children`) above the matches that they are derived from. */
export function MatchListScreen({ header, matches, children }: MatchListScreenProps) {
  const cutoff = useHistoryCutoff();
  const visibleMatches = useMemo(() => takeMatchesSince(matches, cutoff), [matches, cutoff]);
  const hiddenCount = matches.length - visibleMatches.length;
  return (
    <Screen header={header} isScrollable={false}>
      <FlashList
        {...scrollProps}
        data={visibleMatches}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <MatchCard match={item} />
          </View>
        )}
        ListHeaderComponent={
          <Column gap="lg" style={styles.header}>
            {children}
            {matches.length > 0 && (
              <SectionHeader title="Matches" detail={`${matches.length} played`} />
            )}
          </Column>
        }
        ListFooterComponent={
          hiddenCount > 0 ? <HiddenMatchesNotice hiddenCount={hiddenCount} /> : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  header: { paddingBottom: spacing.sm },
  item: { paddingBottom: spacing.md },
});
