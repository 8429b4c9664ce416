import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { MAX_TEAM_SIZE, MIN_TEAM_SIZE } from '@/domain/limits';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

const SIZES = Array.from(
  { length: MAX_TEAM_SIZE - MIN_TEAM_SIZE + 1 },
  (_, index) => MIN_TEAM_SIZE + index,
);
/** In a narrower window, the options keep the minimum touch size and the row scrolls. */
const MIN_UNSCROLLED_WINDOW_WIDTH = 380;

export function SizePicker({
  value,
  onChange,
}: {
  value: number;
  onChange(size: number): unknown;
}) {
  const styles = useOptionStyles();
  const scrollRef = useRef<ScrollView>(null);
  const isNarrow = useWindowDimensions().width < MIN_UNSCROLLED_WINDOW_WIDTH;

  function scrollToOption({ nativeEvent: { layout } }: LayoutChangeEvent) {
    scrollRef.current?.scrollTo({ x: Math.max(0, layout.x - 2 * MIN_TOUCH_SIZE) });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label="Players a side"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      style={scrollStyles.viewport}
      contentContainerStyle={[styles.row, scrollStyles.content]}
    >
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
            onLayout={(event) => isSelected && scrollToOption(event)}
            style={[
              styles.option,
              isSelected ? styles.selected : styles.unselected,
              isNarrow && scrollStyles.option,
            ]}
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
    </ScrollView>
  );
}

const scrollStyles = StyleSheet.create({
  viewport: { flexGrow: 0 },
  content: { flexGrow: 1 },
  // `hitSlop` covers the gap.
  option: { minWidth: MIN_TOUCH_SIZE - spacing.xs },
});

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
    borderWidth: 1,
    borderColor: colours.border,
  },
  selected: { paddingHorizontal: spacing.md, backgroundColor: colours.surfaceInverse },
}));
