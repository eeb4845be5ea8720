import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { activatePoint, selectActivePointId } from '@/stores/geoToolsSlice';
import { useAppDispatch, useAppSelector } from '@/stores/hooks';
import { selectHasInput, TOOL_POINT_IDS } from '@/stores/pointsSlice';

import { PointCard } from './PointCard';
import { Chip } from '../ui/Chip';

/** The input of a tool that takes one point. Once B is in use, it offers the choice of A or B. */
export function ActivePointCard(): ReactElement {
  const dispatch = useAppDispatch();
  const activePointId = useAppSelector(selectActivePointId);
  const hasPointB = useAppSelector((state) => selectHasInput(state, ['B']));
  return (
    <View style={styles.container}>
      {(hasPointB || activePointId === 'B') && (
        <View role="radiogroup" aria-label="Point to use" style={styles.chips}>
          {TOOL_POINT_IDS.map((pointId) => (
            <Chip
              key={pointId}
              label={`Use point ${pointId}`}
              isSelected={pointId === activePointId}
              onPress={() => dispatch(activatePoint(pointId))}
            />
          ))}
        </View>
      )}
      <PointCard key={activePointId} pointId={activePointId} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
