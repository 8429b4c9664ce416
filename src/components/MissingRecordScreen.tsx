import { useGoBack } from '@/hooks/useGoBack';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { StackHeader } from './StackHeader';

/** Replaces a screen whose record was deleted or has not synced to this device. */
export function MissingRecordScreen({ noun }: { noun: 'Match' | 'Player' | 'Fixture' }) {
  const goBack = useGoBack();
  return (
    <Screen header={<StackHeader title={noun} />}>
      <EmptyState
        icon="help"
        title={`${noun} not found`}
        message="It was deleted, or it hasn’t reached this device yet."
      >
        <Button label="Go back" variant="secondary" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
