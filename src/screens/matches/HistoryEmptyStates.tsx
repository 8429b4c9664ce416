import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { normalizeText } from '@/domain/text';

import type { HistoryFilters } from './useHistory';

export function NoMatches() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="calendar"
      title="No matches yet"
      message="Save a team sheet and it’s kept here, with the line-ups and the score."
    >
      <Button label="Pick teams" onPress={() => navigation.navigate('Tabs', { screen: 'Pick' })} />
      <Button
        label="Add a past match"
        variant="secondary"
        onPress={() => navigation.navigate('PastMatch')}
      />
    </EmptyState>
  );
}

interface NoResultsProps {
  filters: HistoryFilters;
  otherSquadCount: number;
  onClearNeedsScore(): void;
  onShowAllSquads(): void;
}

function describeNoResults({ query, isNeedsScoreOnly }: HistoryFilters) {
  const searchText = normalizeText(query);
  if (searchText) {
    const message = `No player, team or pitch matches “${searchText}”.`;
    return { icon: 'search', title: 'Nothing found', message } as const;
  }
  if (isNeedsScoreOnly) {
    const message = 'No match is waiting for a result.';
    return { icon: 'checkmark', title: 'All scores are in', message } as const;
  }
  const message = 'Pick teams, or add a past match, and it shows here.';
  return { icon: 'calendar', title: 'No matches to show', message } as const;
}

/** Explains an empty list when matches exist, and offers to remove the narrowest filter. */
export function NoResults({
  filters,
  otherSquadCount,
  onClearNeedsScore,
  onShowAllSquads,
}: NoResultsProps) {
  return (
    <EmptyState isCompact {...describeNoResults(filters)}>
      {filters.isNeedsScoreOnly ? (
        <Button label="Show all matches" variant="secondary" onPress={onClearNeedsScore} />
      ) : (
        otherSquadCount > 0 && (
          <Button label="Show all squads" variant="secondary" onPress={onShowAllSquads} />
        )
      )}
    </EmptyState>
  );
}
