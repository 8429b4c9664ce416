import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useGoBack } from '@/hooks/useGoBack';

/** Closes the screen as soon as it is focused while `shouldLeave` is true. */
export function useLeaveWhen(shouldLeave: boolean): void {
  const goBack = useEffectEvent(useGoBack());
  const isFocused = useIsFocused();
  useEffect(() => {
    if (shouldLeave && isFocused) goBack();
  }, [shouldLeave, isFocused]);
}
