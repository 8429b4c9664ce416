import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { ListCardItem } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { scrollProps } from '@/components/ScrollArea';
import { StackHeader } from '@/components/StackHeader';
import { useApp, useSession } from '@/store/appContext';
import { getEntryKey } from '@/store/storageFormat';
import type { SyncStatus } from '@/store/syncStatus';
import { spacing } from '@/theme';

import { SignInRequiredScreen } from './SignInRequiredScreen';
import { SyncEntryRow } from './SyncEntryRow';
import { useSyncStatus } from './useSyncStatus';

const EXPLANATIONS: Record<SyncStatus, string> = {
  synced: 'It’s there on any phone, and on the website.',
  waiting: 'You can carry on as usual.',
  needsConnection: 'Carry on as usual: Evensides syncs by itself when it can.',
  rejected: 'Nothing is lost unless you discard it.',
};

export function SyncStatusScreen() {
  const { session } = useApp();
  const isSignedIn = useSession((state) => state.account !== null);
  const { status, queue, label, icon, detail } = useSyncStatus();
  if (!isSignedIn) return <SignInRequiredScreen title="Sync" />;

  async function retrySync() {
    await session.restartSync();
    await session.syncNow();
  }

  const entries = [...queue.rejected, ...queue.waiting];
  const summary = (
    <EmptyState
      icon={icon}
      title={label}
      message={`${detail} ${EXPLANATIONS[status]}`}
      isCompact={entries.length > 0}
    />
  );
  const hasFailed = status === 'needsConnection' || status === 'rejected';
  return (
    <Screen
      header={<StackHeader title="Sync" />}
      isScrollable={entries.length === 0}
      footer={hasFailed && <Button label="Try again" icon="refresh" onPress={retrySync} />}
    >
      {entries.length === 0 ? (
        summary
      ) : (
        <FlashList
          {...scrollProps}
          data={entries}
          keyExtractor={({ collection, record }) => getEntryKey(collection, record.id)}
          contentContainerStyle={styles.list}
          ListHeaderComponent={summary}
          renderItem={({ item, index }) => (
            <ListCardItem index={index} count={entries.length}>
              <SyncEntryRow entry={item} />
            </ListCardItem>
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { padding: spacing.lg } });
