import type { ReactElement } from 'react';
import { Animated, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAnimatedTarget } from '@/hooks/useAnimation';

/** Fades its content in from below on mount. */
export function SlideIn({ style, ...viewProps }: ViewProps): ReactElement {
  const progress = useAnimatedTarget(1, 0);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [SPACING.lg, 0] });
  return (
    <Animated.View
      {...viewProps}
      style={[style, { opacity: progress, transform: [{ translateY }] }]}
    />
  );
}
