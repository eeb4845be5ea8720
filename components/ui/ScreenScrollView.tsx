import { type ReactElement, type RefObject, useRef } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { useFocusedInputScroll } from '@/hooks/useFocusedInputScroll';
import { useScrollProps } from '@/hooks/useScrollProps';

interface ScreenScrollViewProps extends Omit<ScrollViewProps, 'onLayout' | 'onScroll'> {
  screenKind: 'tab' | 'stack';
  ref?: RefObject<ScrollView | null>;
}

/** A screen's main scroll view. Its content fills the height, so an `EmptyState` is centered. */
export function ScreenScrollView({
  screenKind,
  ref,
  contentContainerStyle,
  ...scrollViewProps
}: ScreenScrollViewProps): ReactElement {
  const scrollProps = useScrollProps(screenKind);
  const defaultRef = useRef<ScrollView>(null);
  const scrollViewRef = ref ?? defaultRef;
  const focusedInputProps = useFocusedInputScroll(scrollViewRef);
  return (
    <ScrollView
      ref={scrollViewRef}
      {...focusedInputProps}
      {...scrollProps}
      {...scrollViewProps}
      contentContainerStyle={[
        scrollProps.contentContainerStyle,
        { flexGrow: 1 },
        contentContainerStyle,
      ]}
    />
  );
}
