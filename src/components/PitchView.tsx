import type { TeamSheet } from '@/domain/teamSheet';

export function PitchView(_props: { sheet: TeamSheet }) {
  return null;
}
