import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { FormTextField } from '@/components/TextField';
import { callableRequestSchemas } from '@/domain/serverApi';
import type { TeamAppearance } from '@/domain/teamStyles';
import { useApp, useSession } from '@/store/appContext';
import { saveTeamStyle } from '@/store/teamStyles';
import { shirtColours } from '@/theme/palette';

import { ShirtOption, ShirtOptionGroup } from './ShirtOption';

interface CustomTeamSheetProps {
  /** A new team has an empty name. */
  team: TeamAppearance;
  onSaved(): unknown;
  onClose(): void;
}

export function CustomTeamSheet({ team, onSaved, onClose }: CustomTeamSheetProps) {
  const app = useApp();
  const isOnline = useSession((state) => state.isOnline);
  const isNew = team.name === '';
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(callableRequestSchemas.saveTeamStyle),
    defaultValues: { id: team.id, name: team.name, colour: team.colour },
  });
  const submitForm = handleSubmit(async (values) => {
    await saveTeamStyle(app, values);
    onClose();
    await onSaved();
  });

  return (
    <Sheet
      title={isNew ? 'New team' : 'Edit team'}
      subtitle={isNew ? undefined : 'Past matches show the change too.'}
      hasChanges={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save team" disabled={!isOnline} onPress={submitForm} />}
    >
      {!isOnline && (
        <Notice
          icon="cloud-offline"
          tone="warning"
          title="Needs connection"
          message="Teams you’ve already saved work without one."
        />
      )}
      <FormTextField
        control={control}
        name="name"
        label="Team name"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="colour"
        render={({ field }) => (
          <Field label="Shirt colour">
            <ShirtOptionGroup label="Shirt colour">
              {Object.entries(shirtColours).map(([name, colour]) => (
                <ShirtOption
                  key={name}
                  isCompact
                  name={name}
                  colour={colour}
                  isSelected={field.value === colour}
                  onPress={() => field.onChange(colour)}
                />
              ))}
            </ShirtOptionGroup>
          </Field>
        )}
      />
    </Sheet>
  );
}
