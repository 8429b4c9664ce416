import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCardItem } from '@/components/Card';
import { scrollProps } from '@/components/ScrollArea';
import { SectionHeader } from '@/components/Section';
import { Text } from '@/components/Text';
import type { SignupRow } from '@/domain/signupPreview';
import { formatCount } from '@/domain/text';
import { spacing } from '@/theme';

type PreviewItem =
  | { type: 'heading'; key: string; title: string; detail: string }
  | { type: string; key: string; content: SignupRow | string; index: number; count: number };

function buildSection(
  title: string,
  detail: string,
  contents: readonly (SignupRow | string)[],
): PreviewItem[] {
  if (contents.length === 0) return [];
  const items = contents.map((content, index) => ({
    type: title,
    key: typeof content === 'string' ? `ignored-${index}` : content.key,
    content,
    index,
    count: contents.length,
  }));
  return [{ type: 'heading', key: title, title, detail }, ...items];
}

/** A row's section follows its default resolution, so that answering never moves it. */
function buildItems(rows: readonly SignupRow[], ignoredTexts: readonly string[]): PreviewItem[] {
  const filterRows = (kind?: string) => rows.filter((row) => row.defaultResolution?.kind === kind);
  const [questionRows, newRows, matchedRows] = [
    filterRows(undefined),
    filterRows('new'),
    filterRows('existing'),
  ];
  return [
    ...buildSection('Who is this?', formatCount(questionRows.length, 'question'), questionRows),
    ...buildSection('New players', 'Rate each out of 10', newRows),
    ...buildSection('Matched', formatCount(matchedRows.length, 'player'), matchedRows),
    ...buildSection('Ignored', formatCount(ignoredTexts.length, 'line'), ignoredTexts),
  ];
}

interface SignupPreviewListProps {
  rows: readonly SignupRow[];
  ignoredTexts: readonly string[];
  header: ReactElement;
  renderRow(row: SignupRow): ReactNode;
}

export function SignupPreviewList({
  rows,
  ignoredTexts,
  header,
  renderRow,
}: SignupPreviewListProps) {
  function renderItem({ item }: { item: PreviewItem }) {
    if (!('content' in item)) {
      return (
        <View style={styles.heading}>
          <SectionHeader title={item.title} detail={item.detail} />
        </View>
      );
    }
    return (
      <ListCardItem index={item.index} count={item.count}>
        {typeof item.content === 'string' ? (
          <Text variant="caption" colour="textMuted" numberOfLines={3} style={styles.ignored}>
            {item.content}
          </Text>
        ) : (
          renderRow(item.content)
        )}
      </ListCardItem>
    );
  }

  return (
    <FlashList
      {...scrollProps}
      data={buildItems(rows, ignoredTexts)}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
      renderItem={renderItem}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  ignored: { paddingVertical: spacing.md },
});
