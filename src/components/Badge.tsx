import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { toneColours, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  isCompact?: boolean;
}

export function Badge({ label, tone = 'neutral', icon, isCompact }: BadgeProps) {
  const { background, foreground } = toneColours[tone];
  const backgroundColor = useTheme().colours[background];
  return (
    <View style={[styles.badge, isCompact ? styles.compact : styles.regular, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} colour={foreground} />}
      <Text
        variant={isCompact ? 'micro' : 'captionStrong'}
        colour={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

export function GoalkeeperBadge() {
  return <Badge label="GK" tone="warning" isCompact />;
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  regular: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  compact: { paddingHorizontal: 5, paddingVertical: 2, borderRadius: radii.badge },
  label: { flexShrink: 1 },
});
