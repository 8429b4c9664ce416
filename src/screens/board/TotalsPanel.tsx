import { StyleSheet, useWindowDimensions } from 'react-native';

import { GradientPanel } from '@/components/GradientPanel';
import { Column, layoutStyles, Row } from '@/components/layout';
import { ProportionBar } from '@/components/ProportionBar';
import { Text } from '@/components/Text';
import { formatGapLabel } from '@/domain/balance';
import { SIDES, sumRatings, type Side } from '@/domain/lineup';
import type { Lineup } from '@/domain/records';
import type { MatchTeams } from '@/domain/teamStyles';
import { useScaledWidth } from '@/hooks/useScaledWidth';
import { spacing, useTheme } from '@/theme';
import { ensureGraphicContrast } from '@/theme/contrast';

import { GapBadge } from './GapBadge';

const MIN_REGULAR_WINDOW = { width: 360, height: 700 };

interface TotalsPanelProps {
  lineup: Lineup;
  teams: MatchTeams;
}

/** Both rating totals and the gap between them. */
export function TotalsPanel({ lineup, teams }: TotalsPanelProps) {
  const [, panelColour] = useTheme().gradients.scoreboard;
  const width = useScaledWidth();
  const { height } = useWindowDimensions();
  const isCompact = width < MIN_REGULAR_WINDOW.width || height < MIN_REGULAR_WINDOW.height;
  const hasRatings = SIDES.some((side) => sumRatings(lineup[side]) > 0);
  const getAlignment = (side: Side) => (side === 'teamA' ? 'left' : 'right');

  function renderTotal(side: Side) {
    return (
      <Text
        testID={`total-${side}`}
        variant={isCompact ? 'title' : 'numberLarge'}
        colour="onFill"
        align={getAlignment(side)}
        style={styles.total}
      >
        {sumRatings(lineup[side])}
      </Text>
    );
  }

  return (
    <GradientPanel
      gradient="scoreboard"
      accessible
      role="img"
      aria-label={`${SIDES.map((side) => `${teams[side].name} ${sumRatings(lineup[side])}`).join(', ')}. ${formatGapLabel(lineup, teams)}`}
      style={styles.panel}
    >
      <Column>
        <Row gap="xs">
          {renderTotal('teamA')}
          <GapBadge lineup={lineup} teams={teams} isOnFill />
          {renderTotal('teamB')}
        </Row>
        <Row>
          {SIDES.map((side) => (
            <Text
              key={side}
              variant="caption"
              colour="onFillMuted"
              align={getAlignment(side)}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={layoutStyles.fill}
            >
              {teams[side].name}
            </Text>
          ))}
        </Row>
      </Column>
      <ProportionBar
        segments={SIDES.map((side) => ({
          weight: hasRatings ? sumRatings(lineup[side]) : 1,
          colour: ensureGraphicContrast(teams[side].colour, panelColour),
        }))}
      />
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: 14,
  },
  total: { flexGrow: 1, flexShrink: 0, flexBasis: 64 },
});
