import { useMemo, useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import {
  countMissingSharedGames,
  MIN_SHARED_GAME_COUNT,
  rankPairs,
  type PairOrder,
  type Relation,
} from '@/domain/pairStats';
import { formatCount } from '@/domain/text';
import { useFocusedDatabase } from '@/hooks/useFocusedDatabase';
import { selectSquadPairs } from '@/store/pairs';

import { PairRow } from './PairRow';
import { RankedList } from './RankedList';
import { SortChips } from './SortChips';

const RIVALRY_ORDERS = [
  { value: 'gameCount', label: 'Most meetings' },
  { value: 'winRate', label: 'Most one-sided' },
] as const;

export const relationSettings = {
  partners: { noun: 'partnerships', defaultOrder: 'winRate', sides: 'on the same side' },
  rivals: { noun: 'rivalries', defaultOrder: 'gameCount', sides: 'on opposite sides' },
} as const;

export function PairsView({ squadId, relation }: { squadId: string; relation: Relation }) {
  const { noun, defaultOrder, sides } = relationSettings[relation];
  const [order, setOrder] = useState<PairOrder>(defaultOrder);
  const players = useFocusedDatabase((state) => state.players);
  const allPairs = useFocusedDatabase((state) => selectSquadPairs(state, squadId, relation));
  const pairs = useMemo(
    () => allPairs.filter((pair) => players.has(pair.playerId) && players.has(pair.otherPlayerId)),
    [allPairs, players],
  );
  const rows = useMemo(() => rankPairs(pairs, order), [pairs, order]);
  const rule = `A pair counts after ${MIN_SHARED_GAME_COUNT} games ${sides}.`;

  return (
    <RankedList
      rows={rows}
      rowNoun={noun}
      footnote={rule}
      header={
        rows.length === 0 ? (
          <EmptyState
            isCompact
            icon="hourglass"
            title={`${formatCount(countMissingSharedGames(pairs), 'more game')} to go`}
            message={rule}
          />
        ) : (
          relation === 'rivals' && (
            <SortChips options={RIVALRY_ORDERS} value={order} onChange={setOrder} />
          )
        )
      }
      renderRow={(pair) => <PairRow pair={pair} relation={relation} squadId={squadId} />}
    />
  );
}
