import { View, type StyleProp, type ViewStyle } from 'react-native';

import { GoalkeeperBadge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { isGoalkeeper } from '@/domain/lineup';
import type { LineupPlayer } from '@/domain/records';
import { getPlayerRowProps } from '@/screens/players/playerRowProps';
import { createThemedStyles, radii, spacing } from '@/theme';

import { CELL_LINE_HEIGHT, MAX_CELL_FONT_SCALE } from './boardLayout';

export type ChipState = 'idle' | 'selected' | 'target' | 'changed';

const STATE_LABELS = { idle: '', selected: ', selected', target: '', changed: ', changed' };

interface PlayerChipProps {
  player: LineupPlayer;
  /** The team's name, or "Bench". */
  groupName: string;
  state: ChipState;
  isOnBench?: boolean;
  hasWarning?: boolean;
  hint?: string;
  style?: StyleProp<ViewStyle>;
  onPress(): unknown;
}

export function PlayerChip({
  player,
  groupName,
  state,
  isOnBench,
  hasWarning,
  hint,
  style,
  onPress,
}: PlayerChipProps) {
  const styles = useStyles();
  const label = `${getPlayerRowProps(player)['aria-label']}, ${groupName}${STATE_LABELS[state]}`;
  return (
    <Touchable
      aria-label={hasWarning ? `${label}, needs checking` : label}
      accessibilityHint={hint}
      onPress={onPress}
      style={[styles.chip, isOnBench && styles.bench, state !== 'idle' && styles[state], style]}
    >
      <Row fill gap="xs">
        <Text
          variant="label"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          style={styles.name}
        >
          {player.name}
        </Text>
        {isGoalkeeper(player) && <GoalkeeperBadge />}
      </Row>
      <Text variant="number" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
        {player.rating}
      </Text>
      {hasWarning && (
        <View style={styles.mark}>
          <Icon name="alert-circle" size={16} colour="warning" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colours, shadows, isDark }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: 6,
    borderRadius: radii.chip,
    borderWidth: 2,
    borderColor: colours.transparent,
    backgroundColor: isDark ? colours.surfaceMuted : colours.surface,
  },
  bench: { backgroundColor: colours.surfaceMuted },
  selected: { borderColor: colours.primaryText, boxShadow: shadows.raised },
  target: {
    borderColor: colours.primaryText,
    borderStyle: 'dashed',
    backgroundColor: colours.primaryTint,
  },
  changed: { borderColor: colours.successText, backgroundColor: colours.successTint },
  name: { flexShrink: 1, minWidth: 0, fontSize: 14, lineHeight: CELL_LINE_HEIGHT },
  mark: {
    position: 'absolute',
    top: -6,
    left: -6,
    borderRadius: radii.pill,
    backgroundColor: colours.surface,
  },
}));
