import { Button } from '@/components/Button';
import { Card, Divider } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, layoutStyles, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { findClosingSwap } from '@/domain/lateChange';
import { getRatingGap, listLineupPlayers } from '@/domain/lineup';
import { getShortNames } from '@/domain/names';
import type { Lineup } from '@/domain/records';

interface SwapSuggestionProps {
  lineup: Lineup;
  onChange(lineup: Lineup): void;
}

function SwapSuggestion({ lineup, onChange }: SwapSuggestionProps) {
  const swap = findClosingSwap(lineup);
  if (!swap?.swappedPlayer) {
    return (
      <Text variant="caption" colour="textMuted">
        {getRatingGap(lineup) === 0
          ? 'The sides are dead level.'
          : 'No single swap brings the sides closer.'}
      </Text>
    );
  }
  const shortNames = getShortNames(listLineupPlayers(lineup));
  const label = `Swap ${shortNames.get(swap.player.id)} with ${shortNames.get(swap.swappedPlayer.id)}`;
  return (
    <Row gap="md">
      <Column fill>
        <Text variant="label">{label}</Text>
        <Text variant="caption" colour="textMuted">
          Cuts the gap to {getRatingGap(swap.lineup)}.
        </Text>
      </Column>
      <Button
        label="Swap"
        aria-label={label}
        icon="swap-horizontal"
        variant="secondary"
        size="small"
        onPress={() => onChange(swap.lineup)}
      />
    </Row>
  );
}

/** What has changed, as the chat will read it, and the swap that would close the new gap. */
export function ChangeCard({
  changes,
  ...suggestionProps
}: SwapSuggestionProps & { changes: readonly string[] }) {
  return (
    <Card>
      <Column gap="sm">
        {changes.map((change, index) => (
          <Row key={index}>
            <Icon name="checkmark-circle" colour="successText" />
            <Text variant="strong" style={layoutStyles.fill}>
              {change}
            </Text>
          </Row>
        ))}
      </Column>
      <Divider />
      <SwapSuggestion {...suggestionProps} />
    </Card>
  );
}
