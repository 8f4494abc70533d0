import { accountSchema } from '@frostcall/contract';
import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import { z } from 'zod';
import type { KeyValueStorage } from '../device/store-services';
import { notificationsSlice } from './notifications-slice';
import { confirmedTimeSchema, outboxItemSchema } from './outbox-slice';
import { sessionSlice } from './session-slice';
import { settingsSlice } from './settings-slice';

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

/** A field that the stored slice lacks takes its initial value. */
function createSliceSchema(slice: { getInitialState(): object }, shape = {}): z.ZodType<object> {
  return z
    .looseObject(shape)
    .catch({})
    .transform(values => ({ ...slice.getInitialState(), ...values }));
}

export const storedRootSchema = z.object({
  session: createSliceSchema(sessionSlice, { account: accountSchema.nullable() }),
  settings: createSliceSchema(settingsSlice),
  notifications: createSliceSchema(notificationsSlice),
});

export type WriteListener = (result: { key: string; hasFailed: boolean }) => void;

export interface MonitoredStorage extends KeyValueStorage {
  /** The keys whose latest read failed. Writing one would erase its value, so that is refused. */
  unreadKeys: Set<string>;
}

/** Reports the result of each write in place of rejecting. */
export function createMonitoredStorage(
  storage: KeyValueStorage,
  onWriteEnded: WriteListener,
): MonitoredStorage {
  const unreadKeys = new Set<string>();

  async function writeItem(key: string, value: string): Promise<void> {
    if (unreadKeys.has(key)) throw new Error(`Storage key ${key} could not be read`);
    await storage.setItem(key, value);
  }

  return {
    unreadKeys,
    async getItem(key) {
      try {
        const value = await storage.getItem(key);
        unreadKeys.delete(key);
        return value;
      } catch (error) {
        unreadKeys.add(key);
        throw error;
      }
    },
    setItem: (key, value) =>
      writeItem(key, value).then(
        () => onWriteEnded({ key, hasFailed: false }),
        () => onWriteEnded({ key, hasFailed: true }),
      ),
    removeItem: key => storage.removeItem(key),
  };
}

/** For data that the server can send again: a value that cannot be read or replaced is dropped. */
export function createDisposableStorage(storage: KeyValueStorage): KeyValueStorage {
  return {
    getItem: key => storage.getItem(key).catch(() => null),
    async setItem(key, value) {
      try {
        await storage.setItem(key, value);
      } catch (error) {
        // The previous value may belong to a user who has signed out.
        await storage.removeItem(key);
        throw error;
      }
    },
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
