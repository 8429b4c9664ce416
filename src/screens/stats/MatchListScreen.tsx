import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/layout';
import { MatchCard } from '@/components/MatchCard';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { scrollProps } from '@/components/ScrollArea';
import { SectionHeader } from '@/components/Section';
import type { Match } from '@/domain/records';
import { formatCount } from '@/domain/text';
import { getHistoryCutoff } from '@/domain/tiers';
import { useNow } from '@/hooks/useNow';
import { useDatabase } from '@/store/appContext';
import { selectTier } from '@/store/selectors';
import { spacing } from '@/theme';

interface MatchListScreenProps extends PropsWithChildren {
  header: ReactNode;
  matches: readonly Match[];
}

/** A screen of figures (`children`) above the matches that they are derived from. */
export function MatchListScreen({ header, matches, children }: MatchListScreenProps) {
  const navigation = useNavigation();
  const cutoff = getHistoryCutoff(useDatabase(selectTier), useNow());
  const visibleMatches = useMemo(
    () => matches.filter(({ kickoff }) => kickoff >= cutoff),
    [matches, cutoff],
  );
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
          hiddenCount > 0 ? (
            <Notice
              icon="lock-closed"
              title={`${formatCount(hiddenCount, 'older match', 'older matches')} hidden`}
              message="Older matches are kept, and count in the figures above."
              action={{ label: 'Upgrade', onPress: () => navigation.navigate('Upgrade') }}
            />
          ) : null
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
