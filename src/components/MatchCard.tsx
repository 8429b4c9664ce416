import type { Match } from '@/domain/records';

export function MatchCard(_props: { match: Match }) {
  return null;
}
