import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { layoutStyles, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import type { Player } from '@/domain/records';
import { formatRequiredCount } from '@/domain/selection';
import { useApp, useDatabase } from '@/store/appContext';
import { getSelectedPlayers, selectPickState, updatePickState } from '@/store/pick';
import { selectSquadPlayers } from '@/store/selectors';

/** The ticked count against the required count. */
export function SelectionCount({ squadId }: { squadId: string }) {
  const size = useDatabase((state) => selectPickState(state, squadId).size);
  const selectedCount = useDatabase((state) => getSelectedPlayers(state, squadId).length);
  return (
    <Text
      aria-live="polite"
      variant="caption"
      colour="textMuted"
      maxFontSizeMultiplier={1.5}
      style={layoutStyles.fill}
    >
      <Text variant="label" maxFontSizeMultiplier={1.5}>
        {selectedCount} here
      </Text>
      {` · ${formatRequiredCount(selectedCount, size)}`}
    </Text>
  );
}

interface SelectionSummaryProps {
  squadId: string;
  /** Adds a search button. */
  onSearch?(): void;
}

/** The count, with Select all or Clear. */
export function SelectionSummary({ squadId, onSearch }: SelectionSummaryProps) {
  const { database } = useApp();
  const hasSelection = useDatabase((state) => getSelectedPlayers(state, squadId).length > 0);

  function selectPlayers(players: readonly Player[]) {
    return updatePickState(database, squadId, { playerIds: players.map(({ id }) => id) });
  }

  function selectAllPlayers() {
    return selectPlayers(selectSquadPlayers(database.getState(), squadId));
  }

  function clearSelection() {
    const players = getSelectedPlayers(database.getState(), squadId);
    const action = { label: 'Undo', onPress: () => selectPlayers(players) };
    showToast({ message: 'Ticks cleared', action });
    return selectPlayers([]);
  }

  return (
    <Row gap="xs">
      <SelectionCount squadId={squadId} />
      <Button
        label={hasSelection ? 'Clear' : 'Select all'}
        variant="plain"
        size="small"
        onPress={hasSelection ? clearSelection : selectAllPlayers}
      />
      {onSearch && (
        <IconButton icon="search" label="Search squad" colour="primaryText" onPress={onSearch} />
      )}
    </Row>
  );
}
