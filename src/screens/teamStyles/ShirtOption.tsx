import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Shirt } from '@/components/Shirt';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, radii, spacing } from '@/theme';

export function ShirtOptionGroup({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View role="radiogroup" aria-label={label} style={useStyles().group}>
      {children}
    </View>
  );
}

interface ShirtOptionProps {
  name: string;
  colour: string;
  isSelected: boolean;
  /** Omits the visible name. */
  isCompact?: boolean;
  onPress(): unknown;
}

export function ShirtOption({ name, colour, isSelected, isCompact, onPress }: ShirtOptionProps) {
  const styles = useStyles();
  return (
    <View style={isCompact ? styles.compactCell : styles.cell}>
      <Touchable
        role="radio"
        aria-label={name}
        aria-checked={isSelected}
        onPress={onPress}
        style={[styles.option, isSelected && styles.selected]}
      >
        <Shirt colour={colour} size={isCompact ? 28 : 40} />
        {!isCompact && (
          <Text
            variant="captionStrong"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {name}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { width: '25%', padding: 3 },
  compactCell: { width: '16.66%', padding: 3 },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.chip,
    borderWidth: 2,
    borderColor: colours.surfaceMuted,
    backgroundColor: colours.surfaceMuted,
  },
  selected: { borderColor: colours.primaryText, backgroundColor: colours.primaryTint },
}));
