import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { useScrollProps } from '@/hooks/useScrollProps';

interface ScreenScrollViewProps extends ScrollViewProps {
  screenKind: 'tab' | 'stack';
  ref?: Ref<ScrollView>;
}

/** A screen's main scroll view. Its content fills the height, so an `EmptyState` is centered. */
export function ScreenScrollView({
  screenKind,
  contentContainerStyle,
  ...scrollViewProps
}: ScreenScrollViewProps): ReactElement {
  const scrollProps = useScrollProps(screenKind);
  return (
    <ScrollView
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
