import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as z from 'zod';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { FormTextField } from '@/components/TextField';
import { UserFacingError } from '@/domain/errors';
import { findSignupTextError, pastedTextSchema } from '@/domain/signupText';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useApp } from '@/store/appContext';

import { PasteListHeader } from './PasteListHeader';
import { readClipboardText } from './readClipboardText';

const formSchema = z.object({ text: pastedTextSchema });

interface PasteTextFormProps {
  defaultText: string;
  /** Why the clipboard was not used. */
  clipboardMessage?: string;
  /** True when the preview holds ratings or answers. */
  hasChoices: boolean;
  onSubmit(text: string): void;
}

/** The text box for a list that the clipboard did not supply, or that needs a correction. */
export function PasteTextForm({
  defaultText,
  clipboardMessage,
  hasChoices,
  onSubmit,
}: PasteTextFormProps) {
  const { clipboard } = useApp().services;
  const { control, formState, handleSubmit, setError, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { text: defaultText },
    mode: 'onChange',
  });
  useUnsavedChangesGuard(formState.isDirty || hasChoices);

  async function pasteFromClipboard() {
    const text = await readClipboardText(clipboard);
    if (text === '')
      throw new UserFacingError('Nothing to paste. Copy the list, and allow pasting.');
    setValue('text', text, { shouldDirty: true, shouldValidate: true });
  }

  const submitForm = handleSubmit(({ text }) => {
    const message = findSignupTextError(text);
    if (message) setError('text', { message });
    else onSubmit(text);
  });

  return (
    <Screen
      header={
        <PasteListHeader
          title="Paste a list"
          action={{ label: 'Paste', icon: 'clipboard-outline', onPress: pasteFromClipboard }}
        />
      }
      footer={<Button label="Find the names" onPress={submitForm} />}
    >
      {!!clipboardMessage && <Notice icon="clipboard-outline" message={clipboardMessage} />}
      <FormTextField
        control={control}
        name="text"
        label="The list from your chat"
        hint="Numbers, emoji, (GK), +1 and reserves are all fine."
        placeholder={'1. Callum\n2. Idris (GK)\n3. Ana +1\n\nReserves\n1. Hugo'}
        multiline
        autoCapitalize="words"
        autoCorrect={false}
        style={styles.input}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { height: 220 } });
