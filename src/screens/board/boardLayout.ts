import { LINEUP_GROUPS, type LineupGroup } from '@/domain/lineup';
import type { Slot } from '@/domain/lineupEdits';
import type { Lineup, LineupPlayer } from '@/domain/records';
import { spacing } from '@/theme';

// Every cell is positioned by arithmetic in one container. A player therefore stays the same view
// in any group and can animate between them, and the UI thread can hit-test without measuring.

export const MAX_CELL_FONT_SCALE = 1.5;
export const CELL_LINE_HEIGHT = 17;
export const CELL_GAP = 6;
export const PANEL_PADDING = 7;
export const PANEL_GAP = spacing.sm;
export const NO_CELL = -1;

export interface Point {
  x: number;
  y: number;
}

export interface Frame extends Point {
  width: number;
  height: number;
}

export interface Cell extends Slot {
  /** Follows the player between slots. */
  key: string;
  frame: Frame;
  /** Undefined in the empty slot that ends each group. */
  player: LineupPlayer | undefined;
}

export interface HitArea extends Frame {
  cellIndex: number;
  isDraggable: boolean;
}

export interface BoardLayout {
  width: number;
  height: number;
  panels: Record<LineupGroup, Frame>;
  /** The height of a cell, and of the header above a panel's first cell. */
  cellHeight: number;
  cells: Cell[];
  /** In order of priority. */
  hitAreas: HitArea[];
}

/** Leaves room for a name on two lines. */
export function getCellHeight(fontScale: number): number {
  const scale = Math.min(Math.max(fontScale, 1), MAX_CELL_FONT_SCALE);
  return Math.ceil(2 * CELL_LINE_HEIGHT * scale) + spacing.md;
}

function expandFrame({ x, y, width, height }: Frame, margin: number): Frame {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

function createHitAreas(cells: readonly Cell[], panels: BoardLayout['panels']): HitArea[] {
  const cellAreas = cells.map(({ frame, player }, cellIndex) => ({
    ...expandFrame(frame, CELL_GAP / 2),
    cellIndex,
    isDraggable: player !== undefined,
  }));
  // The rest of a panel stands for its empty slot.
  const panelAreas = LINEUP_GROUPS.map((group) => ({
    ...expandFrame(panels[group], PANEL_GAP / 2),
    cellIndex: cells.findIndex((cell) => cell.group === group && !cell.player),
    isDraggable: false,
  }));
  return [...cellAreas, ...panelAreas];
}

export function computeBoardLayout(lineup: Lineup, width: number, fontScale: number): BoardLayout {
  const cellHeight = getCellHeight(fontScale);
  const rowStride = cellHeight + CELL_GAP;
  const columnWidth = (width - PANEL_GAP) / 2;
  const columnStride = columnWidth + PANEL_GAP;
  const getPanelHeight = (rowCount: number) =>
    cellHeight + rowCount * rowStride - CELL_GAP + PANEL_PADDING;

  const sideHeight = getPanelHeight(Math.max(lineup.teamA.length, lineup.teamB.length) + 1);
  const benchHeight = getPanelHeight(Math.ceil((lineup.bench.length + 1) / 2));
  const panels = {
    teamA: { x: 0, y: 0, width: columnWidth, height: sideHeight },
    teamB: { x: columnStride, y: 0, width: columnWidth, height: sideHeight },
    bench: { x: 0, y: sideHeight + PANEL_GAP, width, height: benchHeight },
  };

  // A stored line-up can hold one player twice.
  const occurrenceCounts = new Map<string, number>();
  function createKey(id: string): string {
    const count = (occurrenceCounts.get(id) ?? 0) + 1;
    occurrenceCounts.set(id, count);
    return `${id}:${count}`;
  }

  const cells = LINEUP_GROUPS.flatMap((group) =>
    [...lineup[group], undefined].map((player, index) => {
      const columnCount = group === 'bench' ? 2 : 1;
      const frame = {
        x: panels[group].x + PANEL_PADDING + (index % columnCount) * columnStride,
        y: panels[group].y + cellHeight + Math.floor(index / columnCount) * rowStride,
        width: columnWidth - 2 * PANEL_PADDING,
        height: cellHeight,
      };
      return { key: player ? createKey(player.id) : group, group, index, frame, player };
    }),
  );
  const height = panels.bench.y + benchHeight;
  return { width, height, panels, cellHeight, cells, hitAreas: createHitAreas(cells, panels) };
}

export function findHitArea(hitAreas: readonly HitArea[], { x, y }: Point): HitArea | undefined {
  'worklet';
  return hitAreas.find(
    (area) => x >= area.x && x < area.x + area.width && y >= area.y && y < area.y + area.height,
  );
}
