import { useMemo } from 'react';

import { Card, ListCard } from '@/components/Card';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { FREE_STATS_ROW_COUNT } from '@/domain/limits';
import {
  countMissingSharedGames,
  listPlayerPairs,
  rankPairs,
  type Relation,
} from '@/domain/pairStats';
import type { Match } from '@/domain/records';
import { formatCount } from '@/domain/text';
import { useDatabase } from '@/store/appContext';

import { PairRow } from './PairRow';
import { relationSettings } from './PairsView';

interface TopPairsProps {
  title: string;
  playerId: string;
  matches: readonly Match[];
  relation: Relation;
}

export function TopPairs({ title, playerId, matches, relation }: TopPairsProps) {
  const { defaultOrder, sides } = relationSettings[relation];
  const players = useDatabase((state) => state.players);
  const pairs = useMemo(
    () =>
      listPlayerPairs(matches, relation, playerId).filter((pair) =>
        players.has(pair.otherPlayerId),
      ),
    [matches, relation, playerId, players],
  );
  const topPairs = rankPairs(pairs, defaultOrder).slice(0, FREE_STATS_ROW_COUNT);

  return (
    <Section title={title}>
      {topPairs.length > 0 ? (
        <ListCard>
          {topPairs.map((pair) => (
            <PairRow key={pair.otherPlayerId} pair={pair} relation={relation} />
          ))}
        </ListCard>
      ) : (
        <Card>
          <Text colour="textMuted">
            {`Needs ${formatCount(countMissingSharedGames(pairs), 'more game')} with one player ${sides}.`}
          </Text>
        </Card>
      )}
    </Section>
  );
}
