import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';

import { RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

interface SkeletonProps {
  width: DimensionValue;
  height: number;
}

/** A block that reserves the space of content that is loading. */
export function Skeleton({ width, height }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{ width, height, borderRadius: RADII.tile, backgroundColor: colors.surfaceMuted }}
    />
  );
}
