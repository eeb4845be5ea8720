import { findUnit, getCategory } from './catalog';
import type { CategoryId } from './types';
import { hasStringFields } from '../validation';

/** A category and two of its units. */
export interface CategoryPair {
  categoryId: CategoryId;
  fromUnitId: string;
  toUnitId: string;
}

export function getDefaultPair(categoryId: CategoryId): CategoryPair {
  const { defaultFromUnitId, defaultToUnitId } = getCategory(categoryId);
  return { categoryId, fromUnitId: defaultFromUnitId, toUnitId: defaultToUnitId };
}

export function isCategoryPair(value: unknown): value is CategoryPair {
  return (
    hasStringFields(value, ['categoryId', 'fromUnitId', 'toUnitId']) &&
    findUnit(value.fromUnitId)?.categoryId === value.categoryId &&
    findUnit(value.toUnitId)?.categoryId === value.categoryId
  );
}
