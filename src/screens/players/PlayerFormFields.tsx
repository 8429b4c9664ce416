import { Controller, useWatch } from 'react-hook-form';

import { Field } from '@/components/Field';
import { Column } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { FormTextField } from '@/components/TextField';
import { positionSchema } from '@/domain/fields';
import { MAX_RATING } from '@/domain/limits';
import { POSITION_LABELS } from '@/domain/positions';
import type { Player } from '@/domain/records';
import { useDatabase } from '@/store/appContext';

import { findDuplicate, type PlayerForm } from './playerForm';
import { RatingSlider } from './RatingSlider';

const POSITION_OPTIONS = positionSchema.options.map((value) => ({
  value,
  label: POSITION_LABELS[value],
}));

interface PlayerFormFieldsProps {
  form: PlayerForm;
  editedPlayer?: Player;
}

/** The name, rating and position of a player. */
export function PlayerFormFields({ form: { control }, editedPlayer }: PlayerFormFieldsProps) {
  const name = useWatch({ control, name: 'name' });
  const duplicate = useDatabase((state) => findDuplicate(state, name, editedPlayer));
  return (
    <>
      <Column gap="sm">
        <FormTextField
          control={control}
          name="name"
          label="Name"
          placeholder="First name, or full name"
          autoFocus={!editedPlayer && name === ''}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
        {duplicate && (
          <Notice
            icon="people"
            tone="warning"
            message={`You already have a player called ${duplicate.name}.`}
          />
        )}
      </Column>
      <Controller
        control={control}
        name="rating"
        render={({ field }) => (
          <Field
            label={`Rating: ${field.value} out of ${MAX_RATING}`}
            hint="Only you see ratings. They’re never on a team sheet."
          >
            <RatingSlider label="Rating" value={field.value} onChange={field.onChange} />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="position"
        render={({ field }) => (
          <Field label="Position">
            <SegmentedControl
              role="radio"
              label="Position"
              options={POSITION_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
    </>
  );
}
