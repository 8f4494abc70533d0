import { accountSchema } from '@frostcall/contract';
import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import { z } from 'zod';
import type { KeyValueStorage } from '../device/device-services';
import { confirmedTimeSchema, outboxItemSchema } from './outbox-slice';

/** Increment it when a stored shape changes, and convert the older shape in that key's schema. */
const STORAGE_VERSION = 1;

/** Keeps the valid elements, so one corrupt element loses no other. */
function createLenientArraySchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(z.unknown())
    .catch([])
    .transform(values => values.flatMap(value => itemSchema.safeParse(value).data ?? []));
}

export const storedOutboxSchema = z.object({
  items: createLenientArraySchema(outboxItemSchema),
  confirmedTimes: createLenientArraySchema(confirmedTimeSchema),
});

export const storedRootSchema = z.object({
  session: z.looseObject({ account: accountSchema.nullable().catch(null) }).optional(),
  settings: z.looseObject({}).optional(),
  notifications: z.looseObject({}).optional(),
});

/** Reports the result of each write in place of rejecting. */
export function createMonitoredStorage(
  storage: KeyValueStorage,
  onWriteEnded: (result: { key: string; hasFailed: boolean }) => void,
): KeyValueStorage {
  const readKeys = new Set<string>();

  async function writeItem(key: string, value: string): Promise<void> {
    // After a failed read the state is empty, and writing it would erase the stored value.
    if (!readKeys.has(key)) throw new Error(`Storage key ${key} could not be read`);
    await storage.setItem(key, value);
  }

  return {
    async getItem(key) {
      const value = await storage.getItem(key);
      readKeys.add(key);
      return value;
    },
    setItem: (key, value) =>
      writeItem(key, value).then(
        () => onWriteEnded({ key, hasFailed: false }),
        () => onWriteEnded({ key, hasFailed: true }),
      ),
    removeItem: key => storage.removeItem(key),
  };
}

/** Persists the fields of `schema` under `key`, and validates them when they load. */
export function createPersistedReducer<State>(
  reducer: Reducer<State>,
  { key, schema, storage }: { key: string; schema: z.ZodObject; storage: KeyValueStorage },
): Reducer<State> {
  const persistedReducer = persistReducer<State>(
    {
      key,
      storage,
      version: STORAGE_VERSION,
      whitelist: Object.keys(schema.shape),
      // With a timeout, slow storage would be treated as empty and then overwritten.
      timeout: 0,
      migrate(storedState) {
        const values = schema.safeParse(storedState).data;
        return Promise.resolve(storedState && { ...values, _persist: storedState._persist });
      },
    },
    reducer,
  );
  // redux-persist's `_persist` field is of no use to the app.
  return persistedReducer as unknown as Reducer<State>;
}
