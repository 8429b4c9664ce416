import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';

/** Replaces a screen that was opened by its URL before there are teams to show. */
export function NoTeamsScreen({ title }: { title: string }) {
  const navigation = useNavigation();
  return (
    <Screen header={<StackHeader title={title} />}>
      <EmptyState
        title="No teams yet"
        message="Tick who’s playing and tap Balance to get two even sides."
      >
        <Button
          label="Pick players"
          onPress={() => navigation.navigate('Tabs', { screen: 'Pick' }, { pop: true })}
        />
      </EmptyState>
    </Screen>
  );
}
