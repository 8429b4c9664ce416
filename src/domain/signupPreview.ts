import { MAX_PLAYER_NAME_LENGTH } from './limits';
import { createNameMatcher, toMatchKey, type NameMatch } from './nameMatching';
import type { Player } from './records';
import type { SignupEntry } from './signupList';
import type { SignupStatus } from './signupListVocabulary';
import { normalizeText } from './text';

/** Who an entry refers to. `repeat` is the person of an earlier row, who then gets `status`. */
export type Resolution =
  | { kind: 'existing'; playerId: string }
  | { kind: 'new' }
  | { kind: 'repeat'; status: SignupStatus }
  | { kind: 'skip' };

export interface SignupRow {
  /** The name and its occurrence number, so that choices survive an edit of the text. */
  key: string;
  entry: SignupEntry;
  candidates: Player[];
  /** An earlier row that may be the same person. */
  earlierRow?: SignupRow;
  /** Null when the organiser has to answer. */
  defaultResolution: Resolution | null;
  /** The name for a new player: that of `entry`, with a number if it is taken. */
  newName: string;
}

/** Matches the squad first. Outside it only an exact name matches, as squads are separate groups. */
function createSquadMatcher(players: readonly Player[], squadId: string) {
  const matchInSquad = createNameMatcher(
    players.filter(({ squadIds }) => squadIds.includes(squadId)),
  );
  const matchInPool = createNameMatcher(players);
  return (name: string): NameMatch<Player> => {
    const squadMatch = matchInSquad(name);
    if (squadMatch.kind === 'matched') return squadMatch;
    const poolMatch = matchInPool(name);
    return poolMatch.kind === 'matched' && !hasName(poolMatch.player, name)
      ? { kind: 'ambiguous', candidates: [poolMatch.player] }
      : poolMatch;
  };
}

function hasName(named: { name: string }, name: string): boolean {
  return toMatchKey(named.name) === toMatchKey(name);
}

/** Returns a function that gives "Ben", then "Ben 2", skipping the names of `players`. */
function createNameAllocator(players: readonly Player[]) {
  const usedKeys = new Set(players.map(({ name }) => toMatchKey(name)));
  return (name: string): string => {
    let allocatedName = name;
    for (let number = 2; usedKeys.has(toMatchKey(allocatedName)); number++) {
      const suffix = ` ${number}`;
      allocatedName = normalizeText(name.slice(0, MAX_PLAYER_NAME_LENGTH - suffix.length) + suffix);
    }
    usedKeys.add(toMatchKey(allocatedName));
    return allocatedName;
  };
}

/** Compares `entries` with the pool. Two possible players, or a repeated person, is a question. */
export function buildSignupRows(
  entries: readonly SignupEntry[],
  players: readonly Player[],
  squadId: string,
): SignupRow[] {
  const matchName = createSquadMatcher(players, squadId);
  const allocateName = createNameAllocator(players);
  const matches = entries.map((entry) => ({ entry, match: matchName(entry.name) }));
  const matchedIds = new Set(
    matches.flatMap(({ match }) => (match.kind === 'matched' ? match.player.id : [])),
  );
  // Keyed by the id of the matched player, or else by the name.
  const firstRows = new Map<string, SignupRow>();
  const occurrenceCounts = new Map<string, number>();

  return matches.map(({ entry, match }) => {
    const nameKey = toMatchKey(entry.name);
    const occurrence = (occurrenceCounts.get(nameKey) ?? 0) + 1;
    occurrenceCounts.set(nameKey, occurrence);
    const personKey = match.kind === 'matched' ? match.player.id : nameKey;
    const earlierRow = firstRows.get(personKey);

    let candidates: Player[] = [];
    let defaultResolution: Resolution | null = null;
    if (match.kind === 'ambiguous') {
      // A player whom another line names is no candidate: "Sam" beside "Sam Okafor" is someone else.
      candidates = match.candidates.filter(({ id }) => !matchedIds.has(id));
    } else if (!earlierRow) {
      candidates = match.kind === 'matched' ? [match.player] : [];
      defaultResolution =
        match.kind === 'matched'
          ? { kind: 'existing', playerId: match.player.id }
          : { kind: 'new' };
    }
    const key = `${nameKey}:${occurrence}`;
    const newName = allocateName(entry.name);
    const row = { key, entry, candidates, earlierRow, defaultResolution, newName };
    if (!earlierRow) firstRows.set(personKey, row);
    return row;
  });
}

/** Returns the distinct statuses that a repeated person has on the list. */
export function listRepeatStatuses({ entry, earlierRow }: SignupRow): SignupStatus[] {
  return earlierRow ? [...new Set([earlierRow.entry.status, entry.status])] : [];
}

export interface SignupPlan {
  /** The effective resolution of each row by key; null for an open question. */
  resolutions: ReadonlyMap<string, Resolution | null>;
  /** One item per person; `playerId` is null for a player to add. */
  people: { row: SignupRow; playerId: string | null; status: SignupStatus }[];
  questionCount: number;
  newPlayerCount: number;
  /** How many new names are left out only because the tier has no room for them. */
  overflowCount: number;
}

const STATUS_PRIORITIES: Record<SignupStatus, number> = { in: 0, reserve: 1, out: 2 };

/** Returns the keys of the new names that fit in `capacity`: those who are in come first. */
function listDefaultNewKeys(rows: readonly SignupRow[], capacity: number): Set<string> {
  const newRows = rows
    .filter(({ defaultResolution }) => defaultResolution?.kind === 'new')
    .sort(
      (first, second) =>
        STATUS_PRIORITIES[first.entry.status] - STATUS_PRIORITIES[second.entry.status],
    );
  return new Set(newRows.slice(0, capacity).map(({ key }) => key));
}

/** False for an answer that an edit of the text or the pool has made impossible. */
function isApplicable(answer: Resolution, row: SignupRow): boolean {
  if (answer.kind === 'existing') return row.candidates.some(({ id }) => id === answer.playerId);
  return answer.kind !== 'repeat' || listRepeatStatuses(row).includes(answer.status);
}

/** Applies the organiser's `answers`, by row key. `capacity` is how many players the tier allows. */
export function buildSignupPlan(
  rows: readonly SignupRow[],
  answers: Readonly<Record<string, Resolution>>,
  capacity: number,
): SignupPlan {
  const defaultNewKeys = listDefaultNewKeys(rows, capacity);
  const resolutions = new Map<string, Resolution | null>();
  const peopleByKey = new Map<string, SignupPlan['people'][number]>();
  let overflowCount = 0;

  for (const row of rows) {
    const isOverflow = row.defaultResolution?.kind === 'new' && !defaultNewKeys.has(row.key);
    if (isOverflow) overflowCount += 1;
    const answer = answers[row.key];
    const defaultResolution: Resolution | null = isOverflow
      ? { kind: 'skip' }
      : row.defaultResolution;
    const resolution = answer && isApplicable(answer, row) ? answer : defaultResolution;
    resolutions.set(row.key, resolution);

    const { status } = row.entry;
    if (resolution?.kind === 'new') peopleByKey.set(row.key, { row, playerId: null, status });
    if (resolution?.kind === 'existing') {
      const { playerId } = resolution;
      // Two questions can be answered with the same player; the later line then sets the status.
      const person = [...peopleByKey.values()].find((other) => other.playerId === playerId);
      if (person) person.status = status;
      peopleByKey.set(row.key, person ?? { row, playerId, status });
    }
    if (resolution?.kind === 'repeat') {
      const person = peopleByKey.get(row.earlierRow?.key ?? '');
      if (person) person.status = resolution.status;
    }
  }

  const people = [...new Set(peopleByKey.values())];
  return {
    resolutions,
    people,
    questionCount: [...resolutions.values()].filter((resolution) => resolution === null).length,
    newPlayerCount: people.filter(({ playerId }) => playerId === null).length,
    overflowCount,
  };
}
