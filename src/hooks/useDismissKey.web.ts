import { useEffect, useEffectEvent } from 'react';

/** Calls `onDismiss` on the Escape key while `isEnabled`. */
export function useDismissKey(isEnabled: boolean, onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!isEnabled) return;
    const handleKeyDown = (event: KeyboardEvent) => {
      if (event.key === 'Escape') dismiss();
    };
    // The capture phase, because a focused TextInput stops propagation.
    document.addEventListener('keydown', handleKeyDown, true);
    return () => document.removeEventListener('keydown', handleKeyDown, true);
  }, [isEnabled]);
}
