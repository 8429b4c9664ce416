import { SIDES, type Side } from './lineup';
import { getInitials, getShortNames } from './names';
import type { SheetPlayer, TeamSheet } from './teamSheet';

/** The height of a shirt and its label, in points. Markers of this height never overlap. */
export const MARKER_HEIGHT = 48;

const MAX_LANDSCAPE_SIDE_SIZE = 5;
const LANDSCAPE_HEIGHT = 244;
const ROW_HEIGHT = MARKER_HEIGHT + 6;
const GOAL_LINE_PADDING = 12;
const MAX_ROW_LENGTH = 4;
const ROW_WIDTH = 0.94;

/** The centre and maximum width of a marker, as fractions of the pitch's width and height. */
interface Slot {
  x: number;
  y: number;
  width: number;
}

export interface PitchMarker extends Slot, SheetPlayer {
  side: Side;
  /** The shortest form of `name` that is unique on the pitch. */
  label: string;
  initials: string;
}

export interface PitchLayout {
  /** Team A is on the left in `landscape`, and at the top in `portrait`. */
  orientation: 'landscape' | 'portrait';
  /** In points; the width is that of the container. */
  height: number;
  markers: PitchMarker[];
}

const GOAL_SLOT = { x: 0.11, y: 0.5, width: 0.2 };
const SWEEPER_SLOT = { x: 0.17, y: 0.5, width: 0.2 };
const STRIKER_SLOT = { x: 0.36, y: 0.5, width: 0.26 };
const BACK_SLOTS = [0.165, 0.835].map((y) => ({ x: 0.24, y, width: 0.32 }));
const FRONT_SLOTS = [0.37, 0.63].map((y) => ({ x: 0.385, y, width: 0.22 }));

/** Indexed by the number of outfield players. */
const LANDSCAPE_OUTFIELD_SLOTS: readonly Slot[][] = [
  [],
  [STRIKER_SLOT],
  FRONT_SLOTS,
  [...BACK_SLOTS, STRIKER_SLOT],
  [...BACK_SLOTS, ...FRONT_SLOTS],
  [SWEEPER_SLOT, ...BACK_SLOTS, ...FRONT_SLOTS],
];

function getLandscapeSlots(players: readonly SheetPlayer[]): Slot[] {
  const goalSlots = players[0]?.isGoalkeeper ? [GOAL_SLOT] : [];
  return [...goalSlots, ...(LANDSCAPE_OUTFIELD_SLOTS[players.length - goalSlots.length] ?? [])];
}

/** Returns the player count of each row from the goal outwards, such as [1, 4, 3, 3]. */
function getRowLengths(players: readonly SheetPlayer[]): number[] {
  const goalkeeperCount = players[0]?.isGoalkeeper ? 1 : 0;
  const outfieldCount = players.length - goalkeeperCount;
  const rowCount = Math.max(
    Math.min(3, Math.ceil(outfieldCount / 3)),
    Math.ceil(outfieldCount / MAX_ROW_LENGTH),
  );
  const outfieldRows = Array.from({ length: rowCount }, (_, rowIndex) =>
    Math.ceil((outfieldCount - rowIndex) / rowCount),
  );
  return [goalkeeperCount, ...outfieldRows];
}

function getPortraitSlots(players: readonly SheetPlayer[], height: number): Slot[] {
  const rowLengths = getRowLengths(players);
  const rowHeight = (height / 2 - GOAL_LINE_PADDING) / rowLengths.length;
  return rowLengths.flatMap((rowLength, rowIndex) =>
    Array.from({ length: rowLength }, (_, columnIndex) => ({
      x: 0.5 + ROW_WIDTH * ((columnIndex + 0.5) / rowLength - 0.5),
      y: (GOAL_LINE_PADDING + (rowIndex + 0.5) * rowHeight) / height,
      width: ROW_WIDTH / Math.max(rowLength, 2) - 0.01,
    })),
  );
}

/**
 * Positions both sides on a pitch that is at least 288 points wide. Each side lists its goalkeeper
 * first, as `buildTeamSheet` does; a side without one leaves the goal empty.
 */
export function computePitchLayout(sheet: Pick<TeamSheet, Side>): PitchLayout {
  const sides = SIDES.map((side) => sheet[side].players);
  const isLandscape = sides.every((players) => players.length <= MAX_LANDSCAPE_SIDE_SIZE);
  const rowCount = Math.max(...sides.map((players) => getRowLengths(players).length));
  const height = isLandscape ? LANDSCAPE_HEIGHT : 2 * (GOAL_LINE_PADDING + rowCount * ROW_HEIGHT);
  const labels = getShortNames(sides.flat().map(({ name }) => ({ id: name, name })));

  const markers = SIDES.flatMap((side) => {
    const { players } = sheet[side];
    const slots = isLandscape ? getLandscapeSlots(players) : getPortraitSlots(players, height);
    return players.map((player, index) => {
      const slot = slots[index] ?? STRIKER_SLOT;
      const mirrored = isLandscape ? { x: 1 - slot.x } : { y: 1 - slot.y };
      return {
        ...player,
        ...slot,
        ...(side === 'teamB' && mirrored),
        side,
        label: labels.get(player.name) ?? player.name,
        initials: getInitials(player.name),
      };
    });
  });
  return { orientation: isLandscape ? 'landscape' : 'portrait', height, markers };
}
