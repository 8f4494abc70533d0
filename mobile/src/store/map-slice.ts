import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Not persisted. */
export const mapSlice = createSlice({
  name: 'map',
  initialState: { isIntroVisible: false },
  reducers: {
    introVisibilityChanged(state, action: PayloadAction<boolean>) {
      state.isIntroVisible = action.payload;
    },
  },
  selectors: { selectIsIntroVisible: state => state.isIntroVisible },
});

export const { introVisibilityChanged } = mapSlice.actions;
export const { selectIsIntroVisible } = mapSlice.selectors;
