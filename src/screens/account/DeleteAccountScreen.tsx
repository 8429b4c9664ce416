import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { FormTextField } from '@/components/TextField';
import { showToast } from '@/components/toast';
import { DELETE_CONFIRMATION_WORD, deleteAccountSchema } from '@/domain/credentials';
import { AuthError } from '@/services/authService';
import { deleteAccount } from '@/store/accountActions';
import { useApp, useDatabase, useSession } from '@/store/appContext';
import { selectTier } from '@/store/selectors';

import { PasswordField } from './credentialFields';
import { RecordCounts } from './RecordCounts';
import { SignInRequiredScreen } from './SignInRequiredScreen';
import { useServerSubmit } from './useServerSubmit';

export function DeleteAccountScreen() {
  const app = useApp();
  const account = useSession((state) => state.account);
  const state = useDatabase((current) => current);
  const form = useForm({
    resolver: zodResolver(deleteAccountSchema),
    defaultValues: { confirmation: '', password: '' },
  });
  const { submitForm, isSubmitting, errorNotice } = useServerSubmit(form, async ({ password }) => {
    try {
      await deleteAccount(app, password);
      showToast({ message: 'Your account has been deleted.' });
    } catch (error) {
      if (!(error instanceof AuthError && error.reason === 'invalidCredentials')) throw error;
      form.setError('password', { message: 'That password isn’t right.' });
    }
  });
  if (!account) return <SignInRequiredScreen title="Delete account" />;

  return (
    <Screen
      header={<StackHeader title="Delete account" />}
      footer={
        <>
          {errorNotice}
          <Button
            label="Delete my account"
            variant="danger"
            isBusy={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <RecordCounts title="You’ll lose" records={state} />
      <Notice
        icon="warning"
        tone="warning"
        title="This can’t be undone"
        message={`Everything saved to ${account.email} is removed within 24 hours, with its fees and replies. Your match links stop working straight away.`}
      />
      {selectTier(state) === 'paid' && (
        <Notice
          icon="card"
          message="Deleting doesn’t cancel a subscription. Cancel it in the App Store or Google Play."
        />
      )}
      <FormTextField
        control={form.control}
        name="confirmation"
        label={`Type ${DELETE_CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} name="password" returnKeyType="done" />
    </Screen>
  );
}
