import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { confirmDiscard } from '@/components/confirmAction';

/**
 * Asks before the screen is removed while `hasChanges` is true. Call the returned function before
 * navigating away after a successful save.
 */
export function useUnsavedChangesGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const isExitAllowedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isExitAllowedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function allowExit() {
    isExitAllowedRef.current = true;
  };
}
