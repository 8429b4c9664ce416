import { confirmAction } from '@/components/confirmAction';
import { Notice } from '@/components/Notice';
import { formatCount } from '@/domain/text';
import { removeDamagedEntries } from '@/store/accountActions';
import { useApp, useDatabase, useSession } from '@/store/appContext';

/** Reports the stored records that failed validation. Renders nothing when there are none. */
export function DamagedDataNotice() {
  const app = useApp();
  const isSignedIn = useSession((state) => state.account !== null);
  const damagedCount = useDatabase((state) => state.unreadableKeys.size);
  if (damagedCount === 0) return null;
  const actionLabel = isSignedIn ? 'Download again' : 'Remove';

  async function removeEntries() {
    const isConfirmed = await confirmAction({
      title: isSignedIn ? 'Replace what can’t be read?' : 'Remove what can’t be read?',
      message: isSignedIn
        ? 'The copy in your account takes its place. Any change to it that hadn’t synced is lost.'
        : 'There’s no other copy, so it will be gone for good.',
      confirmLabel: actionLabel,
      isDestructive: true,
    });
    if (isConfirmed) await removeDamagedEntries(app);
  }

  return (
    <Notice
      icon="warning"
      tone="warning"
      title={`${formatCount(damagedCount, 'saved item')} can’t be read`}
      message="Everything else is fine, and nothing has been deleted. Updating Evensides may fix it."
      action={{ label: actionLabel, onPress: removeEntries }}
    />
  );
}
