import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/Button';
import { confirmAction } from '@/components/confirmAction';
import { showToast } from '@/components/toast';
import { formatCount } from '@/domain/text';
import { useFocusedDatabase } from '@/hooks/useFocusedDatabase';
import { useHistoryCutoff } from '@/hooks/useHistoryCutoff';
import { useApp } from '@/store/appContext';
import { disableLink, listLinkIdsBefore, requireConnection } from '@/store/links';

/** A hidden match cannot be opened, but its public link still shows the players' names. */
export function HiddenLinksButton() {
  const app = useApp();
  const cutoff = useHistoryCutoff();
  const matchIds = useFocusedDatabase(useShallow((state) => listLinkIdsBefore(state, cutoff)));
  if (matchIds.length === 0) return null;
  const linkCountLabel = formatCount(matchIds.length, 'old link');

  async function disableLinks() {
    requireConnection(app);
    const isConfirmed = await confirmAction({
      title: `Turn off ${linkCountLabel}?`,
      message:
        'Anyone with the link to a hidden match can still see its names, time and pitch. The matches themselves are kept.',
      confirmLabel: 'Turn off',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    for (const matchId of matchIds) await disableLink(app, matchId);
    showToast({ message: `${linkCountLabel} turned off` });
  }

  return (
    <Button
      label={`Turn off ${linkCountLabel}`}
      icon="link"
      variant="plain"
      size="small"
      onPress={disableLinks}
    />
  );
}
