import { getDeviceTimeZone } from '@/domain/dates';
import { UserFacingError } from '@/domain/errors';
import {
  formatFixtureTime,
  isSameFixture,
  updateSkippedDates,
  type Occurrence,
} from '@/domain/fixtures';
import type { Fixture, RecordInput } from '@/domain/records';

import { toMatchDetails } from './fixtures';
import type { LocalDatabase } from './localDatabase';
import { selectPickState, updatePickState } from './pick';
import { saveRecord, updateRecord } from './recordActions';
import { saveDefaultSquad, setActiveSquad } from './squads';

export type FixtureFields = Omit<RecordInput<Fixture>, 'id' | 'timeZone' | 'skippedDates'>;

/** Prefills Pick from `occurrence` and makes its squad the active one. */
export async function pickTeamFor(database: LocalDatabase, occurrence: Occurrence): Promise<void> {
  const { squadId, size } = occurrence.match ?? occurrence.fixture;
  await Promise.all([
    setActiveSquad(database, squadId),
    updatePickState(database, squadId, { size, details: toMatchDetails(occurrence) }),
  ]);
}

/** Removes the details that Pick took from a fixture. */
export async function clearPickDetails(database: LocalDatabase, { id, squadId }: Fixture) {
  if (selectPickState(database.getState(), squadId).details?.fixtureId === id) {
    await updatePickState(database, squadId, { details: null });
  }
}

function assertFixtureIsUnique(database: LocalDatabase, fields: FixtureFields): void {
  if ([...database.getState().fixtures.values()].some((other) => isSameFixture(other, fields))) {
    throw new UserFacingError(
      `This squad already has a fixture on ${formatFixtureTime(fields)}. Change the day, time or pitch.`,
    );
  }
}

export async function createFixture(database: LocalDatabase, fields: FixtureFields): Promise<void> {
  assertFixtureIsUnique(database, fields);
  await saveDefaultSquad(database);
  await saveRecord(database, 'fixtures', {
    ...fields,
    id: database.services.createId(),
    timeZone: getDeviceTimeZone(),
    skippedDates: [],
  });
}

/** The time zone changes only with the time, so an edit made abroad does not move the game. */
export async function editFixture(
  database: LocalDatabase,
  fixture: Fixture,
  fields: FixtureFields,
) {
  if (!isSameFixture(fixture, fields)) assertFixtureIsUnique(database, fields);
  await updateRecord(database, 'fixtures', fixture.id, (current) => ({
    ...fields,
    timeZone: fields.kickoffTime === current.kickoffTime ? current.timeZone : getDeviceTimeZone(),
  }));
  // The size may have changed, and only Pick Team applies it.
  await clearPickDetails(database, fixture);
}

export async function setOccurrenceSkipped(
  database: LocalDatabase,
  { fixture, date }: Occurrence,
  isSkipped: boolean,
): Promise<void> {
  const now = database.services.getNow();
  await updateRecord(database, 'fixtures', fixture.id, ({ skippedDates }) => ({
    skippedDates: updateSkippedDates(skippedDates, { date, isSkipped, now }),
  }));
}
