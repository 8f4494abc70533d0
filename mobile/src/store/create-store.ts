import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { api } from '../api/api';
import type { ApiClient } from '../api/api-client';
import type { TokenStore } from '../api/token-store';
import type { StoreServices, KeyValueStorage } from '../device/store-services';
import { alertCacheMiddleware } from './alert-cache-middleware';
import { mapSlice } from './map-slice';
import { notificationsSlice } from './notifications-slice';
import { offlineCacheSchema, offlineCacheSlice } from './offline-cache-slice';
import { outboxSlice } from './outbox-slice';
import {
  createDisposableStorage,
  createMonitoredStorage,
  createPersistedReducer,
  storedOutboxSchema,
  storedRootSchema,
  type WriteListener,
} from './persistence';
import { sessionSlice } from './session-slice';
import { settingsSlice } from './settings-slice';
import { storageSlice, writeEnded } from './storage-slice';

interface StoreDependencies {
  apiClient: ApiClient;
  tokenStore: TokenStore;
  device: StoreServices;
  /** Resolves when the write of the current state to storage has ended. */
  flushState: () => Promise<void>;
}

export interface ThunkDependencies extends StoreDependencies {
  /** The outbox's attempts in progress, by item id. */
  pendingSends: Map<string, Promise<void>>;
}

/** The outbox and the offline cache each have a storage key, so a corrupt one spares the others. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- RootState is inferred from it.
function createRootReducer(deviceStorage: KeyValueStorage, onWriteEnded: WriteListener) {
  const storage = createMonitoredStorage(deviceStorage, onWriteEnded);
  const reducer = combineReducers({
    api: api.reducer,
    session: sessionSlice.reducer,
    settings: settingsSlice.reducer,
    notifications: notificationsSlice.reducer,
    map: mapSlice.reducer,
    storage: storageSlice.reducer,
    outbox: createPersistedReducer(outboxSlice.reducer, {
      key: 'outbox',
      schema: storedOutboxSchema,
      storage,
    }),
    offlineCache: createPersistedReducer(offlineCacheSlice.reducer, {
      key: 'offline-cache',
      schema: offlineCacheSchema,
      storage: createMonitoredStorage(createDisposableStorage(deviceStorage), onWriteEnded),
    }),
  });
  return createPersistedReducer(reducer, { key: 'frostcall', schema: storedRootSchema, storage });
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- AppStore is inferred from it.
export function createStore(dependencies: StoreDependencies) {
  const onWriteEnded: WriteListener = result => void store.dispatch(writeEnded(result));
  const extraArgument: ThunkDependencies = { ...dependencies, pendingSends: new Map() };
  const store = configureStore({
    reducer: createRootReducer(dependencies.device.storage, onWriteEnded),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // These development checks walk the whole cache on every action.
        serializableCheck: false,
        immutableCheck: false,
      }).concat(alertCacheMiddleware, api.middleware),
  });
  return store;
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
