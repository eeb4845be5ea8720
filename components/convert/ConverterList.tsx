import { useFocusEffect } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';

import type { Unit } from '@/domain/units';
import { selectCategory, selectHasResult, selectRelatedUnits } from '@/stores/converterSelectors';
import { selectFavoriteUnitIds } from '@/stores/favoriteUnitsSlice';
import { useAppSelector } from '@/stores/hooks';

import { CategoryOptions } from './CategoryOptions';
import { ConverterCard } from './ConverterCard';
import { RelatedUnitRow } from './RelatedUnitRow';
import { RelatedValuesProvider } from './RelatedValue';
import { AppText } from '../ui/AppText';
import { GroupedCell } from '../ui/GroupedCell';
import { ScreenList } from '../ui/ScreenList';
import { SectionHeader } from '../ui/SectionHeader';

const COPY_HINT = (
  <AppText variant="caption" color="textSecondary">
    Tap to copy
  </AppText>
);

/** The converter card, followed by its value in every unit of the category. */
export function ConverterList(): ReactElement {
  const category = useAppSelector(selectCategory);
  const units = useAppSelector(selectRelatedUnits);
  const favoriteUnitIds = useAppSelector(selectFavoriteUnitIds);
  const hasResult = useAppSelector(selectHasResult);
  const listRef = useRef<FlashListRef<Unit>>(null);

  const scrollToTop = useCallback(() => listRef.current?.scrollToTop({ animated: false }), []);
  useEffect(scrollToTop, [scrollToTop, category]);
  // A conversion opened from Saved must not be above the scroll position.
  useFocusEffect(scrollToTop);

  return (
    <RelatedValuesProvider>
      <ScreenList
        ref={listRef}
        screenKind="tab"
        data={units}
        ListHeaderComponent={
          <>
            <CategoryOptions />
            <ConverterCard onInputFocus={scrollToTop} />
            <SectionHeader title="Related units" accessory={hasResult && COPY_HINT} />
          </>
        }
        renderItem={({ item, index }) => (
          <GroupedCell rowIndex={index} rowCount={units.length}>
            <RelatedUnitRow
              unit={item}
              isFavorite={favoriteUnitIds.has(item.id)}
              hasResult={hasResult}
            />
          </GroupedCell>
        )}
      />
    </RelatedValuesProvider>
  );
}
