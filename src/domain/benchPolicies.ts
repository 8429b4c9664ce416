import type { BenchPolicy } from './fields';

export const BENCH_POLICIES: Record<BenchPolicy, { label: string; description: string }> = {
  fewestGames: { label: 'Fewest games sit out', description: 'Regulars keep their place.' },
  mostGames: { label: 'Most games sit out', description: 'Everyone takes a turn.' },
};
