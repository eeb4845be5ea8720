import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import type { EdgePadding, ViewportSize } from '@/domain/map';

import { useTabBarInset } from './useTabBarInset';

/** The height of map that stays visible above a card. A taller card scrolls. */
const MIN_VISIBLE_MAP_HEIGHT = 150;

export interface MapLayout {
  viewportSize: ViewportSize;
  padding: EdgePadding;
  cardKey: string;
  cardBottomOffset: number;
  maxCardHeight: number;
  /** False while `padding` still describes the card of a previous `cardKey`. */
  isCardMeasured: boolean;
  handleViewportLayout: (event: LayoutChangeEvent) => void;
  handleCardLayout: (event: LayoutChangeEvent) => void;
}

/** Measures what covers the map. `cardKey` identifies the content of the card. */
export function useMapLayout(cardKey: string): MapLayout {
  const windowSize = useWindowDimensions();
  const [viewportSize, setViewportSize] = useState<ViewportSize>(windowSize);
  const [measuredCard, setMeasuredCard] = useState<{ key: string; height: number } | null>(null);
  const { top } = useSafeAreaInsets();
  const cardBottomOffset = useTabBarInset() + SPACING.md;
  const bottom = cardBottomOffset + (measuredCard?.height ?? 0);

  return {
    viewportSize,
    padding: { top, right: SPACING.sm, bottom, left: SPACING.sm },
    cardKey,
    cardBottomOffset,
    maxCardHeight: viewportSize.height - top - cardBottomOffset - MIN_VISIBLE_MAP_HEIGHT,
    isCardMeasured: measuredCard?.key === cardKey,
    handleViewportLayout: ({ nativeEvent: { layout } }) => {
      // A hidden tab can be laid out with no size.
      if (layout.height > 0) setViewportSize(layout);
    },
    handleCardLayout: ({ nativeEvent: { layout } }) => {
      if (layout.height > 0) setMeasuredCard({ key: cardKey, height: layout.height });
    },
  };
}
