import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { COORDINATE_FORMATS, type CoordinateFormat } from '@/domain/geo';

import type { SlicePersistence } from './persistence/persistSlice';

interface Preferences {
  coordinateFormat: CoordinateFormat;
}

const DEFAULT_PREFERENCES: Preferences = { coordinateFormat: 'dd' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    setCoordinateFormat(state, { payload }: PayloadAction<CoordinateFormat>) {
      state.coordinateFormat = payload;
    },
  },
  selectors: { selectCoordinateFormat: (state) => state.coordinateFormat },
});

export const { setCoordinateFormat } = preferencesSlice.actions;
export const { selectCoordinateFormat } = preferencesSlice.selectors;

export const preferencesPersistence: SlicePersistence<Preferences> = {
  key: 'preferences',
  restoreState: (storedFields) => ({
    coordinateFormat:
      COORDINATE_FORMATS.find((format) => format === storedFields.coordinateFormat) ??
      DEFAULT_PREFERENCES.coordinateFormat,
  }),
};
