import { useEffect } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  clamp,
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useFrameCallback,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

const EDGE_SIZE = 72;
const MAX_SPEED_PER_MS = 0.7;
/** A drag that starts near an edge must move this far towards it before the board scrolls. */
const MIN_TRANSLATION = 12;

/** Returns points per millisecond, rising from 0 to the maximum across each edge zone. */
export function getScrollSpeed(
  pointerY: number,
  translationY: number,
  viewportHeight: number,
): number {
  'worklet';
  if (Math.abs(translationY) < MIN_TRANSLATION) return 0;
  const edgeDistance = translationY > 0 ? viewportHeight - pointerY : pointerY;
  return Math.sign(translationY) * clamp(1 - edgeDistance / EDGE_SIZE, 0, 1) * MAX_SPEED_PER_MS;
}

interface AutoScrollOptions {
  isEnabled: boolean;
  /** The pointer's first position, relative to the top of the viewport. */
  startY: SharedValue<number>;
  translation: SharedValue<{ x: number; y: number }>;
}

/** Scrolls while the pointer rests near an edge. Spread `scrollViewProps` on an `Animated.ScrollView`. */
export function useAutoScroll({ isEnabled, startY, translation }: AutoScrollOptions) {
  const ref = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const viewportHeight = useSharedValue(0);
  const contentHeight = useSharedValue(0);

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    const translationY = translation.get().y;
    const speed = getScrollSpeed(startY.get() + translationY, translationY, viewportHeight.get());
    const maxOffset = Math.max(0, contentHeight.get() - viewportHeight.get());
    const offset = clamp(scrollOffset.get() + speed * (timeSincePreviousFrame ?? 0), 0, maxOffset);
    if (offset === scrollOffset.get()) return;
    scrollOffset.set(offset);
    scrollTo(ref, 0, offset, false);
  }, false);
  useEffect(() => frameCallback.setActive(isEnabled), [frameCallback, isEnabled]);

  const onScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    scrollOffset.set(contentOffset.y),
  );
  return {
    scrollOffset,
    scrollViewProps: {
      ref,
      onScroll,
      scrollEventThrottle: 16,
      onLayout: ({ nativeEvent }: LayoutChangeEvent) =>
        viewportHeight.set(nativeEvent.layout.height),
      onContentSizeChange: (_width: number, height: number) => contentHeight.set(height),
    },
  };
}
