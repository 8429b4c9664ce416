import { useNavigation } from '@react-navigation/native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card, ListCard } from '@/components/Card';
import { Column } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { formatCount, formatList } from '@/domain/text';
import { useGuestData } from '@/screens/account/useGuestData';
import { useSyncStatus } from '@/screens/account/useSyncStatus';
import type { Account } from '@/services/authService';
import type { DatabaseState } from '@/store/databaseState';
import { hasGuestData } from '@/store/guestData';

export function GuestCard() {
  const navigation = useNavigation();
  return (
    <Card>
      <Column gap="xs">
        <Text role="heading" variant="heading">
          Take your teams anywhere
        </Text>
        <Text colour="textMuted">
          A free account backs up your players and matches, and lets you share match links.
        </Text>
      </Column>
      <ButtonRow>
        <Button label="Sign in" variant="secondary" onPress={() => navigation.navigate('SignIn')} />
        <Button label="Create account" onPress={() => navigation.navigate('SignUp')} />
      </ButtonRow>
    </Card>
  );
}

function describeGuestData({ players, matches, fixtures }: DatabaseState): string {
  const counts = [
    players.size > 0 && formatCount(players.size, 'player'),
    matches.size > 0 && formatCount(matches.size, 'match', 'matches'),
    fixtures.size > 0 && formatCount(fixtures.size, 'fixture'),
  ];
  return `${formatList(counts.filter((count) => count !== false))} on this device only`;
}

export function AccountCard({ account }: { account: Account }) {
  const navigation = useNavigation();
  const { label, detail, icon, tone } = useSyncStatus();
  const guestData = useGuestData();
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={account.email} />}
        title={account.email}
        subtitle="Signed in"
      />
      <ListRow
        icon={icon}
        tone={tone}
        title={label}
        subtitle={detail}
        onPress={() => navigation.navigate('SyncStatus')}
      />
      {guestData && hasGuestData(guestData) && (
        <ListRow
          icon="cloud-upload"
          title="Upload guest data"
          subtitle={describeGuestData(guestData)}
          onPress={() => navigation.navigate('GuestUpload')}
        />
      )}
    </ListCard>
  );
}
