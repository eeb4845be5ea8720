import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';

export interface GroupPosition {
  rowIndex: number;
  rowCount: number;
}

/**
 * One row's share of a rounded list: surface, separator, and corners on the first and last row.
 * The rows draw the group themselves so that a virtualized list can render them one by one.
 */
export function GroupedCell({
  rowIndex,
  rowCount,
  children,
}: PropsWithChildren<GroupPosition>): ReactElement {
  const styles = useStyles();
  const isFirst = rowIndex === 0;
  const isLast = rowIndex === rowCount - 1;
  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      {children}
      <View style={[styles.separator, isLast && styles.lastSeparator]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { overflow: 'hidden', backgroundColor: colors.surface },
  firstCell: { borderTopLeftRadius: RADII.list, borderTopRightRadius: RADII.list },
  lastCell: { borderBottomLeftRadius: RADII.list, borderBottomRightRadius: RADII.list },
  separator: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: colors.border },
  // The last row keeps the space, because FlashList ignores a one-pixel change in a row's height.
  lastSeparator: { opacity: 0 },
}));
