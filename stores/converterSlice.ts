import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  type CategoryId,
  type CategoryPair,
  type ConversionRequest,
  getDefaultPair,
  getUnit,
  isCategoryPair,
  parseQuantity,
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

function assignUnit(state: ConverterState, side: UnitSide, unitId: string): void {
  const oppositeUnitId = side === 'from' ? state.toUnitId : state.fromUnitId;
  if (unitId === oppositeUnitId) swapPair(state);
  else state[`${side}UnitId`] = unitId;
}

/** True if `text` is `previousText` with one character appended or the last one removed. */
function isKeystroke(previousText: string, text: string): boolean {
  return text.slice(0, -1) === previousText || previousText.slice(0, -1) === text;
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
      // Only a paste sets the unit, because a typed "5 m" may be the start of "5 mi".
      const quantity = isKeystroke(state.inputText, payload)
        ? null
        : parseQuantity(payload, state.categoryId);
      if (quantity) assignUnit(state, 'from', quantity.unitId);
      state.inputText = quantity?.numberText ?? payload;
    },
    setTempMode(state, { payload }: PayloadAction<TempMode>) {
      state.tempMode = payload;
    },
    setCategory(state, { payload: categoryId }: PayloadAction<CategoryId>) {
      if (categoryId === state.categoryId) return;
      replacePair(state, state.previousPairs[categoryId] ?? getDefaultPair(categoryId));
    },
    setUnit(state, { payload }: PayloadAction<{ side: UnitSide; unitId: string }>) {
      assignUnit(state, payload.side, payload.unitId);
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
