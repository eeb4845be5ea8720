import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  getDuplicateKey,
  isSavedConversion,
  type SavedConversion,
} from '@/domain/saved/savedConversion';
import { normalizeNumberText } from '@/domain/units';

import { selectConversionRequest } from './converterSelectors';
import type { SlicePersistence } from './persistence/persistSlice';
import {
  createEmptyRecordList,
  type RecordList,
  restoreRecordList,
} from './persistence/recordList';
import type { RootState } from './rootReducer';

type SavedConversionsState = RecordList<SavedConversion>;

/** Removes and returns the record that duplicates `conversion`, if there is one. */
function removeDuplicate(
  state: SavedConversionsState,
  conversion: SavedConversion,
): SavedConversion | undefined {
  const key = getDuplicateKey(conversion);
  const index = state.records.findIndex((record) => getDuplicateKey(record) === key);
  return index === -1 ? undefined : state.records.splice(index, 1)[0];
}

export const savedConversionsSlice = createSlice({
  name: 'savedConversions',
  initialState: createEmptyRecordList<SavedConversion>(),
  reducers: {
    saveConversion(state, { payload }: PayloadAction<SavedConversion>) {
      const duplicate = removeDuplicate(state, payload);
      state.records.unshift(duplicate ? { ...duplicate, updatedAt: payload.updatedAt } : payload);
    },
    renameConversion(
      state,
      { payload }: PayloadAction<Pick<SavedConversion, 'id' | 'label' | 'updatedAt'>>,
    ) {
      const record = state.records.find(({ id }) => id === payload.id);
      if (record) Object.assign(record, payload);
    },
    deleteConversion(state, { payload }: PayloadAction<string>) {
      state.records = state.records.filter(({ id }) => id !== payload);
    },
    restoreConversion(
      state,
      { payload }: PayloadAction<{ conversion: SavedConversion; index: number }>,
    ) {
      removeDuplicate(state, payload.conversion);
      state.records.splice(payload.index, 0, payload.conversion);
    },
  },
});

export const { saveConversion, renameConversion, deleteConversion, restoreConversion } =
  savedConversionsSlice.actions;

export function selectSavedConversions(state: RootState): SavedConversion[] {
  return state.savedConversions.records;
}

const selectDuplicateKeys = createSelector(
  [selectSavedConversions],
  (conversions) => new Set(conversions.map(getDuplicateKey)),
);

export function selectIsCurrentConversionSaved(state: RootState): boolean {
  const request = selectConversionRequest(state);
  const value = normalizeNumberText(request.inputText);
  return value !== null && selectDuplicateKeys(state).has(getDuplicateKey({ ...request, value }));
}

export const savedConversionsPersistence: SlicePersistence<SavedConversionsState> = {
  key: 'savedConversions',
  restoreState: (storedFields) => restoreRecordList(storedFields, isSavedConversion),
};
