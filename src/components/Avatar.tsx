import { StyleSheet, Text, View } from 'react-native';

import { getInitials } from '@/domain/names';
import { fontFamilies, radii, useTheme } from '@/theme';
import { avatarColourPairs } from '@/theme/palette';

function getColourPair(name: string) {
  const hash = [...name].reduce((sum, character) => sum + (character.codePointAt(0) ?? 0), 0);
  return avatarColourPairs[hash % avatarColourPairs.length] ?? avatarColourPairs[0];
}

export function Avatar({ name, size = 36 }: { name: string; size?: number }) {
  const [tint, shade] = getColourPair(name);
  const [backgroundColor, color] = useTheme().isDark ? [shade, tint] : [tint, shade];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Text allowFontScaling={false} style={[styles.initials, { color, fontSize: size * 0.37 }]}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
  initials: { fontFamily: fontFamilies.bold },
});
