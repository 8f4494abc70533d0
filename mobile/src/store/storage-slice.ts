import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Tracks the storage keys whose latest write failed. */
export const storageSlice = createSlice({
  name: 'storage',
  initialState: { failedKeys: [] as string[] },
  reducers: {
    writeEnded(state, { payload }: PayloadAction<{ key: string; hasFailed: boolean }>) {
      if (state.failedKeys.includes(payload.key) === payload.hasFailed) return;
      state.failedKeys = payload.hasFailed
        ? [...state.failedKeys, payload.key]
        : state.failedKeys.filter(key => key !== payload.key);
    },
  },
  selectors: { selectHasStorageFailed: state => state.failedKeys.length > 0 },
});

export const { writeEnded } = storageSlice.actions;
export const { selectHasStorageFailed } = storageSlice.selectors;
