import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { Column, layoutStyles, Row } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { showToast } from '@/components/toast';
import { FREE_PLAYER_LIMIT } from '@/domain/limits';
import { POSITION_LABELS } from '@/domain/positions';
import type { Player } from '@/domain/records';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useGoBack } from '@/hooks/useGoBack';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '@/navigation/routes';
import { useApp, useDatabase } from '@/store/appContext';
import { selectReadOnlyPlayerIds, updatePlayer, type PlayerFields } from '@/store/players';
import { useActiveSquad } from '@/store/squads';
import { spacing } from '@/theme';

import { DeletePlayerButton } from './DeletePlayerButton';
import {
  confirmName,
  createPlayerFields,
  submitNewPlayer,
  usePlayerForm,
  type PlayerForm,
} from './playerForm';
import { PlayerFormFields } from './PlayerFormFields';
import { getPlayerRowProps } from './playerRowProps';
import { SquadsField } from './SquadsField';

function EditorFields({ form, player }: { form: PlayerForm; player?: Player }) {
  return (
    <Column gap="xl" style={styles.fields}>
      <PlayerFormFields form={form} editedPlayer={player} />
      <SquadsField form={form} />
    </Column>
  );
}

function NewPlayerEditor() {
  const app = useApp();
  const goBack = useGoBack();
  const activeSquadId = useActiveSquad().id;
  const form = usePlayerForm(createPlayerFields([activeSquadId]));
  const allowExit = useUnsavedChangesGuard(form.formState.isDirty);

  // Signing in from the upgrade prompt, or a deletion on another device, replaces the squad.
  const { resetField } = form;
  useEffect(() => {
    resetField('squadIds', { defaultValue: [activeSquadId] });
  }, [resetField, activeSquadId]);

  function closeEditor() {
    allowExit();
    goBack();
  }

  function resetForm({ squadIds }: Player) {
    form.setFocus('name');
    form.reset(createPlayerFields(squadIds));
  }

  // Both buttons share one action, so that pressing both adds one player.
  const { runAction: savePlayer, isPending } = useAsyncAction((onSaved: (player: Player) => void) =>
    form.handleSubmit(async (fields) => {
      const player = await submitNewPlayer(app, fields);
      if (!player) return;
      showToast({ message: `${player.name} added` });
      onSaved(player);
    })(),
  );

  return (
    <Screen
      header={<StackHeader title="New player" />}
      footer={
        <Row>
          <Button
            label="Save and add another"
            variant="secondary"
            onPress={() => savePlayer(resetForm)}
            style={layoutStyles.shrink}
          />
          <Column fill style={styles.saveButton}>
            <Button label="Save" isBusy={isPending} onPress={() => savePlayer(closeEditor)} />
          </Column>
        </Row>
      }
    >
      <EditorFields form={form} />
    </Screen>
  );
}

function ExistingPlayerEditor({ player }: { player: Player }) {
  const { database } = useApp();
  const goBack = useGoBack();
  const form = usePlayerForm(player);
  const { isDirty, dirtyFields } = form.formState;
  const allowExit = useUnsavedChangesGuard(isDirty);

  async function savePlayer(fields: PlayerFields) {
    if (!(await confirmName(database, dirtyFields.name ? fields.name : player.name, player)))
      return;
    if (isDirty) {
      // Untouched fields keep any value that synced while the form was open.
      const changes = Object.entries(fields).filter(([name]) => name in dirtyFields);
      await updatePlayer(database, player.id, Object.fromEntries(changes));
      showToast({ message: `${fields.name} saved` });
    }
    allowExit();
    goBack();
  }

  return (
    <Screen
      header={<StackHeader title="Edit player" />}
      footer={<Button label="Save" onPress={form.handleSubmit(savePlayer)} />}
    >
      <EditorFields form={form} player={player} />
      <DeletePlayerButton player={player} onConfirm={allowExit} />
    </Screen>
  );
}

function ReadOnlyPlayerScreen({ player, onUpgrade }: { player: Player; onUpgrade(): void }) {
  return (
    <Screen
      header={<StackHeader title="Edit player" />}
      footer={<Button label="Upgrade to edit" icon="lock-open-outline" onPress={onUpgrade} />}
    >
      <ListCard>
        <ListRow {...getPlayerRowProps(player)} subtitle={POSITION_LABELS[player.position]} />
      </ListCard>
      <Notice
        icon="lock-closed"
        tone="warning"
        title="Read-only on the free plan"
        message={`You can edit your first ${FREE_PLAYER_LIMIT} players. ${player.name} can still be picked or deleted.`}
      />
      <DeletePlayerButton player={player} />
    </Screen>
  );
}

export function PlayerEditorScreen({ route, navigation }: ScreenProps<'PlayerEditor'>) {
  const playerId = route.params?.playerId ?? '';
  const player = useDatabase((state) => state.players.get(playerId));
  const isReadOnly = useDatabase((state) => selectReadOnlyPlayerIds(state).has(playerId));
  if (!playerId) return <NewPlayerEditor />;
  if (!player) return <MissingRecordScreen noun="Player" />;
  if (isReadOnly) {
    return (
      <ReadOnlyPlayerScreen player={player} onUpgrade={() => navigation.navigate('Upgrade')} />
    );
  }
  return <ExistingPlayerEditor key={player.id} player={player} />;
}

const styles = StyleSheet.create({
  fields: { paddingBottom: spacing.sm },
  saveButton: { minWidth: 88 },
});
