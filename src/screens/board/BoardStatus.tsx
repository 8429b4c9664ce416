import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { layoutStyles, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { getFirstName } from '@/domain/names';
import type { LineupPlayer } from '@/domain/records';
import type { SaveWarning } from '@/domain/saveWarnings';
import { MIN_TOUCH_SIZE, spacing, type ColourName } from '@/theme';

interface BoardStatusProps {
  warnings: readonly SaveWarning[];
  selectedPlayer: LineupPlayer | undefined;
  onRemove(): void;
}

function getStatus({ warnings, selectedPlayer }: BoardStatusProps): {
  icon: IconName;
  colour: ColourName;
  message: string;
} {
  const [firstWarning, ...otherWarnings] = warnings;
  if (selectedPlayer) {
    const message = `Tap a slot for ${getFirstName(selectedPlayer.name)}, or a player to swap`;
    return { icon: 'swap-horizontal', colour: 'text', message };
  }
  if (firstWarning) {
    const suffix = otherWarnings.length > 0 ? ` · ${otherWarnings.length} more to check` : '';
    return { icon: 'alert-circle', colour: 'warning', message: firstWarning.title + suffix };
  }
  return { icon: 'move', colour: 'textMuted', message: 'Tap a player, or hold and drag' };
}

/** One line above the buttons: what to do next, or what Save would warn about. */
export function BoardStatus(props: BoardStatusProps) {
  const { selectedPlayer, onRemove } = props;
  const { icon, colour, message } = getStatus(props);
  return (
    <Row style={[styles.status, selectedPlayer && layoutStyles.spread]}>
      <Row style={layoutStyles.shrink}>
        <Icon name={icon} size={16} colour={colour} />
        <Text
          variant="caption"
          colour={colour}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={layoutStyles.shrink}
        >
          {message}
        </Text>
      </Row>
      {selectedPlayer && (
        <Button
          label="Remove"
          aria-label={`Remove ${selectedPlayer.name} from this match`}
          variant="plain"
          size="small"
          onPress={onRemove}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  status: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
