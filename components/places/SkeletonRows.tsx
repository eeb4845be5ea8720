import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { ListGroup } from '../ui/ListGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { Skeleton } from '../ui/Skeleton';

/** Reserves the space of a `PlaceList` that is loading. */
export function SkeletonRows({
  title,
  rowCount,
}: {
  title: string;
  rowCount: number;
}): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={title}>
      <SectionHeader title={title} />
      <ListGroup>
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            <Skeleton width={36} height={36} />
            <View style={styles.texts}>
              <Skeleton width="45%" height={13} />
              <Skeleton width="75%" height={11} />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md, paddingLeft: SPACING.lg },
  texts: { flex: 1, justifyContent: 'space-around' },
});
