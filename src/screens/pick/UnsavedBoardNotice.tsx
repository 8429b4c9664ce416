import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { confirmAction } from '@/components/confirmAction';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { formatRelativeKickoff } from '@/domain/fixtures';
import type { MatchInput } from '@/domain/records';
import { joinDetails } from '@/domain/text';
import { useFocusedDatabase } from '@/hooks/useFocusedDatabase';
import { useNow } from '@/hooks/useNow';
import { useApp, useDatabase } from '@/store/appContext';
import { discardBoard, selectBoard } from '@/store/board';
import { spacing } from '@/theme';

function UnsavedBoardRow({ match }: { match: MatchInput }) {
  const navigation = useNavigation();
  const { database } = useApp();
  const kickoffLabel = formatRelativeKickoff(match.kickoff, useNow());
  const squadName = useDatabase(({ squads }) => squads.size > 1 && squads.get(match.squadId)?.name);

  async function confirmAndDiscardBoard() {
    const isConfirmed = await confirmAction({
      title: 'Discard these teams?',
      message: 'They haven’t been saved. Your ticks stay as they are.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await discardBoard(database);
  }

  return (
    <Card style={styles.card}>
      <Column fill>
        <ListRow
          leading={<IconTile icon="shirt" tone="accent" />}
          title="Back to your teams"
          subtitle={joinDetails(['Not saved', squadName, kickoffLabel])}
          trailing={null}
          onPress={() => navigation.navigate('TeamBoard')}
        />
      </Column>
      <IconButton
        icon="close"
        label="Discard teams"
        colour="textMuted"
        onPress={confirmAndDiscardBoard}
      />
    </Card>
  );
}

/** Leads back to teams that were balanced and not saved. Renders nothing without them. */
export function UnsavedBoardNotice() {
  const board = useFocusedDatabase(selectBoard);
  return board && <UnsavedBoardRow match={board.match} />;
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: 0,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
});
