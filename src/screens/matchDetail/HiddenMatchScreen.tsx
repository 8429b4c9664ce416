import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { FREE_HISTORY_MONTHS } from '@/domain/limits';

/** Replaces a match that is older than the free tier's history. */
export function HiddenMatchScreen() {
  const navigation = useNavigation();
  return (
    <Screen header={<StackHeader title="Match" />}>
      <EmptyState
        icon="lock-closed"
        title="This match is hidden"
        message={`The free plan shows the last ${FREE_HISTORY_MONTHS} months. This match is kept, and still counts in everyone’s record.`}
      >
        <Button label="See your full history" onPress={() => navigation.navigate('Upgrade')} />
      </EmptyState>
    </Screen>
  );
}
