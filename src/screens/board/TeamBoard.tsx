import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { scrollProps } from '@/components/ScrollArea';
import { StackHeader } from '@/components/StackHeader';
import { hasTeams } from '@/domain/matchState';
import type { MatchInput } from '@/domain/records';
import type { SaveWarningKind } from '@/domain/saveWarnings';
import { useTeams } from '@/hooks/useTeams';
import { useShare } from '@/screens/sharing/useShare';
import { MAX_CONTENT_WIDTH, spacing } from '@/theme';

import { computeBoardLayout } from './boardLayout';
import { BoardStatus } from './BoardStatus';
import { KICKOFF_ROW_HEIGHT, KickoffRow } from './KickoffRow';
import { LineupGrid } from './LineupGrid';
import { TotalsPanel } from './TotalsPanel';
import { useBoardDrag } from './useBoardDrag';
import { useBoardEditor } from './useBoardEditor';
import { useSaveWarnings } from './useSaveWarnings';
import { useWarnings } from './useWarnings';

const KICKOFF_WARNING_KINDS: readonly SaveWarningKind[] = [
  'pastKickoffWithoutScore',
  'futureKickoffWithScore',
  'duplicateMatch',
];

interface TeamBoardProps {
  title: string;
  saveLabel: string;
  match: MatchInput;
  benchCaption?: string;
  onChange(match: MatchInput): unknown;
  /** `action` is what Match Detail should open afterwards. */
  onSave(match: MatchInput, action?: 'score'): Promise<void>;
}

export function TeamBoard({
  title,
  saveLabel,
  match,
  benchCaption,
  onChange,
  onSave,
}: TeamBoardProps) {
  const { lineup } = match;
  const teams = useTeams(match);
  const warnings = useWarnings(match);
  const saveWithWarnings = useSaveWarnings();
  const { shareTeamSheet } = useShare();

  // The estimate makes the first frame correct; only a desktop scroll bar changes the measured width.
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Math.min(windowWidth, MAX_CONTENT_WIDTH) - 2 * spacing.lg);
  const layout = useMemo(
    () => computeBoardLayout(lineup, width, fontScale),
    [lineup, width, fontScale],
  );

  const editor = useBoardEditor(match, layout.cells, onChange);
  const drag = useBoardDrag({
    layout,
    boardTop: KICKOFF_ROW_HEIGHT,
    onPress: editor.pressCell,
    onDrop: editor.moveCell,
  });
  const previewLineup =
    drag.source && drag.target ? editor.getLineupAfterMove(drag.source, drag.target) : lineup;

  function saveMatch() {
    return saveWithWarnings({
      match,
      backLabel: 'Back to teams',
      onSave,
      onChange: editor.changeMatch,
      onEdit: (field, current) =>
        field === 'score' ? onSave(current, 'score') : editor.editKickoff(current),
    });
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <StackHeader
            title={title}
            actions={
              <>
                <IconButton
                  icon="arrow-undo-outline"
                  label="Undo"
                  disabled={!editor.canUndo}
                  onPress={editor.undoChange}
                />
                <IconButton
                  icon="share-outline"
                  label="Share teams"
                  onPress={() => shareTeamSheet(match)}
                />
              </>
            }
          />
          <TotalsPanel lineup={previewLineup} teams={teams} />
        </>
      }
      footer={
        <>
          <BoardStatus
            warnings={warnings}
            selectedPlayer={editor.selectedCell?.player}
            onRemove={editor.removeSelectedPlayer}
          />
          <ButtonRow>
            <Button
              label="Re-balance"
              icon="shuffle"
              variant="secondary"
              disabled={lineup.teamA.length + lineup.teamB.length < 2}
              onPress={editor.rebalanceSides}
            />
            <Button label={saveLabel} disabled={!hasTeams(match)} onPress={saveMatch} />
          </ButtonRow>
        </>
      }
    >
      <Animated.ScrollView
        {...scrollProps}
        {...drag.scrollViewProps}
        contentContainerStyle={styles.content}
      >
        <KickoffRow
          match={match}
          hasWarning={warnings.some(({ kind }) => KICKOFF_WARNING_KINDS.includes(kind))}
          onPress={() => editor.editKickoff(match)}
        />
        {/* A covered web screen reports a width of 0. */}
        <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
          <LineupGrid
            match={match}
            layout={layout}
            drag={drag}
            selectedCell={editor.selectedCell}
            markedPlayerIds={new Set(warnings.flatMap(({ playerIds = [] }) => playerIds))}
            benchCaption={benchCaption}
            onEditTeam={editor.editTeam}
          />
        </View>
      </Animated.ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
