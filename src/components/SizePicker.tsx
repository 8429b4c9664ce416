import { View } from 'react-native';

import { MAX_TEAM_SIZE, MIN_TEAM_SIZE } from '@/domain/limits';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

const SIZES = Array.from(
  { length: MAX_TEAM_SIZE - MIN_TEAM_SIZE + 1 },
  (_, index) => MIN_TEAM_SIZE + index,
);

export function SizePicker({
  value,
  onChange,
}: {
  value: number;
  onChange(size: number): unknown;
}) {
  const styles = useOptionStyles();
  return (
    <View role="radiogroup" aria-label="Players a side" style={styles.row}>
      {SIZES.map((size) => {
        const isSelected = size === value;
        return (
          <Touchable
            key={size}
            role="radio"
            aria-label={`${size}-a-side`}
            aria-checked={isSelected}
            hitSlop={spacing.xs / 2}
            onPress={() => onChange(size)}
            style={[styles.option, isSelected ? styles.selected : styles.unselected]}
          >
            <Text
              variant="number"
              colour={isSelected ? 'textInverse' : 'textMuted'}
              maxFontSizeMultiplier={1.2}
            >
              {isSelected ? `${size}-a-side` : size}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** The look of a row of exclusive options. */
export const useOptionStyles = createThemedStyles(({ colours }) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  option: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
  },
  unselected: {
    flex: 1,
    backgroundColor: colours.surface,
    boxShadow: `inset 0 0 0 1px ${colours.border}`,
  },
  selected: { paddingHorizontal: spacing.md, backgroundColor: colours.surfaceInverse },
}));
