import { View } from 'react-native';

import { DividedList } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { openSheet } from '@/components/sheetStack';
import type { Player } from '@/domain/records';
import { ANSWER_LABELS, getPlayerIdPrefix, type ResolvedReply } from '@/domain/replies';
import { PlayerPickerSheet } from '@/screens/pick/PlayerPickerSheet';
import { getPlayerRowProps } from '@/screens/players/playerRowProps';

interface ReplySheetProps {
  reply: ResolvedReply;
  squadId: string;
  onAssign(player: Player): unknown;
  onAdd(): unknown;
  onRemove(): unknown;
  onClose(): void;
}

function listCandidates(reply: ResolvedReply): Player[] {
  if (reply.kind === 'matched') return [reply.player];
  return reply.kind === 'ambiguous' ? reply.candidates : [];
}

/** Says who a reply is from, or removes it. */
export function ReplySheet({
  reply,
  squadId,
  onAssign,
  onAdd,
  onRemove,
  onClose,
}: ReplySheetProps) {
  const candidates = listCandidates(reply);
  const isAdded = reply.kind === 'matched' && reply.player.id.startsWith(getPlayerIdPrefix(reply));

  function closeThen(action: () => unknown) {
    return () => {
      onClose();
      return action();
    };
  }

  function openPlayerPicker() {
    openSheet((close) => (
      <PlayerPickerSheet
        title={`Who is ${reply.displayName}?`}
        squadId={squadId}
        excludedIds={candidates.map(({ id }) => id)}
        onSelect={onAssign}
        onClose={close}
      />
    ));
  }

  return (
    <Sheet
      title={`Who is ${reply.displayName}?`}
      subtitle={`Replied ${ANSWER_LABELS[reply.answer]}`}
      onClose={onClose}
    >
      <View>
        <DividedList>
          {candidates.map((player) => (
            <ListRow
              key={player.id}
              {...getPlayerRowProps(player)}
              onPress={closeThen(() => onAssign(player))}
            />
          ))}
          <ListRow
            title="Another of your players"
            icon="search"
            onPress={closeThen(openPlayerPicker)}
          />
          {!isAdded && (
            <ListRow
              title="Someone new"
              subtitle="Adds them to your pool"
              icon="person-add"
              trailing={null}
              onPress={closeThen(onAdd)}
            />
          )}
          <ListRow
            title="Remove reply"
            titleColour="dangerText"
            icon="trash"
            tone="danger"
            trailing={null}
            onPress={closeThen(onRemove)}
          />
        </DividedList>
      </View>
    </Sheet>
  );
}
