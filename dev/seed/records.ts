import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import { balanceTeams } from '@/domain/balance';
import { getDeviceTimeZone, toCalendarDate, toTimestamp } from '@/domain/dates';
import type { Tier } from '@/domain/fields';
import { sumRatings } from '@/domain/lineup';
import type { Random } from '@/domain/random';
import type { Fee, Fixture, LineupPlayer, Match, Player } from '@/domain/records';

import {
  buildFee,
  buildFixture,
  buildMatch,
  buildPlayer,
  buildSquad,
  buildTeamStyle,
  PLAYER_NAMES,
} from '../../test/support/factories';
import { createSeededRandom } from '../../test/support/seededRandom';

const NAMES = [
  ...PLAYER_NAMES,
  'Amara Eze',
  'Jonas Berg',
  'Mateo Ruiz',
  'Niamh Kelly',
  'Omar Said',
];
const RATINGS = [6, 6.5, 9, 8.5, 7, 7, 5.5, 5, 4, 4.5, 5, 7.5, 6, 3.5, 8];
const FEE_PENCE_PER_PLAYER = 550;
const SHOT_COUNT = 14;

interface SquadPlan {
  name: string;
  playerNames: string[];
  /** More than 13 weeks puts matches behind the free tier's history limit. */
  weekCount: number;
  fixture: Pick<Fixture, 'weekday' | 'kickoffTime' | 'pitch' | 'size'>;
}

const THURSDAY_SQUAD: SquadPlan = {
  name: 'Thursday Fives',
  playerNames: NAMES.slice(0, 14),
  weekCount: 24,
  fixture: { weekday: 4, kickoffTime: '19:00', pitch: 'Riverside 3G, pitch 2', size: 5 },
};

const SUNDAY_SQUAD: SquadPlan = {
  name: 'Sunday Sevens',
  playerNames: NAMES.slice(14),
  weekCount: 18,
  fixture: { weekday: 0, kickoffTime: '10:30', pitch: 'Victoria Park astro', size: 7 },
};

function drawScore(side: LineupPlayer[], random: Random): number {
  const goalProbability = sumRatings(side) / side.length / 18;
  return Array.from({ length: SHOT_COUNT }, random).filter((draw) => draw < goalProbability).length;
}

function drawAttendance(players: Player[], minimumCount: number, random: Random): Player[] {
  const attendees = [...players];
  const count = minimumCount + (random() < 0.3 ? 1 : 0);
  while (attendees.length > count) attendees.splice(Math.floor(random() * attendees.length), 1);
  return attendees;
}

/** Returns one played match a week, newest first, all of them before the day of `now`. */
function buildMatches(fixture: Fixture, players: Player[], weekCount: number, now: number) {
  const { squadId, size, pitch, timeZone, teamAStyleId, teamBStyleId } = fixture;
  const random = createSeededRandom(fixture.weekday);
  const daysSinceLastMatch = ((dayjs(now).day() - fixture.weekday + 6) % 7) + 1;

  return Array.from({ length: weekCount }, (_, weekIndex) => {
    const day = dayjs(now).subtract(daysSinceLastMatch + 7 * weekIndex, 'day');
    const fixtureDate = toCalendarDate(day.valueOf());
    const attendees = drawAttendance(players, 2 * size, random);
    const pool = attendees.map((player) => ({ ...player, gameCount: 0 }));
    const lineup = balanceTeams({ players: pool, size, random });
    return buildMatch({
      id: randomUUID(),
      squadId,
      size,
      pitch,
      timeZone,
      teamAStyleId,
      teamBStyleId,
      lineup,
      fixtureId: fixture.id,
      fixtureDate,
      kickoff: toTimestamp(fixtureDate, fixture.kickoffTime),
      scoreA: drawScore(lineup.teamA, random),
      scoreB: drawScore(lineup.teamB, random),
    });
  });
}

function buildMatchFee({ id, lineup }: Match, unpaidCount: number): Fee {
  const payers = [...lineup.teamA, ...lineup.teamB];
  const payments = payers
    .slice(unpaidCount)
    .map((payer) => ({ id: payer.id, name: payer.name, amountPence: FEE_PENCE_PER_PLAYER }));
  return buildFee({ id, totalPence: payers.length * FEE_PENCE_PER_PLAYER, payments });
}

function buildSquadRecords(plan: SquadPlan, fixtureFields: Partial<Fixture>, now: number) {
  const squad = buildSquad({ id: randomUUID(), name: plan.name });
  const players = plan.playerNames.map((name, index) =>
    buildPlayer({
      id: randomUUID(),
      name,
      rating: RATINGS[index % RATINGS.length],
      position: index < 2 ? 'gk' : index % 5 === 0 ? 'any' : 'outfield',
      squadIds: [squad.id],
    }),
  );
  const fixture = buildFixture({
    ...plan.fixture,
    ...fixtureFields,
    id: randomUUID(),
    squadId: squad.id,
    timeZone: getDeviceTimeZone(),
  });
  const matches = buildMatches(fixture, players, plan.weekCount, now);
  const fees = matches.slice(0, 4).map((match, index) => buildMatchFee(match, index === 0 ? 3 : 0));
  return { squad, players, fixture, matches, fees };
}

/** Builds a season that ends at `now`. The paid one exceeds the free limits and has custom teams. */
export function buildSeedRecords(tier: Tier, now: number) {
  const tigers = buildTeamStyle({ id: randomUUID(), name: 'Tigers', colour: '#F59E0B' });
  const wolves = buildTeamStyle({ id: randomUUID(), name: 'Wolves', colour: '#475569' });
  const squads = [buildSquadRecords(THURSDAY_SQUAD, {}, now)];
  if (tier === 'paid') {
    const styleIds = { teamAStyleId: tigers.id, teamBStyleId: wolves.id };
    squads.push(buildSquadRecords(SUNDAY_SQUAD, styleIds, now));
  }
  return {
    squads: squads.map(({ squad }) => squad),
    players: squads.flatMap(({ players }) => players),
    fixtures: squads.map(({ fixture }) => fixture),
    matches: squads.flatMap(({ matches }) => matches),
    fees: squads.flatMap(({ fees }) => fees),
    teamStyles: tier === 'paid' ? [tigers, wolves] : [],
  };
}
