import type { SharedValue } from 'react-native-reanimated';

export function isMousePrimary(): boolean {
  return false;
}

/** On a phone, an active gesture already stops the scroll view. */
export const useTouchScrollLock: (isLocked: SharedValue<boolean>) => void = () => {};
