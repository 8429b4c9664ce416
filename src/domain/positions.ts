import type { Position } from './fields';

export const POSITION_LABELS: Record<Position, string> = {
  gk: 'Goalkeeper',
  outfield: 'Outfield',
  any: 'Anywhere',
};
