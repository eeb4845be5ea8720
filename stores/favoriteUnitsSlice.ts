import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { findUnit } from '@/domain/units';
import { hasStringFields } from '@/domain/validation';

import type { SlicePersistence } from './persistence/persistSlice';
import {
  createEmptyRecordList,
  type RecordList,
  restoreRecordList,
} from './persistence/recordList';

interface FavoriteUnit {
  unitId: string;
  createdAt: string;
}

function isFavoriteUnit(value: unknown): value is FavoriteUnit {
  return hasStringFields(value, ['unitId', 'createdAt']) && findUnit(value.unitId) !== undefined;
}

export const favoriteUnitsSlice = createSlice({
  name: 'favoriteUnits',
  initialState: createEmptyRecordList<FavoriteUnit>(),
  reducers: {
    addFavoriteUnit: {
      prepare: (unitId: string) => ({ payload: { unitId, createdAt: new Date().toISOString() } }),
      reducer(state, { payload }: PayloadAction<FavoriteUnit>) {
        const isFavorite = state.records.some(({ unitId }) => unitId === payload.unitId);
        if (!isFavorite) state.records.push(payload);
      },
    },
    removeFavoriteUnit(state, { payload }: PayloadAction<string>) {
      state.records = state.records.filter(({ unitId }) => unitId !== payload);
    },
  },
});

export const { addFavoriteUnit, removeFavoriteUnit } = favoriteUnitsSlice.actions;

export const selectFavoriteUnitIds = createSelector(
  [favoriteUnitsSlice.selectSlice],
  ({ records }): ReadonlySet<string> => new Set(records.map(({ unitId }) => unitId)),
);

export const favoriteUnitsPersistence: SlicePersistence<RecordList<FavoriteUnit>> = {
  key: 'favoriteUnits',
  restoreState: (storedFields) => restoreRecordList(storedFields, isFavoriteUnit),
};
