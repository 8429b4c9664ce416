import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { openSheet } from '@/components/sheetStack';
import type { Player } from '@/domain/records';
import { useApp } from '@/store/appContext';
import type { LocalDatabase } from '@/store/localDatabase';

import { checkPlayerLimit, createPlayerFields, submitNewPlayer, usePlayerForm } from './playerForm';
import { PlayerFormFields } from './PlayerFormFields';

interface NewPlayerOptions {
  squadId: string;
  name?: string;
  onAdded(player: Player): unknown;
}

function NewPlayerSheet({
  squadId,
  name,
  onAdded,
  onClose,
}: NewPlayerOptions & { onClose(): void }) {
  const app = useApp();
  const form = usePlayerForm(createPlayerFields([squadId], name));
  const submitForm = form.handleSubmit(async (fields) => {
    const player = await submitNewPlayer(app, fields);
    if (!player) return;
    onClose();
    await onAdded(player);
  });
  return (
    <Sheet
      title="New player"
      hasChanges={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label="Add player" onPress={submitForm} />}
    >
      <PlayerFormFields form={form} />
    </Sheet>
  );
}

/** Opens a short form that adds a player to a squad, or the upgrade prompt at the player limit. */
export function openNewPlayerSheet(database: LocalDatabase, options: NewPlayerOptions): void {
  if (!checkPlayerLimit(database)) return;
  openSheet((close) => <NewPlayerSheet {...options} onClose={close} />);
}
