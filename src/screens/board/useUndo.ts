import { useState } from 'react';

import { showErrorToast } from '@/components/toast';

/**
 * Records each version that is passed to `setValue`. `changeValue` reads no state, so an open sheet
 * can keep calling the instance that it captured.
 */
export function useUndo<Value>(initialValue: Value, setValue: (value: Value) => unknown) {
  const [versions, setVersions] = useState([initialValue]);
  const previousValue = versions.at(-2);

  function storeValue(value: Value) {
    Promise.resolve(setValue(value)).catch(showErrorToast);
  }

  return {
    canUndo: previousValue !== undefined,
    changeValue(value: Value) {
      setVersions((current) => [...current, value]);
      storeValue(value);
    },
    undoChange() {
      if (previousValue === undefined) return;
      setVersions(versions.slice(0, -1));
      storeValue(previousValue);
    },
  };
}
