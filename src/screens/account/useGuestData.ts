import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { showErrorToast } from '@/components/toast';
import { useApp, useSession } from '@/store/appContext';
import type { DatabaseState } from '@/store/databaseState';
import { openGuestDatabase } from '@/store/guestData';

/** Reads the guest's records whenever the screen gains focus. Null while loading and for a guest. */
export function useGuestData(): DatabaseState | null {
  const { services } = useApp();
  const isSignedIn = useSession((state) => state.account !== null);
  const [guestData, setGuestData] = useState<DatabaseState | null>(null);
  useFocusEffect(
    useCallback(() => {
      if (!isSignedIn) return;
      openGuestDatabase(services).then((guest) => setGuestData(guest.getState()), showErrorToast);
    }, [services, isSignedIn]),
  );
  return isSignedIn ? guestData : null;
}
