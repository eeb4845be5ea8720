import { reduceRational, ZERO } from '../rational';
import type { Category, Unit } from '../types';
import { type Factor, resolveFactor } from './factor';

/** `aliases` needs no US spellings or plurals: `defineTable` and the search derive them. */
type UnitRow = readonly [
  slug: string,
  name: string,
  symbol: string,
  toBaseFactor: Factor,
  aliases?: readonly string[],
  options?: { offset?: Factor; inverse?: boolean },
];

interface UnitGroup extends Pick<Unit, 'system' | 'sourceId'> {
  rows: readonly UnitRow[];
}

export interface UnitTable {
  category: Category;
  units: readonly Unit[];
}

function listUsSpellings(terms: readonly string[]): string[] {
  return terms
    .map((term) => term.replace(/(met|lit)re/gi, '$1er'))
    .filter((spelling) => !terms.includes(spelling));
}

export function defineTable(category: Category, groups: readonly UnitGroup[]): UnitTable {
  const units = groups.flatMap(({ system, sourceId, rows }) =>
    rows.map(([slug, name, symbol, toBaseFactor, aliases = [], options = {}]) => ({
      id: `${category.id}.${slug}`,
      categoryId: category.id,
      name,
      symbol,
      aliases: [...aliases, ...listUsSpellings([name, ...aliases])],
      system,
      sourceId,
      toBaseFactor: reduceRational(resolveFactor(toBaseFactor)),
      offset: resolveFactor(options.offset ?? ZERO),
      inverse: options.inverse ?? false,
    })),
  );
  return { category, units };
}
