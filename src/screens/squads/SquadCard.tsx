import { StyleSheet } from 'react-native';

import { ListCard } from '@/components/Card';
import { confirmAction } from '@/components/confirmAction';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { openOptionMenu } from '@/components/menus';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { BENCH_POLICIES } from '@/domain/benchPolicies';
import { benchPolicySchema } from '@/domain/fields';
import { getFirstName } from '@/domain/names';
import type { Player } from '@/domain/records';
import { formatCount, formatList } from '@/domain/text';
import { useApp, useDatabase } from '@/store/appContext';
import { selectSquadMatches, selectSquadPlayers } from '@/store/selectors';
import { deleteSquad, listSquadFixtureIds, updateSquad } from '@/store/squadActions';
import type { SquadInput } from '@/store/squads';
import { spacing } from '@/theme';

import { openSquadMembersSheet } from './SquadMembersSheet';
import { openSquadNameSheet } from './SquadNameSheet';

const LISTED_NAME_COUNT = 3;

function formatMembers(players: readonly Player[]): string {
  const names = players.slice(0, LISTED_NAME_COUNT).map(({ name }) => getFirstName(name));
  const otherCount = players.length - names.length;
  return formatList(otherCount > 0 ? [...names, `${otherCount} more`] : names) || 'Nobody yet';
}

export function SquadCard({ squad, isDeletable }: { squad: SquadInput; isDeletable: boolean }) {
  const { database } = useApp();
  const players = useDatabase((state) => selectSquadPlayers(state, squad.id));
  const matchCount = useDatabase((state) => selectSquadMatches(state, squad.id).length);

  function openBenchPolicyMenu() {
    openOptionMenu({
      title: 'When there are too many',
      options: benchPolicySchema.options.map((value) => ({ value, ...BENCH_POLICIES[value] })),
      value: squad.benchPolicy,
      onChange: (benchPolicy) => updateSquad(database, squad.id, { benchPolicy }),
    });
  }

  async function confirmAndDeleteSquad() {
    const fixtureCount = listSquadFixtureIds(database, squad.id).length;
    const fixtureWarning = ` Its ${formatCount(fixtureCount, 'fixture')} will be deleted too.`;
    const isConfirmed = await confirmAction({
      title: `Delete ${squad.name}?`,
      message: `You keep its players and matches.${fixtureCount > 0 ? fixtureWarning : ''}`,
      confirmLabel: 'Delete squad',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteSquad(database, squad.id);
    showToast({ message: `${squad.name} deleted` });
  }

  return (
    <ListCard>
      <Row style={styles.header}>
        <Column fill>
          <Text role="heading" variant="heading">
            {squad.name}
          </Text>
          <Text variant="caption" colour="textMuted">
            {formatCount(players.length, 'player')} · {formatCount(matchCount, 'match', 'matches')}
          </Text>
        </Column>
        <IconButton
          icon="create-outline"
          label={`Rename ${squad.name}`}
          colour="primaryText"
          onPress={() => openSquadNameSheet(squad)}
        />
        {isDeletable && (
          <IconButton
            icon="trash-outline"
            label={`Delete ${squad.name}`}
            colour="dangerText"
            onPress={confirmAndDeleteSquad}
          />
        )}
      </Row>
      <ListRow
        icon="people"
        title="Players"
        subtitle={formatMembers(players)}
        aria-label={`Players in ${squad.name}`}
        onPress={() => openSquadMembersSheet(squad)}
      />
      <ListRow
        icon="swap-horizontal"
        title="Bench"
        subtitle={BENCH_POLICIES[squad.benchPolicy].label}
        aria-label={`Bench of ${squad.name}: ${BENCH_POLICIES[squad.benchPolicy].label}`}
        onPress={openBenchPolicyMenu}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  header: { gap: 0, paddingVertical: spacing.md, marginRight: -spacing.sm },
});
