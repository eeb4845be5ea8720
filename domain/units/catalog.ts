import { UNIT_TABLES } from './tables';
import type { UnitTable } from './tables/defineTable';
import type { Category, Unit } from './types';

export const CATEGORIES: readonly Category[] = UNIT_TABLES.map((table) => table.category);
export const UNITS: readonly Unit[] = UNIT_TABLES.flatMap((table) => table.units);

const UNITS_BY_ID = new Map(UNITS.map((unit) => [unit.id, unit]));
const TABLES_BY_CATEGORY_ID = new Map<string, UnitTable>(
  UNIT_TABLES.map((table) => [table.category.id, table]),
);

export function findUnit(unitId: string): Unit | undefined {
  return UNITS_BY_ID.get(unitId);
}

export function getUnit(unitId: string): Unit {
  const unit = findUnit(unitId);
  if (!unit) {
    throw new RangeError(`Unknown unitId "${unitId}"`);
  }
  return unit;
}

function getTable(categoryId: string): UnitTable {
  const table = TABLES_BY_CATEGORY_ID.get(categoryId);
  if (!table) {
    throw new RangeError(`Unknown categoryId "${categoryId}"`);
  }
  return table;
}

export function getCategory(categoryId: string): Category {
  return getTable(categoryId).category;
}

export function getCategoryUnits(categoryId: string): readonly Unit[] {
  return getTable(categoryId).units;
}
