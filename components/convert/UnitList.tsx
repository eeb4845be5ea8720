import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';

import type { Category, Unit } from '@/domain/units';
import { selectFavoriteUnitIds } from '@/stores/favoriteUnitsSlice';
import { useAppSelector } from '@/stores/hooks';

import { UnitRow } from './UnitRow';
import { GroupedCell, type GroupPosition } from '../ui/GroupedCell';
import { ScreenList } from '../ui/ScreenList';
import { SectionHeader } from '../ui/SectionHeader';

interface UnitListProps {
  category: Category;
  query: string;
  units: readonly Unit[];
  selectedUnitId: string;
  onChoose: (unit: Unit) => void;
}

type UnitListItem =
  { type: 'header'; title: string } | { type: 'unit'; unit: Unit; position: GroupPosition };

function createSection(title: string, units: readonly Unit[]): UnitListItem[] {
  if (units.length === 0) return [];
  const unitItems = units.map((unit, rowIndex): UnitListItem => ({
    type: 'unit',
    unit,
    position: { rowIndex, rowCount: units.length },
  }));
  return [{ type: 'header', title }, ...unitItems];
}

export function UnitList({
  category,
  query,
  units,
  selectedUnitId,
  onChoose,
}: UnitListProps): ReactElement {
  const favoriteUnitIds = useAppSelector(selectFavoriteUnitIds);
  const listRef = useRef<FlashListRef<UnitListItem>>(null);
  // A Favorites section that changed with each star would move every row under the finger.
  const [initialFavoriteUnitIds] = useState(favoriteUnitIds);
  const favoriteUnits = units.filter((unit) => initialFavoriteUnitIds.has(unit.id));

  // The best match is the first row.
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [query]);

  return (
    <ScreenList
      ref={listRef}
      screenKind="stack"
      data={[
        ...createSection('Favorites', favoriteUnits),
        ...createSection(`All ${category.name.toLowerCase()} units`, units),
      ]}
      getItemType={(item) => item.type}
      renderItem={({ item }) =>
        item.type === 'header' ? (
          <SectionHeader title={item.title} />
        ) : (
          <GroupedCell {...item.position}>
            <UnitRow
              unit={item.unit}
              isFavorite={favoriteUnitIds.has(item.unit.id)}
              isSelected={item.unit.id === selectedUnitId}
              onChoose={onChoose}
            />
          </GroupedCell>
        )
      }
    />
  );
}
