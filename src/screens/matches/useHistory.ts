import { useMemo } from 'react';

import {
  filterNeedingScore,
  groupByMonth,
  summarizeMatches,
  takeMatchesSince,
} from '@/domain/history';
import { searchMatches } from '@/domain/historySearch';
import { useFocusedDatabase } from '@/hooks/useFocusedDatabase';
import { useHistoryCutoff } from '@/hooks/useHistoryCutoff';
import { useNow } from '@/hooks/useNow';
import { selectScopedMatches } from '@/store/selectors';

export interface HistoryFilters {
  /** Undefined includes every squad, deleted ones too. */
  squadId: string | undefined;
  isNeedsScoreOnly: boolean;
  query: string;
}

/** Derives what the Matches tab lists, counts and exports. */
export function useHistory({ squadId, isNeedsScoreOnly, query }: HistoryFilters) {
  const squadMatches = useFocusedDatabase((state) => selectScopedMatches(state, squadId));
  const totalCount = useFocusedDatabase((state) => state.matches.size);
  const players = useFocusedDatabase((state) => state.players);
  const teamStyles = useFocusedDatabase((state) => state.teamStyles);
  const cutoff = useHistoryCutoff();
  const now = useNow();

  const visibleMatches = useMemo(
    () => takeMatchesSince(squadMatches, cutoff),
    [squadMatches, cutoff],
  );
  const unscoredMatches = useMemo(
    () => filterNeedingScore(visibleMatches, now),
    [visibleMatches, now],
  );
  const candidates = isNeedsScoreOnly ? unscoredMatches : visibleMatches;
  const results = useMemo(() => {
    const matches = searchMatches(candidates, query, { players, teamStyles });
    return {
      matches,
      items: groupByMonth(matches),
      summary: summarizeMatches(matches, teamStyles),
    };
  }, [candidates, query, players, teamStyles]);

  return {
    ...results,
    otherSquadCount: totalCount - squadMatches.length,
    hiddenCount: squadMatches.length - visibleMatches.length,
    needsScoreCount: unscoredMatches.length,
  };
}
