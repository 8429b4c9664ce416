import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Frame } from './boardLayout';

/** The scroll distance between two renders, and the overscan on both sides of the viewport. */
const WINDOW_STEP = 300;

/** Returns a predicate that is true for a frame in or near the viewport. */
export function useRenderWindow(scrollOffset: SharedValue<number>): (frame: Frame) => boolean {
  const { height } = useWindowDimensions();
  const [windowOffset, setWindowOffset] = useState(0);
  useAnimatedReaction(
    () => Math.round(scrollOffset.get() / WINDOW_STEP) * WINDOW_STEP,
    (offset, previousOffset) => {
      if (offset !== (previousOffset ?? 0)) scheduleOnRN(setWindowOffset, offset);
    },
  );
  return (frame) =>
    frame.y + frame.height >= windowOffset - WINDOW_STEP &&
    frame.y <= windowOffset + height + WINDOW_STEP;
}
