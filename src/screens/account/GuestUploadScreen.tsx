import { useState } from 'react';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SkeletonList } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { getErrorMessage } from '@/domain/errors';
import { useGoBack } from '@/hooks/useGoBack';
import { useApp, useDatabase, useSession } from '@/store/appContext';
import type { DatabaseState } from '@/store/databaseState';
import { hasGuestData, planGuestUpload, type GuestUploadPlan } from '@/store/guestData';
import { uploadGuestData } from '@/store/guestUpload';
import { firstSyncPreference, selectSyncQueue } from '@/store/syncStatus';

import { GuestPlayerChooser } from './GuestPlayerChooser';
import { RecordCounts } from './RecordCounts';
import { SignInRequiredScreen } from './SignInRequiredScreen';
import { useGuestData } from './useGuestData';
import { useGuestRouteRemoval } from './useGuestRouteRemoval';
import { useLeaveWhen } from './useLeaveWhen';
import { useSyncStatus } from './useSyncStatus';

const TITLE = 'Bring your data';

function GuestUploadForm({ guestData }: { guestData: DatabaseState }) {
  const app = useApp();
  const goBack = useGoBack();
  // The plan depends on the account's players and tier, and the progress on its queue.
  const state = useDatabase((current) => current);
  const [chosenIds, setChosenIds] = useState<readonly string[] | null>(null);
  /** Fixed during an upload, which itself adds players to the account. */
  const [activePlan, setActivePlan] = useState<GuestUploadPlan | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isComplete, setIsComplete] = useState(false);
  useGuestRouteRemoval(guestData, state);
  useLeaveWhen(isComplete);

  const plan = activePlan ?? planGuestUpload(guestData, app.database);
  const playerIds = (chosenIds ?? plan.suggestedPlayerIds)
    .filter((id) => plan.candidates.some(({ player }) => player.id === id))
    .slice(0, plan.capacity);
  // The account's players decide how many more fit.
  const isAccountLoaded = firstSyncPreference.selectValue(state);
  const { status, queue } = useSyncStatus();

  async function uploadRecords() {
    setActivePlan(plan);
    setErrorMessage(null);
    try {
      await uploadGuestData(app, playerIds);
      const hasRejections = selectSyncQueue(app.database.getState()).rejected.length > 0;
      showToast({
        message: hasRejections
          ? 'Some of it didn’t upload. See Sync in Settings.'
          : 'Uploaded to your account.',
      });
      setIsComplete(true);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      setActivePlan(null);
    }
  }

  const failureTitle =
    errorMessage ?? (!isAccountLoaded && status === 'needsConnection' ? 'Needs connection' : null);
  return (
    <Screen
      header={<StackHeader title={TITLE} />}
      footer={
        <>
          {!!failureTitle && (
            <Notice
              icon="alert-circle"
              tone="danger"
              title={failureTitle}
              message="Everything is still on this device. Try again now, or later from Settings."
            />
          )}
          {activePlan && queue.waiting.length > 0 && (
            <Text variant="caption" colour="textMuted" align="center">
              Uploading, {queue.waiting.length} to go
            </Text>
          )}
          <ButtonRow>
            <Button label="Not now" variant="secondary" disabled={!!activePlan} onPress={goBack} />
            <Button
              label="Upload"
              icon="cloud-upload"
              disabled={!isAccountLoaded}
              onPress={uploadRecords}
            />
          </ButtonRow>
        </>
      }
    >
      <RecordCounts title="Saved on this device as a guest" records={guestData} />
      <Text colour="textMuted">
        Upload them to have them wherever you sign in. Until then they stay on this device.
      </Text>
      {isAccountLoaded ? (
        <GuestPlayerChooser
          plan={plan}
          playerIds={playerIds}
          disabled={!!activePlan}
          onChange={setChosenIds}
        />
      ) : (
        <SkeletonList />
      )}
    </Screen>
  );
}

export function GuestUploadScreen() {
  const goBack = useGoBack();
  const isSignedIn = useSession((state) => state.account !== null);
  const guestData = useGuestData();
  if (!isSignedIn) return <SignInRequiredScreen title={TITLE} />;
  if (guestData && hasGuestData(guestData)) return <GuestUploadForm guestData={guestData} />;
  return (
    <Screen header={<StackHeader title={TITLE} />}>
      {guestData ? (
        <EmptyState
          icon="cloud-done"
          title="Nothing to upload"
          message="There’s no guest data on this device."
        >
          <Button label="Done" variant="secondary" onPress={goBack} />
        </EmptyState>
      ) : (
        <SkeletonList />
      )}
    </Screen>
  );
}
