import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { openSheet } from '@/components/sheetStack';
import { FormTextField } from '@/components/TextField';
import { squadNameSchema } from '@/domain/fields';
import { toNameKey } from '@/domain/text';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useApp } from '@/store/appContext';
import { addSquad, updateSquad } from '@/store/squadActions';
import { useSquads, type SquadInput } from '@/store/squads';

function createFormSchema(otherSquads: readonly SquadInput[]) {
  const isUnused = (name: string) =>
    otherSquads.every((squad) => toNameKey(squad.name) !== toNameKey(name));
  return z.object({
    name: squadNameSchema.refine(isUnused, 'You already have a squad with this name.'),
  });
}

function SquadNameSheet({ squad, onClose }: { squad?: SquadInput; onClose(): void }) {
  const { database } = useApp();
  const otherSquads = useSquads().filter(({ id }) => id !== squad?.id);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createFormSchema(otherSquads)),
    defaultValues: { name: squad?.name ?? '' },
    mode: 'onChange',
  });
  const { runAction: submitForm, isPending } = useAsyncAction(
    handleSubmit(async ({ name }) => {
      await (squad ? updateSquad(database, squad.id, { name }) : addSquad(database, name));
      onClose();
    }),
  );
  return (
    <Sheet
      title={squad ? 'Rename squad' : 'New squad'}
      hasChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={squad ? 'Save' : 'Add squad'}
          isBusy={isPending}
          onPress={() => submitForm()}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Squad name"
        placeholder="Sunday Sevens"
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}

/** Renames `squad`, or adds a squad when it is undefined. */
export function openSquadNameSheet(squad?: SquadInput): void {
  openSheet((close) => <SquadNameSheet squad={squad} onClose={close} />);
}
