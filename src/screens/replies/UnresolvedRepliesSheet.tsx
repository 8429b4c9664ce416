import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { DividedList } from '@/components/Card';
import { Sheet } from '@/components/Sheet';
import type { Match } from '@/domain/records';
import { listUnresolvedReplies } from '@/domain/replies';
import { formatCount } from '@/domain/text';
import { useApp, useDatabase } from '@/store/appContext';
import { tickConfirmedPlayers } from '@/store/drafts';
import { getSelectedPlayers } from '@/store/pick';
import { selectResolvedReplies } from '@/store/replies';

import { ReplyRow } from './ReplyRow';

/** Lists the replies that "Tick them" could not settle; each one that is settled here is ticked. */
export function UnresolvedRepliesSheet({ draft, onClose }: { draft: Match; onClose(): void }) {
  const { database, services } = useApp();
  const replies = useDatabase((state) => selectResolvedReplies(state, draft.id));
  const tickedCount = useDatabase((state) => getSelectedPlayers(state, draft.squadId).length);
  const unresolvedIds = listUnresolvedReplies(replies).map(({ id }) => id);
  // A settled reply keeps its row, so that the next button does not move under the finger.
  const [initialIds] = useState(unresolvedIds);
  const listedIds = new Set([...initialIds, ...unresolvedIds]);
  const tickAgain = () => tickConfirmedPlayers(database, draft, services.getNow());

  return (
    <Sheet
      title={`${tickedCount} ticked`}
      subtitle={
        unresolvedIds.length > 0
          ? `${formatCount(unresolvedIds.length, 'reply needs', 'replies need')} a look first.`
          : 'That’s everyone who replied In.'
      }
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <View>
        <DividedList>
          {replies
            .filter(({ id }) => listedIds.has(id))
            .map((reply) => (
              <ReplyRow key={reply.id} reply={reply} match={draft} onChange={tickAgain} />
            ))}
        </DividedList>
      </View>
    </Sheet>
  );
}
