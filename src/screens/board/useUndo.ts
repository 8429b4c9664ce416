import { useState } from 'react';

import { showErrorToast } from '@/components/toast';

/**
 * Records each version that is passed to `setValue`. `changeValue` reads no state, so an open sheet
 * can keep calling the instance that it captured.
 */
export function useUndo<Value>(initialValue: Value, setValue: (value: Value) => unknown) {
  // A version keeps the `setValue` of its own render. A later one would compare it with newer stored
  // data, and treat a field that has synced since as an edit to revert.
  function createVersion(value: Value) {
    return { applyValue: () => void Promise.resolve(setValue(value)).catch(showErrorToast) };
  }

  const [versions, setVersions] = useState(() => [createVersion(initialValue)]);
  const previousVersion = versions.at(-2);

  return {
    canUndo: previousVersion !== undefined,
    changeValue(value: Value) {
      const version = createVersion(value);
      setVersions((current) => [...current, version]);
      version.applyValue();
    },
    undoChange() {
      if (!previousVersion) return;
      setVersions(versions.slice(0, -1));
      previousVersion.applyValue();
    },
  };
}
