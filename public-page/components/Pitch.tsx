import type { TeamSheet } from '@/domain/teamSheet';

export function Pitch(_props: { sheet: TeamSheet }) {
  return <div className="turf" />;
}
