import { toLineupPlayer } from '@/domain/lineup';
import type {
  Fee,
  Fixture,
  Link,
  Match,
  Player,
  Rsvp,
  Squad,
  TeamStyle,
  User,
} from '@/domain/records';

/** Thursday 14 January 2027, 18:00 in London. */
export const NOW = Date.UTC(2027, 0, 14, 18);
export const SQUAD_ID = 'squad-1';

export const PLAYER_NAMES = [
  'Dev Patel',
  'Luka Maric',
  'Marcus Lee',
  'Sam Okafor',
  'Owen Price',
  'Priya Shah',
  'Tariq Aziz',
  'Finn Doyle',
  'Joe Byrne',
  'Kofi Addo',
  'Ravi Nair',
  'Hana Sato',
  'Eli Cohen',
  'Zoë Baker',
  'Łukasz Nowak',
  'Idris Bello',
  'Callum Reid',
  'Noah Grant',
  'Yusuf Demir',
  'Theo Brandt',
  'Ana Costa',
  'Wei Chen',
  'Hugo Martin',
  'Petra Novak',
  'Ben Walsh',
];

let idCount = 0;

function createSyncFields(idPrefix: string) {
  idCount += 1;
  return {
    id: `${idPrefix}-${idCount}`,
    ownerId: 'guest',
    createdAt: 1000 + idCount,
    updatedAt: 1000 + idCount,
    mutationId: `mutation-${idCount}`,
    deleted: false as const,
  };
}

function createServerFields(idPrefix: string) {
  const { id, createdAt } = createSyncFields(idPrefix);
  return { id, ownerId: 'account-1', createdAt };
}

export function buildSquad(fields: Partial<Squad> = {}): Squad {
  return {
    ...createSyncFields('squad'),
    id: SQUAD_ID,
    name: 'Thursday Fives',
    benchPolicy: 'fewestGames',
    emailRecipients: [],
    ...fields,
  };
}

export function buildPlayer(fields: Partial<Player> = {}): Player {
  return {
    ...createSyncFields('player'),
    name: `Player ${idCount}`,
    rating: 5,
    position: 'outfield',
    squadIds: [SQUAD_ID],
    ...fields,
  };
}

/** Builds one player per rating, named from `PLAYER_NAMES`; the first `goalkeeperCount` keep goal. */
export function buildPlayers(ratings: number[], goalkeeperCount = 0): Player[] {
  return ratings.map((rating, index) => {
    const cycleIndex = Math.floor(index / PLAYER_NAMES.length);
    const name =
      PLAYER_NAMES[index % PLAYER_NAMES.length] + (cycleIndex ? ` ${cycleIndex + 1}` : '');
    return buildPlayer({ name, rating, position: index < goalkeeperCount ? 'gk' : 'outfield' });
  });
}

export function buildLineup(teamA: Player[], teamB: Player[], bench: Player[] = []) {
  return {
    teamA: teamA.map(toLineupPlayer),
    teamB: teamB.map(toLineupPlayer),
    bench: bench.map(toLineupPlayer),
  };
}

/** The status defaults to `played` when `fields` has a score, and to `saved` otherwise. */
export function buildMatch(fields: Partial<Match> = {}): Match {
  return {
    ...createSyncFields('match'),
    squadId: SQUAD_ID,
    fixtureId: null,
    fixtureDate: null,
    kickoff: Date.UTC(2027, 0, 14, 19),
    timeZone: 'Europe/London',
    pitch: 'Riverside 3G',
    size: 5,
    lineup: buildLineup([], []),
    teamAStyleId: 'reds',
    teamBStyleId: 'blues',
    scoreA: null,
    scoreB: null,
    status: typeof fields.scoreA === 'number' ? 'played' : 'saved',
    ...fields,
  };
}

export function buildFixture(fields: Partial<Fixture> = {}): Fixture {
  return {
    ...createSyncFields('fixture'),
    squadId: SQUAD_ID,
    weekday: 4,
    kickoffTime: '19:00',
    timeZone: 'Europe/London',
    pitch: 'Riverside 3G, pitch 2',
    size: 5,
    teamAStyleId: 'reds',
    teamBStyleId: 'blues',
    reminderMinutes: 60,
    emailReminders: false,
    skippedDates: [],
    ...fields,
  };
}

export function buildFee(fields: Partial<Fee> = {}): Fee {
  return {
    ...createSyncFields('match'),
    totalPence: 5000,
    exemptPlayerIds: [],
    extraPayers: [],
    payments: [],
    ...fields,
  };
}

export function buildUser(fields: Partial<User> = {}): User {
  return {
    ...createServerFields('user'),
    id: 'account-1',
    email: 'organiser@example.com',
    tier: 'free',
    ...fields,
  };
}

export function buildTeamStyle(fields: Partial<TeamStyle> = {}): TeamStyle {
  return { ...createServerFields('style'), name: 'Tigers', colour: '#F59E0B', ...fields };
}

export function buildLink(fields: Partial<Link> = {}): Link {
  return { ...createServerFields('match'), slug: 'aB3dE5gH7j', ...fields };
}

export function buildRsvp(fields: Partial<Rsvp> = {}): Rsvp {
  const serverFields = createServerFields('rsvp');
  return {
    ...serverFields,
    matchId: 'match-1',
    displayName: 'Sam',
    answer: 'in',
    updatedAt: serverFields.createdAt,
    ...fields,
  };
}
