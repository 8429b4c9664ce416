import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  useAnimatedStyle,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { layoutStyles, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { LINEUP_GROUPS, type LineupGroup, type Side } from '@/domain/lineup';
import type { MatchInput } from '@/domain/records';
import { useTeams } from '@/hooks/useTeams';
import { spacing } from '@/theme';

import {
  MAX_CELL_FONT_SCALE,
  type BoardLayout,
  type Cell,
  type Frame,
  type Point,
} from './boardLayout';
import { EmptySlot } from './EmptySlot';
import { PlayerChip } from './PlayerChip';
import { TeamHeading, TeamPanel } from './TeamPanel';
import type { BoardDrag } from './useBoardDrag';
import { useRenderWindow } from './useRenderWindow';

const MOVE_TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };
const LIFTED_SCALE = 1.05;

interface AnimatedCellProps extends PropsWithChildren {
  frame: Frame;
  boardHeight: number;
  /** Given only while this cell is dragged, so that the others do no work on each frame. */
  displacement: SharedValue<Point> | undefined;
}

function AnimatedCell({ frame, boardHeight, displacement, children }: AnimatedCellProps) {
  const { x, y, width, height } = frame;
  const animatedStyle = useAnimatedStyle(() => {
    const offset = displacement?.get();
    return {
      transform: [
        { translateX: offset ? x + offset.x : withTiming(x, MOVE_TIMING) },
        {
          translateY: offset
            ? clamp(y + offset.y, 0, boardHeight - height)
            : withTiming(y, MOVE_TIMING),
        },
        { scale: withTiming(offset ? LIFTED_SCALE : 1, MOVE_TIMING) },
      ],
    };
  });
  return (
    <Animated.View
      style={[styles.cell, displacement && styles.lifted, { width, height }, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

function toPositionStyle({ x, y, width, height }: Frame) {
  return { position: 'absolute', left: x, top: y, width, height } as const;
}

interface LineupGridProps {
  match: MatchInput;
  layout: BoardLayout;
  drag: BoardDrag;
  selectedCell: Cell | undefined;
  markedPlayerIds: ReadonlySet<string>;
  benchCaption: string | undefined;
  onEditTeam(side: Side): void;
}

export function LineupGrid({
  match,
  layout,
  drag,
  selectedCell,
  markedPlayerIds,
  benchCaption,
  onEditTeam,
}: LineupGridProps) {
  const teams = useTeams(match);
  const movingCell = drag.source ?? selectedCell;
  // The bench can hold nearly 200 players, so only those near the viewport are mounted.
  const isInRenderWindow = useRenderWindow(drag.scrollOffset);
  const renderedCells = layout.cells.filter(
    (cell) =>
      cell.group !== 'bench' || !cell.player || cell === movingCell || isInRenderWindow(cell.frame),
  );

  function renderHeader(group: LineupGroup) {
    const key = `${group}-header`;
    const style = toPositionStyle({ ...layout.panels[group], height: layout.cellHeight });
    if (group === 'bench') {
      return (
        <Row key={key} style={[style, styles.benchHeader]}>
          <Text
            role="heading"
            variant="label"
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            style={layoutStyles.fill}
          >
            Bench
          </Text>
          <Text variant="caption" colour="textMuted" maxFontSizeMultiplier={1.2}>
            {benchCaption}
          </Text>
        </Row>
      );
    }
    const playerCount = match.lineup[group].length;
    return (
      <Touchable
        key={key}
        aria-label={`${teams[group].name}, ${playerCount} of ${match.size}`}
        accessibilityHint="Changes the team’s name and shirt"
        feedback="fade"
        style={style}
        onPress={() => onEditTeam(group)}
      >
        <TeamHeading team={teams[group]} playerCount={playerCount} size={match.size} isEditable />
      </Touchable>
    );
  }

  function renderCell(cell: Cell) {
    const { key, group, frame, player } = cell;
    const incomingName = movingCell?.group === group ? undefined : movingCell?.player?.name;
    if (!player) {
      return (
        <EmptySlot
          key={key}
          destination={group === 'bench' ? 'the bench' : teams[group].name}
          movingPlayerName={incomingName}
          isTarget={cell === drag.target}
          style={toPositionStyle(frame)}
          onPress={() => drag.pressCell(cell)}
        />
      );
    }
    return (
      <AnimatedCell
        key={key}
        frame={frame}
        boardHeight={layout.height}
        displacement={cell === drag.source ? drag.displacement : undefined}
      >
        <PlayerChip
          player={player}
          groupName={group === 'bench' ? 'Bench' : teams[group].name}
          state={cell === movingCell ? 'selected' : cell === drag.target ? 'target' : 'idle'}
          isOnBench={group === 'bench'}
          hasWarning={markedPlayerIds.has(player.id)}
          hint={incomingName ? `Swaps with ${incomingName}` : 'Selects this player to move'}
          style={layoutStyles.fill}
          onPress={() => drag.pressCell(cell)}
        />
      </AnimatedCell>
    );
  }

  return (
    <GestureDetector gesture={drag.gesture} touchAction="pan-y">
      <View collapsable={false} style={{ height: layout.height }}>
        {LINEUP_GROUPS.map((group) => (
          <TeamPanel
            key={group}
            colour={group === 'bench' ? undefined : teams[group].colour}
            style={toPositionStyle(layout.panels[group])}
          />
        ))}
        {/* One flat list, in reading order, so that a key keeps its view across groups. */}
        {LINEUP_GROUPS.flatMap((group) => [
          renderHeader(group),
          ...renderedCells.filter((cell) => cell.group === group).map(renderCell),
        ])}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute', top: 0, left: 0, zIndex: 1 },
  lifted: { zIndex: 2 },
  benchHeader: { paddingHorizontal: spacing.lg },
});
