import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): unknown;
  /** `tab` switches views; `radio` edits a value. */
  role?: 'tab' | 'radio';
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  role = 'tab',
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role={role}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              colour={isSelected ? 'text' : 'textMuted'}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours, shadows, isDark }) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.chip + 3,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: isDark ? colours.surface : colours.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.chip - 1,
  },
  selected: { backgroundColor: isDark ? colours.border : colours.surface, boxShadow: shadows.card },
}));
