import { MAX_TEAM_SIZE, MIN_TEAM_SIZE } from './limits';
import { shuffle, type Random } from './random';

export const MIN_BALANCE_PLAYER_COUNT = 2;

interface AutoSelectOptions<Player> {
  squadPlayers: readonly Player[];
  selectedPlayers: readonly Player[];
  size: number;
  random: Random;
}

/** Draws up to 2 x `size` from `selectedPlayers` when they are more, else from `squadPlayers`. */
export function drawPlayers<Player>({
  squadPlayers,
  selectedPlayers,
  size,
  random,
}: AutoSelectOptions<Player>): Player[] {
  const candidates = selectedPlayers.length > 2 * size ? selectedPlayers : squadPlayers;
  return shuffle(candidates, random).slice(0, 2 * size);
}

export interface SizeOption {
  size: number;
  sideCounts: [number, number];
  benchCount: number;
}

/** Lists the largest valid size for `playerCount`, then everyone playing if that differs from it. */
export function listSizeOptions(playerCount: number): SizeOption[] {
  const options: SizeOption[] = [];
  const smallerCount = Math.floor(playerCount / 2);
  const largerCount = playerCount - smallerCount;
  const hasValidSize = smallerCount >= MIN_TEAM_SIZE;
  if (hasValidSize) {
    const benchCount = playerCount - 2 * smallerCount;
    options.push({ size: smallerCount, sideCounts: [smallerCount, smallerCount], benchCount });
  }
  if (!hasValidSize || largerCount > smallerCount) {
    const size = Math.min(MAX_TEAM_SIZE, Math.max(MIN_TEAM_SIZE, largerCount));
    options.push({ size, sideCounts: [largerCount, smallerCount], benchCount: 0 });
  }
  return options;
}

/** Returns "10 needed", "10 needed, 3 short" or "10 needed, 1 on the bench". */
export function formatRequiredCount(selectedCount: number, size: number): string {
  const surplus = selectedCount - 2 * size;
  const required = `${2 * size} needed`;
  if (surplus > 0) return `${required}, ${surplus} on the bench`;
  return surplus < 0 && selectedCount > 0 ? `${required}, ${-surplus} short` : required;
}
