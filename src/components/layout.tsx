import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

/** Lays out children horizontally, centred on the cross axis. */
export function Row({ gap = 'sm', fill, wrap, style, ...props }: LayoutProps & { wrap?: boolean }) {
  return (
    <View
      style={[styles.row, { gap: spacing[gap] }, fill && styles.fill, wrap && styles.wrap, style]}
      {...props}
    />
  );
}

export function Column({ gap, fill, style, ...props }: LayoutProps) {
  return <View style={[gap && { gap: spacing[gap] }, fill && styles.fill, style]} {...props} />;
}

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  centred: { alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: layoutStyles.fill,
});
