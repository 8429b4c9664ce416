import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playImpactHaptic } from '@/services/haptics';

import { findHitArea, NO_CELL, type BoardLayout, type Cell, type Point } from './boardLayout';
import { isMousePrimary, useTouchScrollLock } from './pointer';
import { useAutoScroll } from './useAutoScroll';

const LONG_PRESS_DURATION_MS = 220;
const DRAG_SLOP = 8;
const SCROLL_SLOP = 14;
/** A browser follows the release of a drag with a click on the dragged cell. */
const CLICK_SUPPRESSION_MS = 100;
const ORIGIN: Point = { x: 0, y: 0 };

interface BoardDragOptions {
  layout: BoardLayout;
  /** The distance from the top of the scrolled content to the board. */
  boardTop: number;
  onPress(cell: Cell): void;
  onDrop(source: Cell, target: Cell): void;
}

/** A long press or a horizontal pan starts a drag; the scroll view handles a vertical pan. */
function createPanGestures() {
  const immediatePan = Gesture.Pan().withTestId('board-pan');
  return [
    Gesture.Pan().withTestId('board-long-press').activateAfterLongPress(LONG_PRESS_DURATION_MS),
    isMousePrimary()
      ? immediatePan.minDistance(DRAG_SLOP)
      : immediatePan
          .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
          .failOffsetY([-SCROLL_SLOP, SCROLL_SLOP]),
  ];
}

/** Tracks a drag on the UI thread; React renders only when the source or target cell changes. */
export function useBoardDrag({ layout, boardTop, onPress, onDrop }: BoardDragOptions) {
  const { cells, hitAreas } = layout;
  const [sourceIndex, setSourceIndex] = useState(NO_CELL);
  const [targetIndex, setTargetIndex] = useState(NO_CELL);
  const [isPressSuppressed, setIsPressSuppressed] = useState(false);

  const isDragging = useSharedValue(false);
  const start = useSharedValue({ board: ORIGIN, screen: ORIGIN, scrollOffset: 0 });
  /** The pointer's movement on the screen. */
  const translation = useSharedValue(ORIGIN);
  const startY = useDerivedValue(() => boardTop + start.get().board.y - start.get().scrollOffset);
  const { scrollOffset, scrollViewProps } = useAutoScroll({
    isEnabled: sourceIndex !== NO_CELL,
    startY,
    translation,
  });
  /** The pointer's movement on the board, which scrolls beneath it. */
  const displacement = useDerivedValue(() => ({
    x: translation.get().x,
    y: translation.get().y + scrollOffset.get() - start.get().scrollOffset,
  }));
  useTouchScrollLock(isDragging);

  function findCellIndex({ x, y }: Point): number {
    'worklet';
    const { board } = start.get();
    return findHitArea(hitAreas, { x: board.x + x, y: board.y + y })?.cellIndex ?? NO_CELL;
  }

  useAnimatedReaction(
    () => (isDragging.get() ? findCellIndex(displacement.get()) : NO_CELL),
    (index, previousIndex) => {
      if (index !== (previousIndex ?? NO_CELL)) scheduleOnRN(setTargetIndex, index);
    },
  );

  function beginDrag(index: number) {
    setIsPressSuppressed(true);
    playImpactHaptic();
    setSourceIndex(index);
  }

  function endDrag(startIndex: number, endIndex: number) {
    setTimeout(() => setIsPressSuppressed(false), CLICK_SUPPRESSION_MS);
    setSourceIndex(NO_CELL);
    const [source, target] = [cells[startIndex], cells[endIndex]];
    if (!source || !target) return;
    // A release on the same cell is a slow tap.
    if (source === target) onPress(source);
    else if (source.group !== target.group) onDrop(source, target);
  }

  const gestures = createPanGestures().map((gesture) =>
    gesture
      .maxPointers(1)
      .onTouchesDown(({ changedTouches: [touch] }, stateManager) => {
        'worklet';
        if (!touch || !findHitArea(hitAreas, touch)?.isDraggable) stateManager.fail();
      })
      .onBegin(({ x, y, absoluteX, absoluteY }) => {
        'worklet';
        if (isDragging.get()) return;
        start.set({
          board: { x, y },
          screen: { x: absoluteX, y: absoluteY },
          scrollOffset: scrollOffset.get(),
        });
        translation.set(ORIGIN);
      })
      .onStart(() => {
        'worklet';
        const area = findHitArea(hitAreas, start.get().board);
        if (!area?.isDraggable) return;
        isDragging.set(true);
        scheduleOnRN(beginDrag, area.cellIndex);
      })
      .onUpdate(({ absoluteX, absoluteY }) => {
        'worklet';
        const { screen } = start.get();
        translation.set({ x: absoluteX - screen.x, y: absoluteY - screen.y });
      })
      .onEnd(({ absoluteX, absoluteY }, isCompleted) => {
        'worklet';
        if (!isDragging.get()) return;
        isDragging.set(false);
        // From the event, because `displacement` can be a frame behind it.
        const { screen, scrollOffset: startOffset } = start.get();
        const y = absoluteY - screen.y + scrollOffset.get() - startOffset;
        const endIndex = isCompleted ? findCellIndex({ x: absoluteX - screen.x, y }) : NO_CELL;
        scheduleOnRN(endDrag, findCellIndex(ORIGIN), endIndex);
      }),
  );

  const source = cells[sourceIndex];
  const hoveredCell = cells[targetIndex];
  return {
    gesture: Gesture.Race(...gestures),
    scrollViewProps,
    scrollOffset,
    displacement,
    source,
    target: source && hoveredCell?.group !== source.group ? hoveredCell : undefined,
    pressCell: (cell: Cell) => (isPressSuppressed ? undefined : onPress(cell)),
  };
}

export type BoardDrag = ReturnType<typeof useBoardDrag>;
