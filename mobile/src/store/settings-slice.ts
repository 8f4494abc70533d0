import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Appearance = 'system' | 'light' | 'dark';
export type MapStyle = 'icy_blue' | 'dark';

interface SettingsState {
  appearance: Appearance;
  /** Null until the user chooses: the map then follows the app's appearance. */
  mapStyle: MapStyle | null;
}

const initialState: SettingsState = { appearance: 'system', mapStyle: null };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    appearanceChanged(state, action: PayloadAction<Appearance>) {
      state.appearance = action.payload;
    },
    mapStyleChanged(state, action: PayloadAction<MapStyle>) {
      state.mapStyle = action.payload;
    },
  },
  selectors: {
    selectAppearance: state => state.appearance,
    selectMapStyle: state => state.mapStyle,
  },
});

export const { appearanceChanged, mapStyleChanged } = settingsSlice.actions;
export const { selectAppearance, selectMapStyle } = settingsSlice.selectors;
