import type * as z from 'zod';

import { memoizeByIdentity } from '@/domain/memoize';

import type { DatabaseState } from './databaseState';
import type { LocalDatabase } from './localDatabase';

/** A validated value that is stored per account on this device and never synced. */
export interface Preference<Value> {
  /** Returns the same object until the value changes, so it is a valid store selector. */
  selectValue(state: DatabaseState): Value;
  setValue(database: LocalDatabase, value: Value): Promise<void>;
}

export function definePreference<Value>(
  name: string,
  schema: z.ZodType<Value>,
  defaultValue: Value,
): Preference<Value> {
  const parseValue = (stored: unknown) => {
    const result = schema.safeParse(stored);
    return result.success ? result.data : defaultValue;
  };
  const parseObject = memoizeByIdentity<object, Value>(parseValue);
  return {
    selectValue: ({ preferences: { [name]: stored } }) =>
      typeof stored === 'object' && stored !== null ? parseObject(stored) : parseValue(stored),
    setValue: (database, value) => database.writePreference(name, value),
  };
}
