import { confirmAction } from '@/components/confirmAction';
import { ListRow } from '@/components/ListRow';
import { showToast } from '@/components/toast';
import { formatCount } from '@/domain/text';
import { useApp } from '@/store/appContext';
import { selectBoard } from '@/store/board';

function describeSignOut(unsyncedCount: number): string {
  return unsyncedCount > 0
    ? `${formatCount(unsyncedCount, 'change hasn’t', 'changes haven’t')} synced yet. This device keeps what’s unsynced until you sign in here again.`
    : 'Your players and matches are safe in your account. They leave this device, and its reminders stop.';
}

export function SignOutRow() {
  const { session, database } = useApp();

  async function signOut() {
    // A deletion is written when its Undo toast expires, which must precede the sign-out.
    showToast(null);
    const unsyncedCount = database.getState().pendingEntries.size;
    const boardWarning = selectBoard(database.getState())
      ? ' The teams you haven’t saved will be lost.'
      : '';
    const isConfirmed = await confirmAction({
      title: unsyncedCount > 0 ? 'Sign out before syncing?' : 'Sign out?',
      message: describeSignOut(unsyncedCount) + boardWarning,
      confirmLabel: unsyncedCount > 0 ? 'Sign out anyway' : 'Sign out',
      isDestructive: unsyncedCount > 0,
    });
    if (isConfirmed) await session.signOut();
  }

  return (
    <ListRow icon="log-out" tone="neutral" title="Sign out" trailing={null} onPress={signOut} />
  );
}
