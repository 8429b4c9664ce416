import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { layoutStyles, Row } from '@/components/layout';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { signInSchema } from '@/domain/credentials';
import type { ScreenProps } from '@/navigation/routes';
import { signIn } from '@/store/accountActions';
import { useApp, useSession } from '@/store/appContext';

import { AccountHero } from './AccountHero';
import { EmailField, PasswordField } from './credentialFields';
import { useLeaveWhen } from './useLeaveWhen';
import { useServerSubmit } from './useServerSubmit';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const app = useApp();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: route.params?.email ?? '', password: '' },
  });
  const { submit, isSubmitting, errorNotice } = useServerSubmit(form, (credentials) =>
    signIn(app, credentials),
  );
  useLeaveWhen(useSession((state) => state.account !== null));
  const getParams = () => ({ email: form.getValues('email') || undefined });

  return (
    <Screen
      header={<StackHeader title="Sign in" />}
      footer={
        <>
          {errorNotice}
          <Button label="Sign in" isBusy={isSubmitting} onPress={submit} />
        </>
      }
    >
      <AccountHero
        title="Welcome back"
        message="The same players, matches and stats on your phone and the website."
      />
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} name="password" onSubmitEditing={submit} />
      <Row wrap style={layoutStyles.spread}>
        <Button
          label="Forgot password?"
          variant="plain"
          size="small"
          onPress={() => navigation.navigate('ResetPassword', getParams())}
        />
        <Button
          label="Create an account"
          variant="plain"
          size="small"
          onPress={() => navigation.replace('SignUp', getParams())}
        />
      </Row>
    </Screen>
  );
}
