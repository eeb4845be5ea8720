import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';

import { CategoryChips } from '@/components/convert/CategoryChips';
import { CategoryOptions } from '@/components/convert/CategoryOptions';
import { ConverterCard } from '@/components/convert/ConverterCard';
import { RelatedUnitRow, RelatedUnitsHeader } from '@/components/convert/RelatedUnits';
import { KeyboardCollapsible } from '@/components/layout/KeyboardCollapsible';
import { ScreenContainer } from '@/components/layout/ScreenContainer';
import { TabHeader } from '@/components/layout/TabHeader';
import { BrandMark } from '@/components/ui/BrandMark';
import { GroupedCell } from '@/components/ui/GroupedCell';
import { ScreenList } from '@/components/ui/ScreenList';
import type { Unit } from '@/domain/units';
import { selectCategory, selectRelatedUnits } from '@/stores/converterSelectors';
import { useAppSelector } from '@/stores/hooks';

/** The height from the top of the header to the bottom of the result, at the default font scale. */
const HEADER_TO_RESULT_HEIGHT = 440;

export function ConvertScreen(): ReactElement {
  const category = useAppSelector(selectCategory);
  const units = useAppSelector(selectRelatedUnits);
  const listRef = useRef<FlashListRef<Unit>>(null);

  const scrollToTop = useCallback(() => listRef.current?.scrollToTop(), []);
  useEffect(scrollToTop, [scrollToTop, category]);

  return (
    <ScreenContainer>
      <KeyboardCollapsible requiredHeight={HEADER_TO_RESULT_HEIGHT}>
        <TabHeader title="Arcmile" leading={<BrandMark size={32} />} />
        <CategoryChips />
      </KeyboardCollapsible>
      <ScreenList
        ref={listRef}
        screenKind="tab"
        data={units}
        ListHeaderComponent={
          <>
            <CategoryOptions />
            <ConverterCard onInputFocus={scrollToTop} />
            <RelatedUnitsHeader />
          </>
        }
        renderItem={({ item, index }) => (
          <GroupedCell rowIndex={index} rowCount={units.length}>
            <RelatedUnitRow unit={item} />
          </GroupedCell>
        )}
      />
    </ScreenContainer>
  );
}
