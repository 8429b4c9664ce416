import type { Match } from '@/domain/records';

export function RepliesPanel(_props: { match: Match }) {
  return null;
}
