/**
 * Returns the exact minimum rating gap of `players` in sides that differ by at most one and, given
 * two or more goalkeepers, each have one. It is a subset-sum table and shares no code with the app.
 */
export function computeMinimumGap(players) {
  const sideSize = Math.floor(players.length / 2);
  const goalkeeperCount = players.filter(({ position }) => position === 'gk').length;

  // Bit `sum` of table[count][keepers] is set when such a side can total `sum` half-points.
  const table = Array.from({ length: sideSize + 1 }, () => Array(goalkeeperCount + 1).fill(0n));
  table[0][0] = 1n;
  for (const { rating, position } of players) {
    const addedKeepers = position === 'gk' ? 1 : 0;
    for (let count = sideSize; count >= 1; count--) {
      for (let keepers = addedKeepers; keepers <= goalkeeperCount; keepers++) {
        table[count][keepers] |= table[count - 1][keepers - addedKeepers] << BigInt(rating * 2);
      }
    }
  }

  const validSums = goalkeeperCount >= 2 ? table[sideSize].slice(1, -1) : table[sideSize];
  const sumBits = validSums.reduce((union, sums) => union | sums, 0n);
  const total = players.reduce((sum, { rating }) => sum + rating, 0);
  const gaps = [...sumBits.toString(2)]
    .reverse()
    .flatMap((bit, halfPoints) => (bit === '1' ? Math.abs(total - halfPoints) : []));
  return Math.min(...gaps);
}
