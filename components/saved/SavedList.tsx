import { type ReactElement, useState } from 'react';

import type { SavedConversion } from '@/domain/saved/savedConversion';

import { SavedRow } from './SavedRow';
import { Footnote } from '../ui/Footnote';
import { GroupedCell } from '../ui/GroupedCell';
import { ScreenList } from '../ui/ScreenList';

export function SavedList({ conversions }: { conversions: SavedConversion[] }): ReactElement {
  // On iOS a scroll view cancels a row's swipe as soon as the finger drifts vertically.
  const [isSwipeActive, setIsSwipeActive] = useState(false);
  return (
    <ScreenList
      screenKind="tab"
      data={conversions}
      scrollEnabled={!isSwipeActive}
      ListFooterComponent={<Footnote>Swipe to delete · Press and hold to rename</Footnote>}
      renderItem={({ item, index }) => (
        <GroupedCell rowIndex={index} rowCount={conversions.length}>
          {/* The key stops a recycled cell from inheriting a deleted row's swipe offset. */}
          <SavedRow key={item.id} conversion={item} onSwipeActiveChange={setIsSwipeActive} />
        </GroupedCell>
      )}
    />
  );
}
