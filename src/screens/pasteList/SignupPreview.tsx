import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { SwitchRow } from '@/components/ChoiceRows';
import { Column } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { promptUpgrade } from '@/components/prompts';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/toast';
import { DEFAULT_RATING, FREE_PLAYER_LIMIT } from '@/domain/limits';
import { parseSignupList } from '@/domain/signupList';
import {
  buildSignupPlan,
  buildSignupRows,
  type Resolution,
  type SignupRow,
} from '@/domain/signupPreview';
import { formatCount } from '@/domain/text';
import { useGoBack } from '@/hooks/useGoBack';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useApp, useDatabase } from '@/store/appContext';
import { getSelectedPlayers } from '@/store/pick';
import { selectRemainingPlayerCount } from '@/store/players';
import { selectPlayers } from '@/store/selectors';
import { applySignupList } from '@/store/signupActions';
import { useActiveSquad } from '@/store/squads';

import { PasteListHeader } from './PasteListHeader';
import { SignupPreviewList } from './SignupPreviewList';
import { SignupRowView } from './SignupRowView';
import { SignupSummary } from './SignupSummary';
import type { SignupChoices } from './useSignupChoices';

function CapacityNotice({ capacity }: { capacity: number }) {
  const navigation = useNavigation();
  const advice =
    capacity > 0 ? 'Untick one to choose another.' : 'Delete someone who no longer plays.';
  return (
    <Notice
      icon="lock-closed"
      tone="warning"
      title={
        capacity > 0
          ? `Room for ${formatCount(capacity, 'more player')}`
          : 'No room for new players'
      }
      message={`The free plan holds ${FREE_PLAYER_LIMIT} players. ${advice}`}
      action={{ label: 'Upgrade to add everyone', onPress: () => navigation.navigate('Upgrade') }}
    />
  );
}

function useSignupRows(text: string, squadId: string) {
  const players = useDatabase(selectPlayers);
  return useMemo(() => {
    const ignoredTexts: string[] = [];
    const entries = parseSignupList(text, (ignoredText) => ignoredTexts.push(ignoredText));
    return { rows: buildSignupRows(entries, players, squadId), ignoredTexts };
  }, [text, players, squadId]);
}

interface SignupPreviewProps {
  text: string;
  /** True when leaving would lose typed text, answers or ratings. */
  hasChanges: boolean;
  choices: SignupChoices;
  onEditText(): void;
}

export function SignupPreview({ text, hasChanges, choices, onEditText }: SignupPreviewProps) {
  const app = useApp();
  const goBack = useGoBack();
  const allowExit = useUnsavedChangesGuard(hasChanges);
  const squad = useActiveSquad();
  const capacity = useDatabase(selectRemainingPlayerCount);
  const { rows, ignoredTexts } = useSignupRows(text, squad.id);
  const plan = buildSignupPlan(rows, choices.answers, capacity);

  const [initialSelection] = useState(() => getSelectedPlayers(app.database.getState(), squad.id));
  const [isSelectionKept, setIsSelectionKept] = useState(false);
  const unlistedIds = initialSelection
    .map(({ id }) => id)
    .filter((id) => !plan.people.some(({ playerId }) => playerId === id));
  const keptPlayerIds = isSelectionKept ? unlistedIds : [];
  const inCount = plan.people.filter(({ status }) => status === 'in').length;

  function answerRow({ key }: SignupRow, answer: Resolution) {
    const { newPlayerCount } = buildSignupPlan(
      rows,
      { ...choices.answers, [key]: answer },
      capacity,
    );
    if (answer.kind === 'new' && newPlayerCount > capacity) return promptUpgrade('playerLimit');
    return choices.setAnswer(key, answer);
  }

  async function confirmList() {
    const { people, newPlayerCount } = plan;
    await applySignupList(app, {
      squadId: squad.id,
      people,
      ratings: choices.ratings,
      keptPlayerIds,
    });
    const addedText = newPlayerCount > 0 ? `${newPlayerCount} added, ` : '';
    showToast({ message: `${addedText}${inCount + keptPlayerIds.length} ticked` });
    allowExit();
    goBack();
  }

  function getConfirmLabel() {
    if (plan.questionCount > 0) return `${formatCount(plan.questionCount, 'question')} to answer`;
    if (plan.newPlayerCount === 0) return `Tick ${formatCount(inCount, 'player')}`;
    return `Add ${plan.newPlayerCount} and tick ${inCount}`;
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <PasteListHeader
          title="Check the list"
          action={{ label: 'Edit text', onPress: onEditText }}
        />
      }
      footer={
        <Button
          label={getConfirmLabel()}
          disabled={plan.questionCount > 0 || plan.people.length === 0}
          onPress={confirmList}
        />
      }
    >
      <SignupPreviewList
        rows={rows}
        ignoredTexts={ignoredTexts}
        header={
          <Column gap="md">
            <SignupSummary squadName={squad.name} plan={plan} />
            {plan.overflowCount > 0 && <CapacityNotice capacity={capacity} />}
            {unlistedIds.length > 0 && (
              <ListCard>
                <SwitchRow
                  title="Keep my other ticks"
                  subtitle={`${formatCount(unlistedIds.length, 'ticked player isn’t', 'ticked players aren’t')} on this list`}
                  value={isSelectionKept}
                  onChange={setIsSelectionKept}
                />
              </ListCard>
            )}
          </Column>
        }
        renderRow={(row) => (
          <SignupRowView
            row={row}
            resolution={plan.resolutions.get(row.key) ?? null}
            rating={choices.ratings[row.key] ?? DEFAULT_RATING}
            onAnswer={(answer) => answerRow(row, answer)}
            onRate={(rating) => choices.setRating(row.key, rating)}
          />
        )}
      />
    </Screen>
  );
}
