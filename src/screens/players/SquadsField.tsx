import { useController } from 'react-hook-form';

import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Row } from '@/components/layout';
import { useSquads } from '@/store/squads';

import type { PlayerForm } from './playerForm';

export function SquadsField({ form }: { form: PlayerForm }) {
  const squads = useSquads();
  const { field, fieldState } = useController({ control: form.control, name: 'squadIds' });
  const hasSquad = squads.some(({ id }) => field.value.includes(id));

  function toggleSquad(squadId: string) {
    const otherIds = field.value.filter((id) => id !== squadId);
    field.onChange(field.value.includes(squadId) ? otherIds : [...otherIds, squadId]);
  }

  return (
    <Field
      label="Squads"
      hint={hasSquad ? undefined : 'Without a squad, this player is left off the Pick tab.'}
      error={fieldState.error?.message}
    >
      <Row wrap>
        {squads.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            isSelected={field.value.includes(id)}
            trailingIcon={field.value.includes(id) ? 'checkmark' : 'add'}
            onPress={() => toggleSquad(id)}
          />
        ))}
      </Row>
    </Field>
  );
}
