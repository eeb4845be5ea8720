import type { ReactElement } from 'react';

import { CategoryChips } from '@/components/convert/CategoryChips';
import { ConverterList } from '@/components/convert/ConverterList';
import { KeyboardCollapsible } from '@/components/layout/KeyboardCollapsible';
import { ScreenContainer } from '@/components/layout/ScreenContainer';
import { TabHeader } from '@/components/layout/TabHeader';
import { BrandMark } from '@/components/ui/BrandMark';

/** The height from the top of the header to the bottom of the result, at the default font scale. */
const HEADER_TO_RESULT_HEIGHT = 440;

export function ConvertScreen(): ReactElement {
  return (
    <ScreenContainer>
      <KeyboardCollapsible requiredHeight={HEADER_TO_RESULT_HEIGHT}>
        <TabHeader title="Arcmile" leading={<BrandMark size={32} />} />
        <CategoryChips />
      </KeyboardCollapsible>
      <ConverterList />
    </ScreenContainer>
  );
}
