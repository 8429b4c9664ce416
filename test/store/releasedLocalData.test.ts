import { OWNER_COLLECTIONS, SERVER_COLLECTIONS } from '@/domain/collections';
import { selectBoard } from '@/store/board';
import { adoptDraft } from '@/store/drafts';
import { openGuestDatabase } from '@/store/guestData';
import { selectPickState } from '@/store/pick';
import { dismissedRemindersPreference } from '@/store/reminders';
import { selectResolvedReplies } from '@/store/replies';
import { getActiveSquad } from '@/store/squads';
import { firstSyncPreference, selectSyncQueue } from '@/store/syncStatus';
import { attachmentFormatPreference } from '@/store/teamSheetEmail';

import { createMemoryStorage } from '../fakes/memoryStorage';
import storedValues from '../fixtures/release-1.0.0/local.json';
import { ACCOUNT, createTestDevice } from '../support/sync/testDevice';

// Installed apps hold this data. When a test here fails, add a migration; never edit the fixture.

const getStoredValue = (key) => storedValues[`evensides:account-1:${key}`];

let device;

beforeEach(async () => {
  const pairs = Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]);
  device = createTestDevice({ storage: createMemoryStorage(pairs) });
  device.auth.subscribe = () => () => {};
  await device.setOnline(false);
  await device.start();
});

test('the stored account opens with no unreadable record', () => {
  expect(device.state.account).toEqual(ACCOUNT);
  expect([...device.records.unreadableKeys]).toEqual([]);
});

test.each([...OWNER_COLLECTIONS, ...SERVER_COLLECTIONS])('%s keep every field', (collection) => {
  const records = [...device.records[collection].values()];

  expect(records.length).toBeGreaterThan(0);
  for (const record of records) {
    expect(record).toMatchObject(getStoredValue(`${collection}:${record.id}`).record);
  }
});

test('a deleted record stays deleted', () => {
  expect(device.database.getEntry('players', 'former-v1').record.deleted).toBe(true);
});

test('the queue keeps its unsynced records', () => {
  const { waiting } = selectSyncQueue(device.records);

  expect(waiting.map(({ record }) => record.id)).toEqual(['unsynced-v1', 'luka-v1']);
});

test('the guest’s records open', async () => {
  const guest = await openGuestDatabase(device.services);

  expect(guest.getState().players.get('guest-player').name).toBe('Zoë Baker');
});

test.each([
  ['activeSquadId', () => getActiveSquad(device.database).id],
  ['attachmentFormat', () => attachmentFormatPreference.selectValue(device.records)],
  ['board', () => selectBoard(device.records)],
  ['dismissedReminderIds', () => dismissedRemindersPreference.selectValue(device.records)],
  ['firstSyncComplete', () => firstSyncPreference.selectValue(device.records)],
  ['pickStates', () => ({ 'thursday-v1': selectPickState(device.records, 'thursday-v1') })],
])('the preference %s keeps its value', (name, getValue) => {
  expect(getValue()).toEqual(getStoredValue(`preferences:${name}`));
});

test('the preference replyPlayerIds still links a reply to its player', () => {
  expect(selectResolvedReplies(device.records, 'draft-v1')[0].player.id).toBe('dev-v1');
});

test('the preference adoptedDraftIds still prevents a second adoption', async () => {
  const { preferences, matches } = device.records;

  await adoptDraft(device.database, matches.get('draft-v1'), device.clock.now);

  expect(device.records.preferences).toBe(preferences);
});
