import { Badge } from '@/components/Badge';
import { formatGapLabel } from '@/domain/balance';
import { getRatingGap } from '@/domain/lineup';
import type { Lineup } from '@/domain/records';
import { MAX_FAIR_GAP } from '@/domain/saveWarnings';
import type { MatchTeams } from '@/domain/teamStyles';

const MAX_LEVEL_GAP = 1;
const MAX_LABEL_LENGTH = 14;

interface GapBadgeProps {
  lineup: Lineup;
  teams: MatchTeams;
  isOnFill?: boolean;
}

export function GapBadge({ lineup, teams, isOnFill }: GapBadgeProps) {
  const gap = getRatingGap(lineup);
  const fullLabel = formatGapLabel(lineup, teams);
  // Truncating a long team name would cut off the number.
  const label = fullLabel.length > MAX_LABEL_LENGTH ? `Gap of ${gap}` : fullLabel;
  if (gap > MAX_FAIR_GAP) return <Badge label={label} tone="caution" icon="alert-circle" />;
  if (gap > MAX_LEVEL_GAP) return <Badge label={label} tone={isOnFill ? 'onFill' : 'neutral'} />;
  return <Badge label={label} tone="accent" icon="checkmark-circle" />;
}
