import { createUnavailableError } from '@/services/serverApi';

import { createFakeFirebaseAuth } from './fakeFirebaseAuth';
import { createFakeFirebaseServer } from './fakeFirebaseServer';

export const FAKE_PASSWORD = 'correct horse';

/**
 * In-memory `FirebaseServices` for one device. `account` is signed in at the start, with
 * `FAKE_PASSWORD`; `records` is what the server holds; `functions` maps callable names to
 * handlers of the request. Pass one `server` to several devices to share their data.
 * Set `connection.isReachable` to false to fail every request.
 */
export function createFakeFirebaseServices({
  account = null,
  records = {},
  functions = {},
  server = createFakeFirebaseServer(records),
} = {}) {
  if (account) server.accounts.set(account.id, { password: FAKE_PASSWORD, ...account });
  const connection = { isReachable: true };
  const auth = createFakeFirebaseAuth(server, connection, account);
  const handlers = {
    createPlayer: (request) => server.createPlayer(auth.currentAccount?.id, request),
    deleteAccount: () => server.deleteAccount(auth.currentAccount?.id),
    ...functions,
  };

  const remoteDatabase = {
    subscribe(collection, ownerId, observer) {
      if (connection.isReachable) {
        const documents = new Map(
          server.listDocuments(collection, ownerId).map((document) => [document.id, document]),
        );
        observer.onSnapshot({ isComplete: true, documents, removedIds: [] });
      } else {
        observer.onDisconnect();
      }
      return server.watch((changedCollection, changedOwnerId, id) => {
        if (changedCollection !== collection || changedOwnerId !== ownerId) return;
        if (!connection.isReachable) return;
        const document = server.getDocument(collection, id);
        observer.onSnapshot({
          isComplete: false,
          documents: new Map(document ? [[id, document]] : []),
          removedIds: document ? [] : [id],
        });
      });
    },
    async writeRecord(collection, record, options) {
      if (!connection.isReachable) throw createUnavailableError();
      return server.writeRecord(auth.currentAccount?.id, collection, record, options);
    },
  };

  const serverApi = {
    async callFunction(name, request) {
      if (!connection.isReachable) throw createUnavailableError();
      if (!handlers[name]) throw new Error(`No handler is registered for the function ${name}.`);
      return handlers[name](request);
    },
  };

  return { auth, remoteDatabase, serverApi, server, connection };
}
