import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import { api } from '../api/api';
import type { ApiClient } from '../api/api-client';
import type { TokenStore } from '../api/token-store';
import type { DeviceServices } from '../device/device-services';
import { notificationsSlice } from './notifications-slice';
import { outboxSlice } from './outbox-slice';
import { sessionSlice } from './session-slice';
import { settingsSlice } from './settings-slice';

export interface ThunkDependencies {
  apiClient: ApiClient;
  tokenStore: TokenStore;
  device: DeviceServices;
  /** Resolves when the current state has been written to storage. */
  flushState: () => Promise<void>;
}

const rootReducer = combineSlices(
  api,
  sessionSlice,
  settingsSlice,
  outboxSlice,
  notificationsSlice,
);

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- AppStore is inferred from it.
export function createStore(dependencies: ThunkDependencies) {
  const persistConfig = {
    key: 'frostcall',
    version: 1,
    storage: dependencies.device.storage,
    whitelist: ['session', 'settings', 'outbox', 'notifications'],
    // With a timeout, slow storage would be treated as empty and then overwritten.
    timeout: 0,
  };
  return configureStore({
    reducer: persistReducer<RootState>(persistConfig, rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // These development checks walk the whole cache on every action.
        serializableCheck: false,
        immutableCheck: false,
      }).concat(api.middleware),
  });
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
