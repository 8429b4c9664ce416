import type { Ref } from 'react';
import { Platform, ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { spacing } from '@/theme';

/** The keyboard behaviour of every scrollable area; spread it on a FlashList too. */
export const scrollProps = {
  keyboardShouldPersistTaps: 'handled',
  // In a browser, focusing a field scrolls, which `on-drag` would answer by blurring the field.
  keyboardDismissMode: Platform.select({ ios: 'interactive', android: 'on-drag' } as const),
  // A keyboard user can scroll only a focusable region.
  tabIndex: Platform.select({ web: 0 } as const),
} as const;

/** A vertical scroll view with the standard screen padding and gap. */
export function ScrollArea({
  contentContainerStyle,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      {...scrollProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg, gap: spacing.lg },
});
