import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { fontFamilies, useTheme } from '@/theme';
import {
  SHIRT_OUTLINE_PATH,
  SHIRT_SHADE_COLOUR,
  SHIRT_SHADE_PATH,
  SHIRT_VIEW_BOX,
} from '@/theme/artwork';
import { getReadableColour, mixColours } from '@/theme/contrast';

interface ShirtProps {
  /** "#RRGGBB". */
  colour: string;
  size?: number;
  initials?: string;
  /** True on a gradient or the pitch, where the outline must be light in both themes. */
  isOnFill?: boolean;
}

export const Shirt = memo(function Shirt({ colour, size = 28, initials, isOnFill }: ShirtProps) {
  const { colours, isDark } = useTheme();
  const outline =
    isOnFill || isDark
      ? mixColours(colour, colours.onFill, 0.5)
      : mixColours(colour, colours.text, 0.25);
  return (
    <View aria-hidden style={[styles.shirt, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox={SHIRT_VIEW_BOX} style={StyleSheet.absoluteFill}>
        <Path
          d={SHIRT_OUTLINE_PATH}
          fill={colour}
          stroke={outline}
          strokeWidth={64 / size}
          strokeLinejoin="round"
        />
        <Path d={SHIRT_SHADE_PATH} fill={SHIRT_SHADE_COLOUR} />
      </Svg>
      {!!initials && (
        <Text
          allowFontScaling={false}
          style={[styles.initials, { color: getReadableColour(colour), fontSize: size * 0.31 }]}
        >
          {initials}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  shirt: { alignItems: 'center', justifyContent: 'center' },
  initials: { fontFamily: fontFamilies.condensed, zIndex: 1 },
});
