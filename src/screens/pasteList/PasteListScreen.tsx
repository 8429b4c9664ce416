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
import { SignupPreview } from './SignupPreview';
import { useSignupChoices } from './useSignupChoices';

type Step =
  | { kind: 'reading' }
  | { kind: 'editing'; text: string; clipboardMessage?: string }
  | { kind: 'preview'; text: string };

const NO_CLIPBOARD_MESSAGE = 'Copy the list in your chat and paste it below, or type the names.';

async function readClipboardStep(clipboard: ClipboardService): Promise<Step> {
  // iOS reports a refused paste as an empty clipboard, so a browser's refusal is treated alike.
  const text = await clipboard.readText().catch(() => '');
  const clipboardMessage = text.trim() === '' ? NO_CLIPBOARD_MESSAGE : findSignupTextError(text);
  return clipboardMessage ? { kind: 'editing', text, clipboardMessage } : { kind: 'preview', text };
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
        onSubmit={(text) => setStep({ kind: 'preview', text })}
      />
    );
  }
  const editText = () =>
    setStep({ kind: 'editing', text: step.kind === 'preview' ? step.text : '' });
  if (step.kind === 'preview' && !isAwaitingPlayers) {
    return <SignupPreview text={step.text} choices={choices} onEditText={editText} />;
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
