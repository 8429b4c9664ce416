import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/store/appContext';
import type { DatabaseState } from '@/store/databaseState';

/** Like `useDatabase`, but a mounted screen that is not focused neither selects nor renders. */
export function useFocusedDatabase<Result>(selector: (state: DatabaseState) => Result): Result {
  const { store } = useApp().database;
  const isFocused = useIsFocused();
  const stateAtBlur = useMemo(() => (isFocused ? null : store.getState()), [isFocused, store]);
  return useStore(store, (state) => selector(stateAtBlur ?? state));
}
