import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { openSheet } from '@/components/sheetStack';
import { Shirt } from '@/components/Shirt';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { formatKickoff } from '@/domain/dates';
import { getErrorMessage } from '@/domain/errors';
import { MAX_RECIPIENTS_PER_DAY } from '@/domain/limits';
import { recipientFormSchema } from '@/domain/recipients';
import type { Match } from '@/domain/records';
import { formatCount, formatList } from '@/domain/text';
import { useGoBack } from '@/hooks/useGoBack';
import { useNow } from '@/hooks/useNow';
import { useTeams } from '@/hooks/useTeams';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { VerifyEmailNotice } from '@/screens/account/VerifyEmailNotice';
import { useApp, useDatabase, useSession } from '@/store/appContext';
import { attachmentFormatPreference, sendTeamSheet } from '@/store/teamSheetEmail';

import { AttachmentFormatPicker } from './AttachmentFormatPicker';
import { addTypedRecipients, RecipientFields } from './RecipientFields';

export const EMAIL_SCREEN_TITLE = 'Email team sheet';

/** A sheet and not a toast, because `message` can list every address. */
function showFailure(title: string, message: string) {
  openSheet((close) => (
    <Sheet title={title} onClose={close} footer={<Button label="OK" onPress={close} />}>
      <Notice icon="alert-circle" tone="danger" message={message} />
    </Sheet>
  ));
}

function MatchSummary({ match }: { match: Match }) {
  const { teamA, teamB } = useTeams(match);
  return (
    <ListCard>
      <ListRow
        title={`${teamA.name} v ${teamB.name}`}
        subtitle={formatKickoff(match.kickoff, useNow())}
        leading={
          <Row gap="xs">
            <Shirt colour={teamA.colour} />
            <Shirt colour={teamB.colour} />
          </Row>
        }
      />
    </ListCard>
  );
}

export function EmailTeamSheetForm({ match }: { match: Match }) {
  const app = useApp();
  const goBack = useGoBack();
  const isOnline = useSession((state) => state.isOnline);
  const isVerified = useSession((state) => !!state.account?.emailVerified);
  const format = useDatabase(attachmentFormatPreference.selectValue);
  const squad = useDatabase((state) => state.squads.get(match.squadId));
  const [deliveredRecipients, setDeliveredRecipients] = useState<string[]>([]);
  const form = useForm({
    resolver: zodResolver(recipientFormSchema),
    defaultValues: { recipients: squad?.emailRecipients ?? [], text: '' },
    reValidateMode: 'onSubmit',
  });
  const allowExit = useUnsavedChangesGuard(form.formState.isDirty);

  async function sendEmail({ recipients }: { recipients: string[] }) {
    Keyboard.dismiss();
    try {
      const { accepted, rejected } = await sendTeamSheet(app, {
        match,
        format,
        recipients,
        deliveredRecipients,
      });
      if (rejected.length === 0) {
        showToast({ message: `Sent to ${formatCount(accepted.length, 'person', 'people')}` });
        allowExit();
        return goBack();
      }
      // Only the refused addresses stay, so that a second attempt sends nobody a duplicate.
      form.reset({ recipients: [], text: rejected.join('\n') });
      setDeliveredRecipients([...deliveredRecipients, ...accepted]);
      showFailure(
        `Sent to ${accepted.length} of ${recipients.length} people`,
        `The mail server refused ${formatList(rejected)}. Check the spelling and send again.`,
      );
    } catch (error) {
      showFailure('Couldn’t send the email', getErrorMessage(error));
    }
  }

  function submitForm() {
    addTypedRecipients(form);
    return form.handleSubmit(sendEmail)();
  }

  return (
    <Screen
      header={<StackHeader title={EMAIL_SCREEN_TITLE} />}
      footer={
        <Button
          label={isOnline ? 'Send email' : 'Needs connection'}
          icon={isOnline ? 'paper-plane-outline' : 'cloud-offline-outline'}
          disabled={!isOnline || !isVerified}
          onPress={submitForm}
        />
      }
    >
      {!isVerified && <VerifyEmailNotice />}
      <MatchSummary match={match} />
      <AttachmentFormatPicker
        value={format}
        onChange={(value) => attachmentFormatPreference.setValue(app.database, value)}
      />
      <RecipientFields form={form} />
      <Text variant="caption" colour="textMuted">
        {`Nobody sees the other addresses or any ratings. You can email ${MAX_RECIPIENTS_PER_DAY} people a day.`}
        {squad && ` The list is remembered for ${squad.name}.`}
      </Text>
    </Screen>
  );
}
