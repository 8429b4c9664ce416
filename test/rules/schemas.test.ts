import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { OWNER_COLLECTIONS, recordSchemas, type OwnerCollection } from '@/domain/collections';
import { benchPolicySchema, positionSchema } from '@/domain/fields';
import * as limits from '@/domain/limits';
import { EMPTY_LINEUP, LINEUP_GROUPS } from '@/domain/lineup';
import { matchSchema } from '@/domain/records';

import { buildRecord, setUpRulesProject } from '../support/rules';

const { getDocument, storeAsServer } = setUpRulesProject();

/** Values of one field that both the zod schema and the rules must accept, and must reject. */
interface FieldCases {
  valid: readonly unknown[];
  invalid: readonly unknown[];
}

const createTextCases = (minLength: number, maxLength: number) => ({
  valid: ['a'.repeat(minLength), 'Ł'.repeat(maxLength), '🦊'.repeat(maxLength)],
  invalid: ['a'.repeat(maxLength + 1), 1, ...(minLength > 0 ? [''] : [])],
});
const createIntegerCases = (minimum: number, maximum: number) => ({
  valid: [minimum, maximum],
  invalid: [minimum - 1, maximum + 1, minimum + 0.5, String(minimum)],
});
const createListCases = (element: unknown, maxLength: number) => ({
  valid: [[], Array(maxLength).fill(element)],
  invalid: [Array(maxLength + 1).fill(element), 'a'],
});
const createEnumCases = (valid: readonly unknown[]) => ({ valid, invalid: ['unknown'] });
const allowNull = ({ valid, invalid }: FieldCases) => ({ valid: [null, ...valid], invalid });

const idCases = { valid: ['A_b-1', 'a'.repeat(128)], invalid: ['', 'a/b', 'a'.repeat(129), 1] };
const timestampCases = createIntegerCases(0, 1e14);
const scoreCases = allowNull(createIntegerCases(0, limits.MAX_SCORE));
const payer = { id: 'player', name: 'Sam' };
const lineupPlayer = { ...payer, rating: 5, position: 'any' };
const createLineups = (playerCount: number) =>
  LINEUP_GROUPS.map((group) => ({
    ...EMPTY_LINEUP,
    [group]: Array(playerCount).fill(lineupPlayer),
  }));
const gameCases = {
  squadId: idCases,
  timeZone: createTextCases(1, 64),
  pitch: createTextCases(0, limits.MAX_PITCH_LENGTH),
  size: createIntegerCases(limits.MIN_TEAM_SIZE, limits.MAX_TEAM_SIZE),
  teamAStyleId: idCases,
  teamBStyleId: idCases,
};

const FIELD_CASES: Record<OwnerCollection, Record<string, FieldCases>> = {
  squads: {
    createdAt: timestampCases,
    updatedAt: { valid: [1e14], invalid: [1e14 + 1, 2000.5] },
    mutationId: idCases,
    name: createTextCases(1, limits.MAX_SQUAD_NAME_LENGTH),
    benchPolicy: createEnumCases(benchPolicySchema.options),
    emailRecipients: createListCases('sam@example.com', limits.MAX_RECIPIENTS_PER_EMAIL),
  },
  players: {
    name: createTextCases(1, limits.MAX_PLAYER_NAME_LENGTH),
    rating: { valid: [0, 6.5, limits.MAX_RATING], invalid: [-0.5, 6.25, 10.5, '5', NaN] },
    position: createEnumCases(positionSchema.options),
    squadIds: createListCases('squad', limits.MAX_SQUADS_PER_PLAYER),
  },
  fixtures: {
    ...gameCases,
    weekday: createIntegerCases(0, 6),
    kickoffTime: { valid: ['00:00', '23:59'], invalid: ['24:00', '19:60', '7:00', '19:00:00'] },
    reminderMinutes: allowNull(createIntegerCases(0, limits.MAX_REMINDER_MINUTES)),
    emailReminders: createEnumCases([true, false]),
    skippedDates: createListCases('2027-01-14', limits.MAX_SKIPPED_DATE_COUNT),
  },
  matches: {
    ...gameCases,
    fixtureId: allowNull(idCases),
    fixtureDate: { valid: [null, '2027-01-14'], invalid: ['14/01/2027'] },
    kickoff: timestampCases,
    lineup: {
      valid: createLineups(limits.MAX_POOL_SIZE),
      invalid: [...createLineups(limits.MAX_POOL_SIZE + 1), { teamA: [] }, []],
    },
    scoreA: scoreCases,
    scoreB: scoreCases,
    status: createEnumCases(matchSchema.shape.status.options),
  },
  fees: {
    totalPence: createIntegerCases(0, limits.MAX_FEE_PENCE),
    exemptPlayerIds: createListCases('player', limits.MAX_POOL_SIZE),
    extraPayers: createListCases(payer, limits.MAX_POOL_SIZE),
    payments: createListCases({ ...payer, amountPence: 500 }, limits.MAX_POOL_SIZE),
  },
};

/** Writes `record` over an older version, because a client cannot create a player. */
async function writeRecord(collection: OwnerCollection, record: object) {
  await storeAsServer(collection, buildRecord(collection, { updatedAt: 0 }));
  await getDocument(collection).set(record);
}

describe.each(OWNER_COLLECTIONS)('%s', (name) => {
  test('denies an unknown key', () =>
    assertFails(writeRecord(name, buildRecord(name, { tier: 'paid' }))));

  test.each(Object.keys(buildRecord(name)))('denies a record without %s', (missingKey) => {
    const entries = Object.entries(buildRecord(name)).filter(([key]) => key !== missingKey);
    return assertFails(writeRecord(name, Object.fromEntries(entries)));
  });

  describe.each(Object.entries(FIELD_CASES[name]))('%s', (key, { valid, invalid }) => {
    test('allows the boundary values that the schema accepts', async () => {
      for (const value of valid) {
        const record = recordSchemas[name].parse(buildRecord(name, { [key]: value }));
        await assertSucceeds(writeRecord(name, record));
      }
    });

    test('denies the values that the schema rejects', async () => {
      for (const value of invalid) {
        const record = buildRecord(name, { [key]: value });
        expect(recordSchemas[name].safeParse(record).success).toBe(false);
        await assertFails(writeRecord(name, record));
      }
    });
  });
});

test('denies an unknown key in a line-up', () =>
  assertFails(
    writeRecord('matches', buildRecord('matches', { lineup: { ...EMPTY_LINEUP, teamC: [] } })),
  ));
