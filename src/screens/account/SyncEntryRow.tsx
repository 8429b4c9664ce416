import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { confirmAction } from '@/components/confirmAction';
import { Column } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useNow } from '@/hooks/useNow';
import { discardRejectedEntry } from '@/store/accountActions';
import { useApp, useDatabase } from '@/store/appContext';
import { selectRemainingPlayerCount } from '@/store/players';
import type { SyncedEntry } from '@/store/syncMerge';
import { spacing } from '@/theme';

import { describeEntry } from './describeEntry';

function RejectionDetails({ entry, title }: { entry: SyncedEntry; title: string }) {
  const app = useApp();
  const navigation = useNavigation();
  const isAtPlayerLimit = useDatabase(selectRemainingPlayerCount) === 0;

  async function discardEntry() {
    const isConfirmed = await confirmAction({
      title: 'Discard this change?',
      message: `“${title}” goes back to how it is in your account, or is removed if it never got there.`,
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await discardRejectedEntry(app, entry);
  }

  return (
    <Column gap="md" style={styles.details}>
      <Text variant="captionStrong" colour="dangerText">
        {entry.rejection}
      </Text>
      <ButtonRow>
        <Button
          label="Discard"
          aria-label={`Discard ${title}`}
          variant="dangerSecondary"
          size="small"
          onPress={discardEntry}
        />
        {entry.collection === 'players' && isAtPlayerLimit && (
          <Button
            label="Upgrade"
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate('Upgrade')}
          />
        )}
      </ButtonRow>
    </Column>
  );
}

/** One queued record; a rejected one also shows the reason and what can be done. */
export function SyncEntryRow({ entry }: { entry: SyncedEntry }) {
  const matches = useDatabase((state) => state.matches);
  const description = describeEntry(entry, matches, useNow());
  const isRejected = entry.rejection !== undefined;
  return (
    <>
      <ListRow {...description} tone={isRejected ? 'danger' : 'neutral'} />
      {isRejected && <RejectionDetails entry={entry} title={description.title} />}
    </>
  );
}

const styles = StyleSheet.create({ details: { paddingBottom: spacing.lg } });
