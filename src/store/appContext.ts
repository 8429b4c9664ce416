import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Services } from '@/services/services';

import type { DatabaseState } from './databaseState';
import type { LocalDatabase } from './localDatabase';
import type { Session, SessionState } from './session';

export interface AppContextValue {
  services: Services;
  session: Session;
  /** The database of the signed-in account, or of the guest. */
  database: LocalDatabase;
}

export const AppContext = createContext<AppContextValue | null>(null);

/** Returns the first argument of every store action. It changes only when the account does. */
export function useApp(): AppContextValue {
  const app = useContext(AppContext);
  if (!app) throw new Error('useApp requires an AppContext provider.');
  return app;
}

/** Subscribes to the current database. `selector` must return a stable reference. */
export function useDatabase<Result>(selector: (state: DatabaseState) => Result): Result {
  return useStore(useApp().database.store, selector);
}

/** Subscribes to the account, connectivity and sync state. */
export function useSession<Result>(selector: (state: SessionState) => Result): Result {
  return useStore(useApp().session.store, selector);
}
