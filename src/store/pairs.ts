import { memoizeByIdentity } from '@/domain/memoize';
import { listPairs, type PairRecord, type Relation } from '@/domain/pairStats';
import type { Match } from '@/domain/records';

import type { DatabaseState } from './databaseState';
import { selectSquadMatches } from './selectors';

function memoizePairs(relation: Relation) {
  return memoizeByIdentity((matches: readonly Match[]) => listPairs(matches, relation));
}

const getPairs = { partners: memoizePairs('partners'), rivals: memoizePairs('rivals') };

/** Each pair of a squad once, unranked, including pairs with a deleted player. */
export function selectSquadPairs(
  state: DatabaseState,
  squadId: string,
  relation: Relation,
): readonly PairRecord[] {
  return getPairs[relation](selectSquadMatches(state, squadId));
}
