import type { ReactElement } from 'react';

import { CATEGORY_ICONS } from '@/constants/icons';
import { type Category, findUnitInOtherCategory, getCategory, type Unit } from '@/domain/units';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ScreenScrollView } from '../ui/ScreenScrollView';

interface NoUnitsMatchProps {
  category: Category;
  query: string;
  onChoose: (unit: Unit) => void;
  onClearQuery: () => void;
}

export function NoUnitsMatch({
  category,
  query,
  onChoose,
  onClearQuery,
}: NoUnitsMatchProps): ReactElement {
  const otherUnit = findUnitInOtherCategory(query, category.id);
  return (
    <ScreenScrollView screenKind="stack">
      <EmptyState
        icon="search-outline"
        title="No units match"
        message={`Nothing in ${category.name} has that name or symbol.`}
      >
        {otherUnit ? (
          <Button
            label={`${otherUnit.name} is in ${getCategory(otherUnit.categoryId).name}`}
            icon={CATEGORY_ICONS[otherUnit.categoryId]}
            onPress={() => onChoose(otherUnit)}
          />
        ) : (
          <Button label="Show all units" onPress={onClearQuery} />
        )}
      </EmptyState>
    </ScreenScrollView>
  );
}
