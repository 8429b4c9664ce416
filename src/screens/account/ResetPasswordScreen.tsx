import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { resetPasswordSchema } from '@/domain/credentials';
import type { ScreenProps } from '@/navigation/routes';
import { useApp } from '@/store/appContext';

import { AccountHero } from './AccountHero';
import { EmailField } from './credentialFields';
import { useServerSubmit } from './useServerSubmit';

export function ResetPasswordScreen({ navigation, route }: ScreenProps<'ResetPassword'>) {
  const { auth } = useApp().services;
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(resetPasswordSchema),
    defaultValues: { email: route.params?.email ?? '' },
  });
  const { submitForm, isSubmitting, errorNotice } = useServerSubmit(form, async ({ email }) => {
    await auth.sendPasswordResetEmail(email);
    setRecipient(email);
  });
  const header = <StackHeader title="Reset password" />;

  if (recipient) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="mail"
          title="Check your inbox"
          message={`If ${recipient} has an account, a link to choose a new password is on its way. Look in spam too.`}
        >
          <Button label="Back to sign in" onPress={() => navigation.popTo('SignIn')} />
          <Button label="Try another address" variant="plain" onPress={() => setRecipient(null)} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <>
          {errorNotice}
          <Button label="Send reset link" isBusy={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <AccountHero
        icon="key"
        title="Forgotten it?"
        message="We’ll email you a link to choose a new password."
      />
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
