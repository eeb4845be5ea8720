import { type RefObject, useEffect, useRef, useState } from 'react';
import { type ScrollView, type ScrollViewProps, TextInput } from 'react-native';

import { useKeyboardHeight } from './useKeyboardHeight';

/** In points; keeps the field's border and a line of error text above the keyboard. */
const INPUT_BOTTOM_MARGIN = 48;

/**
 * Returns the props with which a scroll view reveals its focused input once the keyboard has made
 * it shorter. On iOS a scroll view keeps its offset when it is resized.
 */
export function useFocusedInputScroll(
  scrollViewRef: RefObject<ScrollView | null>,
): Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'scrollEventThrottle'> {
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const [viewportHeight, setViewportHeight] = useState(0);
  const scrollOffsetRef = useRef(0);

  useEffect(() => {
    const scrollView = scrollViewRef.current;
    const hostView = scrollView?.getNativeScrollRef();
    if (!isKeyboardOpen || !scrollView || !hostView || viewportHeight === 0) return;
    // `top` excludes the scroll offset. The callback does not run for an input outside `hostView`.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      hostView,
      (_left, top, _width, height) => {
        const minOffset = top + height + INPUT_BOTTOM_MARGIN - viewportHeight;
        if (minOffset > scrollOffsetRef.current) scrollView.scrollTo({ y: minOffset });
      },
    );
  }, [isKeyboardOpen, scrollViewRef, viewportHeight]);

  return {
    onLayout: (event) => setViewportHeight(event.nativeEvent.layout.height),
    onScroll: (event) => {
      scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
    },
    scrollEventThrottle: 16,
  };
}
