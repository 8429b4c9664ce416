import type { StyleProp, ViewStyle } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, radii } from '@/theme';

import { MAX_CELL_FONT_SCALE } from './boardLayout';

interface EmptySlotProps {
  /** "Reds" or "the bench". */
  destination: string;
  /** The player who would move here; without one, the slot adds a player. */
  movingPlayerName?: string;
  isTarget?: boolean;
  style: StyleProp<ViewStyle>;
  onPress(): unknown;
}

export function EmptySlot({
  destination,
  movingPlayerName,
  isTarget,
  style,
  onPress,
}: EmptySlotProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={
        movingPlayerName
          ? `Move here: ${movingPlayerName} to ${destination}`
          : `Add a player to ${destination}`
      }
      onPress={onPress}
      style={[
        styles.slot,
        !!movingPlayerName && styles.available,
        isTarget && styles.target,
        style,
      ]}
    >
      {movingPlayerName ? (
        <Text
          variant="label"
          colour={isTarget ? 'onFill' : 'primaryText'}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        >
          Move here
        </Text>
      ) : (
        <Icon name="add" colour="textMuted" />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colours.borderStrong,
  },
  available: { borderColor: colours.primaryText, backgroundColor: colours.primaryTint },
  target: { borderColor: colours.primary, backgroundColor: colours.primary },
}));
