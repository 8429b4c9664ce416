import { useContext, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useDismissKey } from '@/hooks/useDismissKey';
import { createThemedStyles, radii, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Column, layoutStyles, Row } from './layout';
import { ScrollArea } from './ScrollArea';
import { IsTopSheetContext } from './SheetHost';
import { Text } from './Text';

const ENTRY_OFFSET = 320;
const DISMISS_DISTANCE = 90;
const SPRING = { damping: 32, stiffness: 380, mass: 0.9, overshootClamping: true };

export interface SheetFrameProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Stays visible above the keyboard while the content scrolls. */
  footer?: ReactNode;
  /** False when `children` scroll by themselves; the sheet then takes the full height. */
  isScrollable?: boolean;
  onClose(): void;
}

export function SheetFrame({
  title,
  subtitle,
  footer,
  isScrollable = true,
  onClose,
  children,
}: SheetFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useDismissKey(useContext(IsTopSheetContext), onClose);
  // A phone does not announce the dialog role.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  const offset = useSharedValue(useReducedMotion() ? 0 : ENTRY_OFFSET);
  useEffect(() => offset.set(withSpring(0, SPRING)), [offset]);
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - offset.get() / ENTRY_OFFSET),
  }));
  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }, isCompleted) => {
      offset.set(withSpring(0, SPRING));
      if (isCompleted && translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
    });

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={layoutStyles.fill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.xxl }]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            !isScrollable && layoutStyles.fill,
            { paddingBottom: insets.bottom + spacing.lg },
            panelStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              <Row style={styles.titleRow}>
                <Column fill style={styles.titles}>
                  <Text role="heading" variant="heading" maxFontSizeMultiplier={1.5}>
                    {title}
                  </Text>
                  {!!subtitle && (
                    <Text colour="textMuted" maxFontSizeMultiplier={1.5}>
                      {subtitle}
                    </Text>
                  )}
                </Column>
                <IconButton icon="close" label="Close" colour="textMuted" onPress={onClose} />
              </Row>
            </View>
          </GestureDetector>
          {!isScrollable && <View style={[layoutStyles.fill, styles.content]}>{children}</View>}
          {isScrollable && !!children && (
            <ScrollArea style={styles.scrollArea} contentContainerStyle={styles.content}>
              {children}
            </ScrollArea>
          )}
          {!!footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  scrim: { backgroundColor: colours.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    backgroundColor: colours.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: { paddingLeft: spacing.xl, paddingRight: spacing.sm, paddingBottom: spacing.xs },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colours.border,
  },
  titleRow: { alignItems: 'flex-start' },
  titles: { paddingTop: spacing.sm, gap: 2 },
  scrollArea: { flexGrow: 0 },
  content: {
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    gap: spacing.lg,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.md },
}));
