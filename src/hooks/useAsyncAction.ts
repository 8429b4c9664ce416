import { useRef, useState } from 'react';

import { showErrorToast } from '@/components/toast';

/**
 * Wraps an event handler. While a promise that `action` returned is pending, `isPending` is true
 * and further calls are ignored. A rejection is shown as a toast.
 */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => unknown,
) {
  const [isPending, setIsPending] = useState(false);
  // State alone would admit a second call in the same frame.
  const isPendingRef = useRef(false);

  function updatePending(value: boolean) {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function runAction(...parameters: Parameters): void {
    if (isPendingRef.current) return;
    const result = action(...parameters);
    if (!(result instanceof Promise)) return;
    updatePending(true);
    result.catch(showErrorToast).finally(() => updatePending(false));
  }

  return { runAction, isPending };
}
