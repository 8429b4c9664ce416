import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import { layoutStyles } from './layout';
import { ScrollArea } from './ScrollArea';

interface ScreenProps {
  /** A `TabHeader`, a `StackHeader` or a custom header; it stays fixed. */
  header: ReactNode;
  /** Stays fixed above the keyboard, the tab bar or the home indicator. */
  footer?: ReactNode;
  /** False when `children` scroll by themselves, such as a FlashList. */
  isScrollable?: boolean;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  children,
}: PropsWithChildren<ScreenProps>) {
  const insets = useSafeAreaInsets();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isInTabs ? 0 : insets.bottom;
  return (
    // The offset lets the keyboard cover the bottom inset.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={layoutStyles.fill}
    >
      <View style={[layoutStyles.fill, { paddingBottom: bottomInset }]}>
        {header}
        {isScrollable ? (
          <ScrollArea>{children}</ScrollArea>
        ) : (
          <View style={layoutStyles.fill}>{children}</View>
        )}
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
