import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { hasTeams } from '@/domain/matchState';
import { useGoBack } from '@/hooks/useGoBack';
import type { ScreenProps } from '@/navigation/routes';
import { SignInRequiredScreen } from '@/screens/account/SignInRequiredScreen';
import { useDatabase, useSession } from '@/store/appContext';

import { EMAIL_SCREEN_TITLE, EmailTeamSheetForm } from './EmailTeamSheetForm';

export function EmailTeamSheetScreen({ route }: ScreenProps<'EmailTeamSheet'>) {
  const match = useDatabase((state) => state.matches.get(route.params.matchId));
  const isGuest = useSession((state) => !state.account);
  const goBack = useGoBack();
  if (!match) return <MissingRecordScreen noun="Match" />;
  if (isGuest) return <SignInRequiredScreen title={EMAIL_SCREEN_TITLE} />;
  if (hasTeams(match)) return <EmailTeamSheetForm match={match} />;

  return (
    <Screen header={<StackHeader title={EMAIL_SCREEN_TITLE} />}>
      <EmptyState icon="mail" title="No teams yet" message="Pick the teams, then email them.">
        <Button label="Go back" variant="secondary" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
