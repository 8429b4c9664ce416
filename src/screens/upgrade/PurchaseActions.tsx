import { useEffect, useState } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { getErrorMessage } from '@/domain/errors';
import type { SubscriptionOffer } from '@/services/billing';
import { playSuccessHaptic } from '@/services/haptics';
import { useApp, useSession } from '@/store/appContext';
import { purchaseSubscription, restoreSubscription } from '@/store/purchases';

type OfferState = SubscriptionOffer | 'loading' | 'failed' | 'notOnSale';

function useOffer() {
  const { billing } = useApp().services;
  const [offer, setOffer] = useState<OfferState>('loading');
  useEffect(() => {
    if (offer !== 'loading') return;
    billing.getOffer().then(
      (result) => setOffer(result ?? 'notOnSale'),
      () => setOffer('failed'),
    );
  }, [billing, offer]);
  return { offer, reloadOffer: () => setOffer('loading') };
}

export function PurchaseActions({ onSignIn }: { onSignIn(): void }) {
  const app = useApp();
  const isGuest = useSession((state) => state.account === null);
  const isOnline = useSession((state) => state.isOnline);
  const { offer, reloadOffer } = useOffer();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runStoreAction(action: typeof purchaseSubscription | typeof restoreSubscription) {
    setErrorMessage(null);
    try {
      if ((await action(app)) !== false) playSuccessHaptic();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  if (offer === 'notOnSale') {
    return (
      <Notice
        icon="information-circle"
        title="Not on sale yet"
        message="Subscriptions are not on sale in this build."
      />
    );
  }
  if (isGuest) return <Button label="Sign in to upgrade" onPress={onSignIn} />;
  if (offer === 'failed') {
    return (
      <Notice
        icon="alert-circle"
        tone="danger"
        message="Couldn’t reach the app store."
        action={{ label: 'Try again', onPress: reloadOffer }}
      />
    );
  }
  const isDisabled = !isOnline || offer === 'loading';
  return (
    <>
      {errorMessage !== null && <Notice icon="alert-circle" tone="danger" message={errorMessage} />}
      {!isOnline && (
        <Notice
          icon="cloud-offline"
          tone="warning"
          title="Needs connection"
          message="You can upgrade once you’re back online."
        />
      )}
      <Button
        label={offer === 'loading' ? 'Upgrade' : `Upgrade for ${offer.priceLabel}`}
        isBusy={offer === 'loading'}
        disabled={isDisabled}
        onPress={() => runStoreAction(purchaseSubscription)}
      />
      <Button
        label="Restore purchase"
        variant="plain"
        size="small"
        disabled={isDisabled}
        onPress={() => runStoreAction(restoreSubscription)}
      />
    </>
  );
}
