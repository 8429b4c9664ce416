import * as z from 'zod';

import type { DatabaseState } from './databaseState';
import { definePreference } from './preferences';

/** True once this device has received every collection of the account from the server. */
export const firstSyncPreference = definePreference('firstSyncComplete', z.boolean(), false);

export function selectUnsyncedCount(state: DatabaseState): number {
  return state.pendingEntries.size;
}
