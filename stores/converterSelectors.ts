import { createSelector } from '@reduxjs/toolkit';

import {
  type Category,
  type ConversionRequest,
  type ConvertedValue,
  convertInput,
  getCategory,
  getCategoryUnits,
  getUnit,
  type InvalidInputReason,
  type TempMode,
  type Unit,
} from '@/domain/units';

import type { UnitSide } from './converterSlice';
import { selectFavoriteUnitIds } from './favoriteUnitsSlice';
import type { RootState } from './rootReducer';

export function selectInputText(state: RootState): string {
  return state.converter.inputText;
}

export function selectCategory(state: RootState): Category {
  return getCategory(state.converter.categoryId);
}

export function selectFromUnit(state: RootState): Unit {
  return getUnit(state.converter.fromUnitId);
}

export function selectToUnit(state: RootState): Unit {
  return getUnit(state.converter.toUnitId);
}

export function selectUnit(state: RootState, side: UnitSide): Unit {
  return side === 'from' ? selectFromUnit(state) : selectToUnit(state);
}

/** Null in a category that has no difference mode. */
export function selectTempMode(state: RootState): TempMode | null {
  return selectCategory(state).hasDifferenceMode ? state.converter.tempMode : null;
}

export const selectConversionRequest = createSelector(
  [(state: RootState) => state.converter, selectTempMode],
  ({ inputText, fromUnitId, toUnitId }, tempMode): ConversionRequest => ({
    inputText,
    fromUnitId,
    toUnitId,
    tempMode,
  }),
);

const selectConversionResult = createSelector([selectConversionRequest], convertInput);

/** Null while the input is empty or invalid. */
export function selectTargetValue(state: RootState): ConvertedValue | null {
  const result = selectConversionResult(state);
  return result.status === 'ok' ? result.targetValue : null;
}

export function selectInvalidReason(state: RootState): InvalidInputReason | null {
  const result = selectConversionResult(state);
  return result.status === 'invalid' ? result.reason : null;
}

export function selectHasResult(state: RootState): boolean {
  return selectConversionResult(state).status === 'ok';
}

/** Null while the input is empty or invalid. */
export function selectRelatedValues(state: RootState): ConvertedValue[] | null {
  const result = selectConversionResult(state);
  return result.status === 'ok' ? result.relatedValues : null;
}

/** Every unit of the current category, favorites first. */
export const selectRelatedUnits = createSelector(
  [selectCategory, selectFavoriteUnitIds],
  (category, favoriteUnitIds): Unit[] => {
    const units = getCategoryUnits(category.id);
    return [
      ...units.filter((unit) => favoriteUnitIds.has(unit.id)),
      ...units.filter((unit) => !favoriteUnitIds.has(unit.id)),
    ];
  },
);
