import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { showToast } from '@/components/toast';
import { useApp, useSession } from '@/store/appContext';
import { spacing } from '@/theme';

/** Renders nothing for a guest or a verified account. */
export function VerifyEmailNotice({ purpose = 'email team sheets' }: { purpose?: string }) {
  const { services, session } = useApp();
  const account = useSession((state) => state.account);
  if (!account || account.emailVerified) return null;

  async function resendEmail() {
    await services.auth.sendVerificationEmail();
    showToast({ message: 'Sent. Look in spam too.' });
  }

  async function checkVerification() {
    await session.refreshAccount();
    const isVerified = session.store.getState().account?.emailVerified;
    showToast({
      message: isVerified
        ? 'Email confirmed.'
        : 'Not confirmed yet. Open the link in the email first.',
    });
  }

  return (
    <Card style={styles.card}>
      <ListRow
        icon="mail-unread"
        tone="warning"
        title="Confirm your email"
        subtitle={`To ${purpose}, open the link we sent to ${account.email}.`}
      />
      <ButtonRow>
        <Button label="Send again" variant="secondary" size="small" onPress={resendEmail} />
        <Button label="I’ve done it" variant="secondary" size="small" onPress={checkVerification} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs, paddingTop: spacing.xs } });
