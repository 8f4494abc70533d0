import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { getStoredState, KEY_PREFIX, persistStore } from 'redux-persist';
import { api } from '../api/api';
import type { ApiClient } from '../api/api-client';
import type { TokenStore } from '../api/token-store';
import type { StoreServices, KeyValueStorage } from '../device/store-services';
import { alertCacheMiddleware } from './alert-cache-middleware';
import { mapSlice } from './map-slice';
import { notificationsSlice } from './notifications-slice';
import { offlineCacheSchema, offlineCacheSlice } from './offline-cache-slice';
import { outboxSlice, storedOutboxRead } from './outbox-slice';
import {
  createDisposableStorage,
  createMonitoredStorage,
  createPersistedReducer,
  storedOutboxSchema,
  storedRootSchema,
  type WriteListener,
} from './persistence';
import { selectIsSignedIn, sessionSlice } from './session-slice';
import { restoreSession } from './session-thunks';
import { settingsSlice } from './settings-slice';
import { storageSlice, writeEnded } from './storage-slice';

const ROOT_KEY = 'frostcall';
const OUTBOX_KEY = 'outbox';

interface StoreDependencies {
  apiClient: ApiClient;
  tokenStore: TokenStore;
  device: StoreServices;
}

export interface ThunkDependencies extends StoreDependencies {
  /** Resolves when the write of the current state to storage has ended. */
  flushState: () => Promise<void>;
  /** The outbox's attempts in progress, by item id. */
  pendingSends: Map<string, Promise<void>>;
}

/** The outbox and the offline cache each have a storage key, so a corrupt one spares the others. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- RootState is inferred from it.
function createRootReducer(storage: KeyValueStorage, cacheStorage: KeyValueStorage) {
  const reducer = combineReducers({
    api: api.reducer,
    session: sessionSlice.reducer,
    settings: settingsSlice.reducer,
    notifications: notificationsSlice.reducer,
    map: mapSlice.reducer,
    storage: storageSlice.reducer,
    outbox: createPersistedReducer(outboxSlice.reducer, {
      key: OUTBOX_KEY,
      schema: storedOutboxSchema,
      storage,
    }),
    offlineCache: createPersistedReducer(offlineCacheSlice.reducer, {
      key: 'offline-cache',
      schema: offlineCacheSchema,
      storage: cacheStorage,
    }),
  });
  return createPersistedReducer(reducer, { key: ROOT_KEY, schema: storedRootSchema, storage });
}

/** Creates the store and starts to load its persisted state and its session. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- AppStore is inferred from it.
export function createStore(dependencies: StoreDependencies) {
  const deviceStorage = dependencies.device.storage;
  const onWriteEnded: WriteListener = result => void store.dispatch(writeEnded(result));
  const storage = createMonitoredStorage(deviceStorage, onWriteEnded);
  const cacheStorage = createMonitoredStorage(createDisposableStorage(deviceStorage), onWriteEnded);
  const extraArgument: ThunkDependencies = { ...dependencies, flushState, pendingSends: new Map() };
  const store = configureStore({
    reducer: createRootReducer(storage, cacheStorage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // These development checks walk the whole cache on every action.
        serializableCheck: false,
        immutableCheck: false,
      }).concat(alertCacheMiddleware, api.middleware),
  });

  let onRehydrated: () => void;
  const rehydration = new Promise<void>(resolve => (onRehydrated = resolve));
  const persistor = persistStore(store, null, () => onRehydrated());
  let pendingOutboxRead: Promise<void> | undefined;

  async function readStoredOutbox(): Promise<void> {
    const storedState = await getStoredState({ key: OUTBOX_KEY, storage }).catch(() => undefined);
    // Also with nothing stored, the action makes redux-persist repeat a write that was refused.
    store.dispatch(storedOutboxRead(storedOutboxSchema.parse(storedState ?? {})));
  }

  async function flushState(): Promise<void> {
    // A new session replaces an unread account, which would otherwise load with the new tokens.
    if (selectIsSignedIn(store.getState())) storage.unreadKeys.delete(KEY_PREFIX + ROOT_KEY);
    if (storage.unreadKeys.has(KEY_PREFIX + OUTBOX_KEY)) {
      pendingOutboxRead ??= readStoredOutbox().finally(() => (pendingOutboxRead = undefined));
      await pendingOutboxRead;
    }
    await persistor.flush();
  }

  const ready: Promise<void> = rehydration.then(() => store.dispatch(restoreSession()));
  return { store, persistor, ready };
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppStore = ReturnType<typeof createStore>['store'];
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
