import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/layout';
import { Screen } from '@/components/Screen';
import { SkeletonList } from '@/components/Skeleton';
import { SquadSelector } from '@/components/SquadSelector';
import { TabHeader } from '@/components/TabHeader';
import { Text } from '@/components/Text';
import { formatCount } from '@/domain/text';
import { useIsAwaitingFirstSync } from '@/hooks/useIsAwaitingFirstSync';
import { AddPlayersActions } from '@/screens/players/AddPlayersActions';
import { ReminderBanner } from '@/screens/reminders/ReminderBanner';
import { openSquadMembersSheet } from '@/screens/squads/SquadMembersSheet';
import { useDatabase, useSession } from '@/store/appContext';
import { useSquads, type SquadInput } from '@/store/squads';

import { UnsavedBoardNotice } from './UnsavedBoardNotice';

export const PICK_TITLE = 'Who’s playing?';

function FirstRunState({ isGuest }: { isGuest: boolean }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      title="Fair teams in seconds"
      message="Add your players, give each a rating out of 10, and get the closest two sides."
    >
      <AddPlayersActions />
      {isGuest && (
        <Row gap="xs" wrap style={styles.signIn}>
          <Text colour="textMuted">Got an account?</Text>
          <Button
            label="Sign in"
            variant="plain"
            size="small"
            onPress={() => navigation.navigate('SignIn')}
          />
        </Row>
      )}
    </EmptyState>
  );
}

function EmptySquadState({ squad, poolSize }: { squad: SquadInput; poolSize: number }) {
  return (
    <EmptyState
      icon="people"
      title="Nobody in this squad yet"
      message={`You already have ${formatCount(poolSize, 'player')}. Choose who plays in ${squad.name}, or add new names.`}
    >
      <Button
        label="Choose from your players"
        icon="people-outline"
        onPress={() => openSquadMembersSheet(squad)}
      />
      <AddPlayersActions variant="secondary" />
    </EmptyState>
  );
}

/** The Pick tab while the active squad has no players. */
export function EmptyPickScreen({ squad }: { squad: SquadInput }) {
  const isGuest = useSession((state) => state.account === null);
  const isLoading = useIsAwaitingFirstSync();
  const poolSize = useDatabase((state) => state.players.size);
  const isFirstRun = useSquads().length === 1 && poolSize === 0;
  const subtitle = isFirstRun && isGuest ? 'No account needed' : <SquadSelector />;
  return (
    <Screen header={<TabHeader title={PICK_TITLE} subtitle={!isLoading && subtitle} />}>
      <UnsavedBoardNotice />
      <ReminderBanner />
      {isLoading && <SkeletonList />}
      {!isLoading && poolSize === 0 && <FirstRunState isGuest={isGuest} />}
      {!isLoading && poolSize > 0 && <EmptySquadState squad={squad} poolSize={poolSize} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ signIn: { justifyContent: 'center' } });
