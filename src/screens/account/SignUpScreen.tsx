import { showToast } from '@/components/toast';
import type { Credentials } from '@/domain/credentials';
import type { ScreenProps } from '@/navigation/routes';
import { signUp } from '@/store/accountActions';
import { useApp } from '@/store/appContext';

import { AccountHero } from './AccountHero';
import { CredentialsScreen } from './CredentialsScreen';

export function SignUpScreen({ navigation, route }: ScreenProps<'SignUp'>) {
  const app = useApp();

  async function createAccount(credentials: Credentials) {
    const { isVerificationSent } = await signUp(app, credentials);
    const nextStep = isVerificationSent
      ? 'Check your inbox to confirm your email.'
      : 'You can confirm your email from Settings.';
    showToast({ message: `Account created. ${nextStep}` });
  }

  return (
    <CredentialsScreen
      title="Create account"
      hero={
        <AccountHero
          icon="add"
          title="Free, with no adverts"
          message="Back up your matches, share a link to the line-up and see who’s in."
        />
      }
      initialEmail={route.params?.email}
      isNewPassword
      links={[
        { label: 'Privacy', onPress: () => navigation.navigate('Privacy') },
        { label: 'I have an account', onPress: (email) => navigation.replace('SignIn', { email }) },
      ]}
      onSubmit={createAccount}
    />
  );
}
