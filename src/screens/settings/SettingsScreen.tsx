import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';

import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { TabHeader } from '@/components/TabHeader';
import { Text } from '@/components/Text';
import { formatCount } from '@/domain/text';
import { VerifyEmailNotice } from '@/screens/account/VerifyEmailNotice';
import { useDatabase, useSession } from '@/store/appContext';
import { useSquads } from '@/store/squads';

import { AccountCard, GuestCard } from './AccountCard';
import { DamagedDataNotice } from './DamagedDataNotice';
import { PlanCard } from './PlanCard';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen() {
  const navigation = useNavigation();
  const account = useSession((state) => state.account);
  const squads = useSquads();
  const fixtureCount = useDatabase((state) => state.fixtures.size);

  return (
    <Screen
      header={
        <TabHeader
          title="Settings"
          subtitle={account ? 'Your account and squads' : 'Guest · saved on this device'}
        />
      }
    >
      <DamagedDataNotice />
      {account ? <AccountCard account={account} /> : <GuestCard />}
      <VerifyEmailNotice />
      <PlanCard />
      <Section title="Your football">
        <ListCard>
          <ListRow
            icon="people"
            title="Squads"
            subtitle={squads.length === 1 ? squads[0]?.name : formatCount(squads.length, 'squad')}
            onPress={() => navigation.navigate('Squads')}
          />
          <ListRow
            icon="calendar"
            title="Fixtures"
            subtitle={
              fixtureCount > 0
                ? formatCount(fixtureCount, 'weekly game')
                : 'Set up a weekly game with reminders'
            }
            onPress={() => navigation.navigate('Fixtures')}
          />
        </ListCard>
      </Section>
      <Section title="Your data">
        <ListCard>
          <ListRow
            icon="shield-checkmark"
            tone="success"
            title="Privacy"
            subtitle="No adverts, no tracking"
            onPress={() => navigation.navigate('Privacy')}
          />
          {account && <SignOutRow />}
          {account && (
            <ListRow
              icon="trash"
              tone="danger"
              title="Delete account"
              titleColour="dangerText"
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          )}
        </ListCard>
      </Section>
      <Text variant="caption" colour="textMuted" align="center">
        Evensides {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
