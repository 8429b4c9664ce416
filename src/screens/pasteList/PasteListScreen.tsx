import { useEffect, useState } from 'react';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { SkeletonList } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';
import { findSignupTextError } from '@/domain/signupText';
import { useIsAwaitingFirstSync } from '@/hooks/useIsAwaitingFirstSync';
import type { ClipboardService } from '@/services/services';
import { useApp } from '@/store/appContext';

import { PasteTextForm } from './PasteTextForm';
import { readClipboardText } from './readClipboardText';
import { SignupPreview } from './SignupPreview';
import { useSignupChoices } from './useSignupChoices';

type Step =
  | { kind: 'reading' }
  | { kind: 'editing'; text: string; clipboardMessage?: string }
  | { kind: 'preview'; text: string; isTyped?: boolean };

const NO_LIST_MESSAGE = 'Copy the list in your chat and paste it below, or type the names.';

async function readClipboardStep(clipboard: ClipboardService): Promise<Step> {
  const text = await readClipboardText(clipboard);
  if (text === '') return { kind: 'editing', text: '', clipboardMessage: NO_LIST_MESSAGE };
  const error = findSignupTextError(text);
  if (!error) return { kind: 'preview', text };
  return { kind: 'editing', text: '', clipboardMessage: `Couldn’t use what you copied. ${error}` };
}

export function PasteListScreen() {
  const { clipboard } = useApp().services;
  const [step, setStep] = useState<Step>({ kind: 'reading' });
  const choices = useSignupChoices();
  // A preview against a pool that is still downloading would show every player as new.
  const isAwaitingPlayers = useIsAwaitingFirstSync();

  useEffect(() => {
    void readClipboardStep(clipboard).then((clipboardStep) =>
      setStep((current) => (current.kind === 'reading' ? clipboardStep : current)),
    );
  }, [clipboard]);

  if (step.kind === 'editing') {
    return (
      <PasteTextForm
        defaultText={step.text}
        clipboardMessage={step.clipboardMessage}
        hasChoices={choices.hasChoices}
        onSubmit={(text) => setStep({ kind: 'preview', text, isTyped: true })}
      />
    );
  }
  const editText = () =>
    setStep({ kind: 'editing', text: step.kind === 'preview' ? step.text : '' });
  if (step.kind === 'preview' && !isAwaitingPlayers) {
    return (
      <SignupPreview
        text={step.text}
        hasChanges={!!step.isTyped || choices.hasChoices}
        choices={choices}
        onEditText={editText}
      />
    );
  }
  return (
    <Screen
      header={<StackHeader title="Paste a list" />}
      footer={<Button label="Type the names instead" variant="secondary" onPress={editText} />}
    >
      <SkeletonList />
    </Screen>
  );
}
