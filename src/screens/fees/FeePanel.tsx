import type { Match } from '@/domain/records';

export function FeePanel(_props: { match: Match }) {
  return null;
}
