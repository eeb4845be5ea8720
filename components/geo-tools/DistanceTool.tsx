import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/stores/hooks';
import { selectPoint, swapToolPoints } from '@/stores/pointsSlice';

import { DistanceResult } from './DistanceResult';
import { PointCard } from './PointCard';
import { EmptyState } from '../ui/EmptyState';
import { SectionHeader } from '../ui/SectionHeader';
import { SwapButton } from '../ui/SwapButton';

export function DistanceTool(): ReactElement {
  const dispatch = useAppDispatch();
  const startPoint = useAppSelector((state) => selectPoint(state, 'A'));
  const endPoint = useAppSelector((state) => selectPoint(state, 'B'));
  const missingPointId = startPoint ? 'B' : 'A';
  return (
    <>
      <PointCard pointId="A" />
      <View style={styles.swap}>
        <SwapButton label="Swap A and B" onSwap={() => dispatch(swapToolPoints())} />
      </View>
      <PointCard pointId="B" />
      {startPoint && endPoint ? (
        <>
          <SectionHeader title="Distance & Bearing" />
          <DistanceResult startPoint={startPoint} endPoint={endPoint} />
        </>
      ) : (
        <EmptyState
          icon="analytics-outline"
          title={startPoint || endPoint ? `Now set point ${missingPointId}` : 'Set two points'}
          message="Type or paste coordinates, use your location, or drop a pin on the Map tab."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The button overlaps the padding of both cards.
  swap: { zIndex: 1, alignSelf: 'center', marginVertical: -14 },
});
