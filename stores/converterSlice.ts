import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  type CategoryId,
  type CategoryPair,
  type ConversionRequest,
  getDefaultPair,
  getUnit,
  isCategoryPair,
  type TempMode,
} from '@/domain/units';

import type { SlicePersistence } from './persistence/persistSlice';

export type UnitSide = 'from' | 'to';

interface ConverterState extends CategoryPair {
  inputText: string;
  tempMode: TempMode;
  /** The pair that each category had when the user left it. */
  previousPairs: Partial<Record<CategoryId, CategoryPair>>;
}

function copyPair({ categoryId, fromUnitId, toUnitId }: CategoryPair): CategoryPair {
  return { categoryId, fromUnitId, toUnitId };
}

function replacePair(state: ConverterState, pair: CategoryPair): void {
  state.previousPairs[state.categoryId] = copyPair(state);
  Object.assign(state, copyPair(pair));
}

function swapPair(state: ConverterState): void {
  [state.fromUnitId, state.toUnitId] = [state.toUnitId, state.fromUnitId];
}

const initialState: ConverterState = {
  ...getDefaultPair('volume'),
  inputText: '',
  tempMode: 'reading',
  previousPairs: {},
};

export const converterSlice = createSlice({
  name: 'converter',
  initialState,
  reducers: {
    setInputText(state, { payload }: PayloadAction<string>) {
      state.inputText = payload;
    },
    setTempMode(state, { payload }: PayloadAction<TempMode>) {
      state.tempMode = payload;
    },
    setCategory(state, { payload: categoryId }: PayloadAction<CategoryId>) {
      if (categoryId === state.categoryId) return;
      replacePair(state, state.previousPairs[categoryId] ?? getDefaultPair(categoryId));
    },
    setUnit(state, { payload }: PayloadAction<{ side: UnitSide; unitId: string }>) {
      const oppositeUnitId = payload.side === 'from' ? state.toUnitId : state.fromUnitId;
      if (payload.unitId === oppositeUnitId) swapPair(state);
      else state[`${payload.side}UnitId`] = payload.unitId;
    },
    swapUnits: swapPair,
    loadConversion(state, { payload }: PayloadAction<ConversionRequest>) {
      replacePair(state, { ...payload, categoryId: getUnit(payload.fromUnitId).categoryId });
      state.inputText = payload.inputText;
      state.tempMode = payload.tempMode ?? state.tempMode;
    },
  },
});

export const { setInputText, setTempMode, setCategory, setUnit, swapUnits, loadConversion } =
  converterSlice.actions;

export const converterPersistence: SlicePersistence<ConverterState> = {
  key: 'lastState',
  transientFields: ['previousPairs'],
  restoreState: ({ inputText, tempMode, ...pair }) => ({
    ...copyPair(isCategoryPair(pair) ? pair : initialState),
    inputText: typeof inputText === 'string' ? inputText : '',
    tempMode: tempMode === 'difference' ? 'difference' : 'reading',
  }),
};
