import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListCardItem } from '@/components/Card';
import { Column } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { scrollProps } from '@/components/ScrollArea';
import { Text } from '@/components/Text';
import { FREE_STATS_ROW_COUNT } from '@/domain/limits';
import { useDatabase } from '@/store/appContext';
import { selectTier } from '@/store/selectors';
import { spacing } from '@/theme';

interface RankedListProps<Row> {
  rows: readonly Row[];
  /** The number of leading rows that `header` already displays. */
  headerRowCount?: number;
  /** The plural noun of a row, for the upgrade notice. */
  rowNoun: string;
  header: ReactNode;
  footnote?: string;
  renderRow(row: Row): ReactNode;
}

/** A virtualised ranking, cut to the top rows on the free tier. */
export function RankedList<Row>({
  rows,
  headerRowCount = 0,
  rowNoun,
  header,
  footnote,
  renderRow,
}: RankedListProps<Row>) {
  const navigation = useNavigation();
  const isLimited = useDatabase(selectTier) === 'free' && rows.length > FREE_STATS_ROW_COUNT;
  const listedRows = rows.slice(headerRowCount, isLimited ? FREE_STATS_ROW_COUNT : undefined);
  return (
    <FlashList
      {...scrollProps}
      data={listedRows}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <ListCardItem index={index} count={listedRows.length}>
          {renderRow(item)}
        </ListCardItem>
      )}
      ListHeaderComponent={
        <Column gap="md" style={listedRows.length > 0 && styles.header}>
          {header}
        </Column>
      }
      ListFooterComponent={
        <Column gap="md" style={styles.footer}>
          {isLimited && (
            <Notice
              icon="lock-closed"
              title={`See all ${rows.length} ${rowNoun}`}
              message={`The free plan shows the top ${FREE_STATS_ROW_COUNT}. Upgrading opens every table, partnership and rivalry.`}
              action={{ label: 'Upgrade', onPress: () => navigation.navigate('Upgrade') }}
            />
          )}
          {rows.length > 0 && !!footnote && (
            <Text variant="caption" colour="textMuted" align="center">
              {footnote}
            </Text>
          )}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
