import assert from 'node:assert/strict';

import { createDeleteChanges, createSaveChange } from '@/store/recordActions';

import { createFakeFirebaseServer } from '../../fakes/fakeFirebaseServer';
import { FAKE_PASSWORD } from '../../fakes/fakeFirebaseServices';
import { buildMatch, buildPlayer } from '../factories';
import { createSeededRandom } from '../seededRandom';
import { ACCOUNT, OTHER_ACCOUNT } from './testDevice';
import { createUnreliableDevice } from './unreliableDevice';
import { createVirtualClock } from './virtualClock';

const ACCOUNTS = [ACCOUNT, OTHER_ACCOUNT];
const COLLECTIONS = ['matches', 'players'];
const STEP_COUNT = 40;
const RECORDS_PER_COLLECTION = 3;
const STEP_DELAYS_MS = [0, 10, 40, 300, 1000, 4000];
const SETTLE_DURATION_MS = 40_000;

/** Sorts like the merge order; written independently of `isNewerVersion`. */
function getSortKey({ deleted, updatedAt, mutationId }) {
  return `${Number(deleted)} ${String(updatedAt).padStart(16, '0')} ${mutationId}`;
}

function sortById(records) {
  return [...records].sort((first, second) => (first.id < second.id ? -1 : 1));
}

async function switchAccount(device, account) {
  await device.session.signOut();
  await device.session.activateAccount(await device.auth.signIn(account.email, FAKE_PASSWORD));
}

/** Runs two devices through random faults, then throws unless they converge with nothing lost. */
export async function simulateSync(seed) {
  const random = createSeededRandom(seed);
  const chooseItem = (items) => items[Math.floor(random() * items.length)];
  const clock = createVirtualClock();
  const server = createFakeFirebaseServer();
  server.accounts.set(OTHER_ACCOUNT.id, { ...OTHER_ACCOUNT, password: FAKE_PASSWORD });
  const devices = ['phone', 'laptop'].map((name) =>
    createUnreliableDevice({ name, account: ACCOUNT, server, clock, random }),
  );
  /** `{ collection, record, previous, isConfirmed }`; a kill leaves a save unconfirmed. */
  const saves = [];

  function commitEdit(device, isDeletion) {
    const { account, database } = device.session.store.getState();
    if (!account || !database) return;
    const collection = chooseItem(COLLECTIONS);
    const id = `${account.id}-${Math.floor(random() * RECORDS_PER_COLLECTION)}`;
    const text = `Edit ${saves.length}`;
    const input =
      collection === 'matches' ? buildMatch({ id, pitch: text }) : buildPlayer({ id, name: text });
    const save = { collection, isConfirmed: false };
    const computeChanges = () => {
      save.previous = database.getEntry(collection, id)?.record;
      const changes = isDeletion
        ? createDeleteChanges(database, collection, [id])
        : [createSaveChange(database, collection, input)];
      if (changes[0]) saves.push(Object.assign(save, { record: changes[0].entry.record }));
      return changes;
    };
    // A refused save (deleted record, closed database) is reported to the user, so it is not lost.
    database.commitChanges(computeChanges).then(
      () => (save.isConfirmed = true),
      () => {},
    );
  }

  const actions = [
    ...Array(12).fill((device) => commitEdit(device, false)),
    (device) => commitEdit(device, true),
    (device) => device.setOnline(!device.isOnline),
    (device) => device.setOnline(true),
    (device) => device.restart(),
    (device) => device.skewClock(),
    (device) => void switchAccount(device, chooseItem([ACCOUNT, ...ACCOUNTS])),
  ];
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    chooseItem(actions)(chooseItem(devices));
    await clock.advance(chooseItem(STEP_DELAYS_MS));
  }

  for (const device of devices) {
    device.lossRate = 0;
    device.setOnline(true);
  }
  await clock.advance(SETTLE_DURATION_MS);
  // Only the account that is signed in syncs, so visit each one.
  for (const account of ACCOUNTS) {
    for (const device of devices) {
      const isSignedIn = device.session.store.getState().account?.id === account.id;
      if (!isSignedIn) void switchAccount(device, account);
    }
    await clock.advance(SETTLE_DURATION_MS);
    devices.forEach((device) => assertConverged(device, server, account));
  }
  assertNoSaveLost(saves, server);
  return { saveCount: saves.length };
}

function assertConverged(device, server, account) {
  const { database } = device.session.store.getState();
  assert.equal(database.ownerId, account.id);
  assert.equal(database.getState().pendingEntries.size, 0, 'The queue is not empty.');
  for (const collection of COLLECTIONS) {
    const entries = database.listEntries().filter((entry) => entry.collection === collection);
    assert.equal(
      JSON.stringify(sortById(entries.map((entry) => entry.record))),
      JSON.stringify(sortById(server.listDocuments(collection, account.id))),
    );
  }
}

function assertNoSaveLost(saves, server) {
  for (const { collection, record, previous } of saves.filter((save) => save.isConfirmed)) {
    const label = `${collection}/${record.id} version ${record.mutationId}`;
    const final = server.getDocument(collection, record.id);
    assert.ok(final && getSortKey(final) >= getSortKey(record), `${label} was lost.`);
    assert.ok(
      !previous || getSortKey(record) > getSortKey(previous),
      `${label} sorts before the version that it replaced.`,
    );
    assert.ok(
      saves.some((save) => JSON.stringify(save.record) === JSON.stringify(final)),
      `${label} was replaced by a version that no device saved.`,
    );
  }
}
