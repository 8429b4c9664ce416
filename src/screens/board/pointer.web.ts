import { useEffect } from 'react';
import type { SharedValue } from 'react-native-reanimated';

export function isMousePrimary(): boolean {
  return window.matchMedia('(pointer: fine)').matches;
}

/** Stops the browser from turning a vertical drag into a scroll, which would cancel the gesture. */
export function useTouchScrollLock(isLocked: SharedValue<boolean>): void {
  useEffect(() => {
    function handleTouchMove(event: TouchEvent) {
      if (isLocked.get() && event.cancelable) event.preventDefault();
    }
    // The browser honours only a listener that exists before the touch starts.
    document.addEventListener('touchmove', handleTouchMove, { passive: false });
    return () => document.removeEventListener('touchmove', handleTouchMove);
  }, [isLocked]);
}
