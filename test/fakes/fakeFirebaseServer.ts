import { isNewerVersion } from '@/domain/merge';
import { ServerError } from '@/domain/serverApi';
import { getRemainingPlayerCount } from '@/domain/tiers';

/** The documents of an in-memory backend, which several fake devices can share. */
export function createFakeFirebaseServer(records = {}) {
  const collections = new Map();
  const watchers = new Set<(collection, id, document) => void>();

  function getCollection(collection) {
    if (!collections.has(collection)) collections.set(collection, new Map());
    return collections.get(collection);
  }

  const server = {
    /** `{ id, email, emailVerified, password }` by account id. */
    accounts: new Map(),
    getDocument: (collection, id) => getCollection(collection).get(id),
    listDocuments: (collection, ownerId) =>
      [...getCollection(collection).values()].filter((document) => document.ownerId === ownerId),
    setDocument(collection, document) {
      const copy = JSON.parse(JSON.stringify(document));
      getCollection(collection).set(copy.id, copy);
      watchers.forEach((watcher) => watcher(collection, copy.ownerId, copy.id));
    },
    removeDocument(collection, id) {
      const { ownerId } = server.getDocument(collection, id);
      getCollection(collection).delete(id);
      watchers.forEach((watcher) => watcher(collection, ownerId, id));
    },
    /** Calls `watcher(collection, ownerId, id)` after each change. */
    watch(watcher) {
      watchers.add(watcher);
      return () => void watchers.delete(watcher);
    },
    writeRecord(accountId, collection, record, { canCreate }) {
      const current = server.getDocument(collection, record.id);
      const isOwner = record.ownerId === accountId && (current ?? record).ownerId === accountId;
      if (!isOwner || !server.accounts.has(accountId)) {
        throw new ServerError('permissionDenied', 'Your account wouldn’t accept this change.');
      }
      if (!current && !canCreate) return null;
      if (!current || isNewerVersion(record, current)) server.setDocument(collection, record);
      return server.getDocument(collection, record.id);
    },
    createPlayer(accountId, { player }) {
      const tier = server.getDocument('users', accountId)?.tier ?? 'free';
      const livePlayers = server
        .listDocuments('players', accountId)
        .filter((item) => !item.deleted);
      const isNew = !server.getDocument('players', player.id);
      if (isNew && getRemainingPlayerCount(tier, livePlayers.length) === 0) {
        throw new ServerError('playerLimit', 'The free plan holds 25 players.');
      }
      return { player: server.writeRecord(accountId, 'players', player, { canCreate: true }) };
    },
    deleteAccount(accountId) {
      server.accounts.delete(accountId);
      for (const collection of collections.keys()) {
        for (const { id } of server.listDocuments(collection, accountId)) {
          server.removeDocument(collection, id);
        }
      }
      return null;
    },
  };

  for (const [collection, documents] of Object.entries<object[]>(records)) {
    documents.forEach((document) => server.setDocument(collection, document));
  }
  return server;
}
