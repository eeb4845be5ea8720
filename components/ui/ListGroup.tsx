import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { GroupedCell } from './GroupedCell';

/** A rounded list of a few rows. A long list renders `GroupedCell` inside `ScreenList` instead. */
export function ListGroup({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, rowIndex) => (
        <GroupedCell rowIndex={rowIndex} rowCount={rows.length}>
          {row}
        </GroupedCell>
      ))}
    </View>
  );
}
