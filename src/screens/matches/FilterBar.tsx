import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/layout';
import { openOptionMenu } from '@/components/menus';
import { SearchField } from '@/components/SearchField';
import { formatMatchCount } from '@/domain/history';
import { useApp } from '@/store/appContext';
import type { LocalDatabase } from '@/store/localDatabase';
import { selectSquadMatches } from '@/store/selectors';
import { getSquads, useActiveSquad } from '@/store/squads';
import { spacing } from '@/theme';

import type { HistoryFilters } from './useHistory';

const ALL_SQUADS_LABEL = 'All squads';
const MAX_SQUAD_CHIP_FRACTION = 0.43;
/** The padding, the search button and the Needs score chip without a count. */
const WIDTH_BESIDE_SQUAD_CHIP = 208;

function listSquadOptions(database: LocalDatabase) {
  const state = database.getState();
  const squads = getSquads(database).map(({ id, name }) => ({
    id,
    name,
    matchCount: selectSquadMatches(state, id).length,
  }));
  const orphanCount = squads.reduce((count, squad) => count - squad.matchCount, state.matches.size);
  const orphanNote = orphanCount > 0 ? `, including ${orphanCount} from deleted squads` : '';
  return [
    {
      value: undefined,
      label: ALL_SQUADS_LABEL,
      description: formatMatchCount(state.matches.size) + orphanNote,
    },
    ...squads.map(({ id, name, matchCount }) => ({
      value: id,
      label: name,
      description: formatMatchCount(matchCount),
    })),
  ];
}

interface FilterBarProps {
  filters: HistoryFilters;
  needsScoreCount: number;
  onSelectSquad(squadId: string | undefined): unknown;
  onToggleNeedsScore(): void;
  onSearch(query: string): void;
}

export function FilterBar({
  filters,
  needsScoreCount,
  onSelectSquad,
  onToggleNeedsScore,
  onSearch,
}: FilterBarProps) {
  const { database } = useApp();
  const { width } = useWindowDimensions();
  const activeSquad = useActiveSquad();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const maxChipWidth = Math.min(width * MAX_SQUAD_CHIP_FRACTION, width - WIDTH_BESIDE_SQUAD_CHIP);
  const squadLabel = filters.squadId === undefined ? ALL_SQUADS_LABEL : activeSquad.name;

  function openSquadMenu() {
    openOptionMenu<string | undefined>({
      title: 'Show matches from',
      options: listSquadOptions(database),
      value: filters.squadId,
      onChange: onSelectSquad,
    });
  }

  function toggleSearch() {
    setIsSearchOpen(!isSearchOpen);
    onSearch('');
  }

  return (
    <Column gap="sm" style={styles.bar}>
      <Row gap="xs">
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          <Chip
            label={squadLabel}
            aria-label={`Showing: ${squadLabel}`}
            trailingIcon="chevron-down"
            isSelected
            onPress={openSquadMenu}
            style={[styles.chip, { maxWidth: maxChipWidth }]}
          />
          <Chip
            role="checkbox"
            label={needsScoreCount > 0 ? `Needs score · ${needsScoreCount}` : 'Needs score'}
            isSelected={filters.isNeedsScoreOnly}
            onPress={onToggleNeedsScore}
            style={styles.chip}
          />
        </ScrollView>
        <IconButton
          icon={isSearchOpen ? 'close' : 'search'}
          label={isSearchOpen ? 'Close search' : 'Search matches'}
          background="surface"
          onPress={toggleSearch}
        />
      </Row>
      {isSearchOpen && <SearchField label="Player, team or pitch" onSearch={onSearch} autoFocus />}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  chips: { gap: 6 },
  chip: { paddingHorizontal: spacing.md },
});
