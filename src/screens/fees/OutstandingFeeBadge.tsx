import type { Match } from '@/domain/records';

export function OutstandingFeeBadge(_props: { match: Match }) {
  return null;
}
