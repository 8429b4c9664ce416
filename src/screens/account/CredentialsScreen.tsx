import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { layoutStyles, Row } from '@/components/layout';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import {
  MIN_PASSWORD_LENGTH,
  signInSchema,
  signUpSchema,
  type Credentials,
} from '@/domain/credentials';
import { useSession } from '@/store/appContext';

import { EmailField, PasswordField } from './credentialFields';
import { useLeaveWhen } from './useLeaveWhen';
import { useServerSubmit } from './useServerSubmit';

interface CredentialsScreenProps {
  /** The header's title and the label of the submit button. */
  title: string;
  hero: ReactNode;
  initialEmail?: string;
  isNewPassword?: boolean;
  /** `onPress` receives what is typed in the email field, if anything. */
  links: { label: string; onPress(email: string | undefined): void }[];
  onSubmit(credentials: Credentials): Promise<void>;
}

/** An email and password form that closes once an account is signed in. */
export function CredentialsScreen({
  title,
  hero,
  initialEmail = '',
  isNewPassword,
  links,
  onSubmit,
}: CredentialsScreenProps) {
  const form = useForm({
    resolver: zodResolver(isNewPassword ? signUpSchema : signInSchema),
    defaultValues: { email: initialEmail, password: '' },
  });
  const { submitForm, isSubmitting, errorNotice } = useServerSubmit(form, onSubmit);
  useLeaveWhen(useSession((state) => state.account !== null));

  return (
    <Screen
      header={<StackHeader title={title} />}
      footer={
        <>
          {errorNotice}
          <Button label={title} isBusy={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      {hero}
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        autoComplete={isNewPassword ? 'new-password' : 'current-password'}
        hint={isNewPassword ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
        onSubmitEditing={submitForm}
      />
      <Row wrap style={layoutStyles.spread}>
        {links.map(({ label, onPress }) => (
          <Button
            key={label}
            label={label}
            variant="plain"
            size="small"
            onPress={() => onPress(form.getValues('email') || undefined)}
          />
        ))}
      </Row>
    </Screen>
  );
}
