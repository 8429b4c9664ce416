import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';

/** Replaces an account's screen that a guest has opened by its URL. */
export function SignInRequiredScreen({ title }: { title: string }) {
  const navigation = useNavigation();
  return (
    <Screen header={<StackHeader title={title} />}>
      <EmptyState
        icon="person"
        title="You’re not signed in"
        message="As a guest, everything stays on this device."
      >
        <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
      </EmptyState>
    </Screen>
  );
}
