import type { Match } from '@/domain/records';

export function FeeSummaryCard(_props: { match: Match; onPress(): void }) {
  return null;
}
