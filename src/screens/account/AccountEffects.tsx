import { useEffect } from 'react';
import * as z from 'zod';

import { showErrorToast, showToast } from '@/components/toast';
import { navigationRef } from '@/navigation/navigationRef';
import { useApp, type AppContextValue } from '@/store/appContext';
import { hasGuestData, openGuestDatabase } from '@/store/guestData';
import { definePreference } from '@/store/preferences';
import { GUEST_OWNER_ID } from '@/store/storageFormat';

const uploadOfferedPreference = definePreference('guestUploadOffered', z.boolean(), false);

async function offerGuestUpload({ services, session, database }: AppContextValue): Promise<void> {
  if (database.ownerId === GUEST_OWNER_ID) return;
  if (uploadOfferedPreference.selectValue(database.getState())) return;
  const guest = await openGuestDatabase(services);
  if (!hasGuestData(guest.getState()) || session.store.getState().database !== database) return;
  navigationRef.navigate('GuestUpload');
  await uploadOfferedPreference.setValue(database, true);
}

/** Offers the guest upload after a sign-in, and closes the account's screens after a sign-out. */
export function AccountEffects() {
  const app = useApp();

  useEffect(() => {
    offerGuestUpload(app).catch(showErrorToast);
  }, [app]);

  useEffect(
    () =>
      app.session.store.subscribe(({ account }, previous) => {
        if (!previous.account || previous.account.id === account?.id) return;
        // Another tab or device can end the session while any screen is open.
        navigationRef.reset({ routes: [{ name: 'Tabs', params: { screen: 'Settings' } }] });
        if (!account) showToast({ message: 'You’re signed out.' });
      }),
    [app.session],
  );

  return null;
}
