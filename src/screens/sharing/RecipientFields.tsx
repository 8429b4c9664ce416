import { useWatch, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/layout';
import { Section } from '@/components/Section';
import { FormTextField } from '@/components/TextField';
import { MAX_RECIPIENTS_PER_EMAIL } from '@/domain/limits';
import { addRecipients, type recipientFormSchema } from '@/domain/recipients';

type Schema = typeof recipientFormSchema;
export type RecipientForm = UseFormReturn<z.input<Schema>, unknown, z.output<Schema>>;

/** Moves the readable addresses from the text field into the list, and names the rest. */
export function addTypedRecipients({ getValues, setValue, setError, clearErrors }: RecipientForm) {
  const { recipients, remainingText, error } = addRecipients(
    getValues('recipients'),
    getValues('text'),
  );
  setValue('recipients', recipients, { shouldDirty: true });
  setValue('text', remainingText, { shouldDirty: true });
  if (error) setError('text', { message: error });
  else clearErrors('text');
}

export function RecipientFields({ form }: { form: RecipientForm }) {
  const { control, setValue } = form;
  const { recipients = [], text } = useWatch({ control });

  function removeRecipient(address: string) {
    const others = recipients.filter((recipient) => recipient !== address);
    setValue('recipients', others, { shouldDirty: true });
  }

  return (
    <Section title="Send to" detail={`${recipients.length} of ${MAX_RECIPIENTS_PER_EMAIL}`}>
      <Card>
        <FormTextField
          control={control}
          name="text"
          label="Email addresses"
          placeholder="name@example.com"
          hint="Type one, or paste a whole list."
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          // A single-line field would drop the line breaks of a pasted list.
          multiline
          trailing={
            <Button
              label="Add"
              aria-label="Add addresses"
              variant="plain"
              size="small"
              disabled={!text}
              onPress={() => addTypedRecipients(form)}
            />
          }
        />
        {recipients.length > 0 && (
          <Row wrap>
            {recipients.map((address) => (
              <Chip
                key={address}
                label={address}
                aria-label={`Remove ${address}`}
                trailingIcon="close"
                onPress={() => removeRecipient(address)}
              />
            ))}
          </Row>
        )}
      </Card>
    </Section>
  );
}
