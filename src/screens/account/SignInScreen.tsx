import type { ScreenProps } from '@/navigation/routes';
import { signIn } from '@/store/accountActions';
import { useApp } from '@/store/appContext';

import { AccountHero } from './AccountHero';
import { CredentialsScreen } from './CredentialsScreen';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const app = useApp();
  return (
    <CredentialsScreen
      title="Sign in"
      hero={
        <AccountHero
          title="Welcome back"
          message="The same players, matches and stats on your phone and the website."
        />
      }
      initialEmail={route.params?.email}
      links={[
        {
          label: 'Forgot password?',
          onPress: (email) => navigation.navigate('ResetPassword', { email }),
        },
        { label: 'Create an account', onPress: (email) => navigation.replace('SignUp', { email }) },
      ]}
      onSubmit={(credentials) => signIn(app, credentials)}
    />
  );
}
