import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

import { useScrollProps } from '@/hooks/useScrollProps';

interface ScreenListProps<Item> extends FlashListProps<Item> {
  screenKind: 'tab' | 'stack';
  ref?: Ref<FlashListRef<Item>>;
}

// By default FlashList anchors the first visible row, so a row moved above it lands off screen.
const WITHOUT_SCROLL_ANCHORING = { disabled: true };

/**
 * A screen's main virtualized list. Omit `keyExtractor` unless rows hold state: FlashList reorders
 * keyed rows by offset only, so their order in the view tree would differ from the visible order.
 */
export function ScreenList<Item>({
  screenKind,
  ...listProps
}: ScreenListProps<Item>): ReactElement {
  const scrollProps = useScrollProps(screenKind);
  return (
    <FlashList
      {...scrollProps}
      maintainVisibleContentPosition={WITHOUT_SCROLL_ANCHORING}
      {...listProps}
    />
  );
}
