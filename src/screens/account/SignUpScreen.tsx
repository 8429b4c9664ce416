import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { layoutStyles, Row } from '@/components/layout';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { showToast } from '@/components/toast';
import { MIN_PASSWORD_LENGTH, signUpSchema } from '@/domain/credentials';
import type { ScreenProps } from '@/navigation/routes';
import { signUp } from '@/store/accountActions';
import { useApp, useSession } from '@/store/appContext';

import { AccountHero } from './AccountHero';
import { EmailField, PasswordField } from './credentialFields';
import { useLeaveWhen } from './useLeaveWhen';
import { useServerSubmit } from './useServerSubmit';

export function SignUpScreen({ navigation, route }: ScreenProps<'SignUp'>) {
  const app = useApp();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { email: route.params?.email ?? '', password: '' },
  });
  const { submit, isSubmitting, errorNotice } = useServerSubmit(form, async (credentials) => {
    const { isVerificationSent } = await signUp(app, credentials);
    const nextStep = isVerificationSent
      ? 'Check your inbox to confirm your email.'
      : 'You can confirm your email from Settings.';
    showToast({ message: `Account created. ${nextStep}` });
  });
  useLeaveWhen(useSession((state) => state.account !== null));

  return (
    <Screen
      header={<StackHeader title="Create account" />}
      footer={
        <>
          {errorNotice}
          <Button label="Create account" isBusy={isSubmitting} onPress={submit} />
        </>
      }
    >
      <AccountHero
        icon="add"
        title="Free, with no adverts"
        message="Back up your matches, share a link to the line-up and see who’s in."
      />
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
        autoComplete="new-password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        onSubmitEditing={submit}
      />
      <Row wrap style={layoutStyles.spread}>
        <Button
          label="Privacy"
          variant="plain"
          size="small"
          onPress={() => navigation.navigate('Privacy')}
        />
        <Button
          label="I have an account"
          variant="plain"
          size="small"
          onPress={() =>
            navigation.replace('SignIn', { email: form.getValues('email') || undefined })
          }
        />
      </Row>
    </Screen>
  );
}
