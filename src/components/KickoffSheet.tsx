import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';

import { matchSchema, type Match } from '@/domain/records';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { Button } from './Button';
import { KickoffFields } from './KickoffFields';
import { Sheet } from './Sheet';
import { FormTextField } from './TextField';

const formSchema = matchSchema.pick({ kickoff: true, pitch: true });

export type KickoffDetails = Pick<Match, 'kickoff' | 'pitch'>;

interface KickoffSheetProps {
  details: KickoffDetails;
  title?: string;
  subtitle?: string;
  submitLabel?: string;
  /** The sheet closes once a returned promise resolves, and stays open when it rejects. */
  onSubmit(details: KickoffDetails): unknown;
  /** False when the caller closes the sheet, such as after a save warning. */
  closesOnSubmit?: boolean;
  onClose(): void;
}

/** Edits the date, time and pitch of a match. */
export function KickoffSheet({
  details: { kickoff, pitch },
  title = 'When and where',
  subtitle,
  submitLabel = 'Done',
  onSubmit,
  closesOnSubmit = true,
  onClose,
}: KickoffSheetProps) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { kickoff, pitch },
  });
  const { runAction: submitForm, isPending } = useAsyncAction(() =>
    handleSubmit(async (values) => {
      await onSubmit(values);
      if (closesOnSubmit) onClose();
    })(),
  );
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      hasChanges={formState.isDirty}
      onClose={onClose}
      footer={<Button label={submitLabel} isBusy={isPending} onPress={submitForm} />}
    >
      <Controller
        control={control}
        name="kickoff"
        render={({ field }) => <KickoffFields value={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={control}
        name="pitch"
        label="Pitch"
        placeholder="Where you play"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
