import { type ReactElement, useEffect } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { isSamePoint } from '@/domain/geo';
import { useActivePoint } from '@/hooks/useActivePoint';
import { useAddressLookup } from '@/hooks/useAddressLookup';
import { selectLookupPoint, setLookupPoint } from '@/stores/geoToolsSlice';
import { useAppDispatch, useAppSelector } from '@/stores/hooks';

import { ActivePointCard } from './ActivePointCard';
import { ReverseResult } from './ReverseResult';
import { ShowOnMapButton } from '../coordinates/ShowOnMapButton';
import { FailureState } from '../places/FailureState';
import { ADDRESS_FAILURE_TEXTS } from '../places/failureTexts';
import { SkeletonRows } from '../places/SkeletonRows';
import { UnconfiguredState } from '../places/UnconfiguredState';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function ReverseTool(): ReactElement {
  return (
    <>
      <ActivePointCard />
      <AddressLookup />
    </>
  );
}

function AddressLookup(): ReactElement | null {
  const dispatch = useAppDispatch();
  const point = useActivePoint();
  const lookupPoint = useAppSelector(selectLookupPoint);
  const isRequested = point !== null && lookupPoint !== null && isSamePoint(point, lookupPoint);
  const state = useAddressLookup(isRequested ? lookupPoint : null);

  // Without this reset, editing the point back to `lookupPoint` would send a request.
  useEffect(() => {
    if (!isRequested) dispatch(setLookupPoint(null));
  }, [isRequested, dispatch]);

  function requestAddress(): void {
    Keyboard.dismiss();
    dispatch(setLookupPoint(point));
  }

  switch (state.status) {
    case 'unconfigured':
      return <UnconfiguredState />;
    case 'idle':
      return (
        <>
          <Button
            label="Look up address"
            icon="search"
            disabled={point === null}
            onPress={requestAddress}
            style={styles.button}
          />
          <EmptyState
            icon="home-outline"
            title="The address of any point"
            message={
              point
                ? 'This point is sent only when you look it up.'
                : 'Type or paste a point, or use your location. It is sent only when you look it up.'
            }
          />
        </>
      );
    case 'loading':
      return <SkeletonRows title="Looking up the address…" rowCount={1} />;
    case 'error':
      return (
        <FailureState failure={state} texts={ADDRESS_FAILURE_TEXTS}>
          <ShowOnMapButton point={point} />
        </FailureState>
      );
    case 'ok':
      return point && <ReverseResult point={point} place={state.places[0]} />;
  }
}

const styles = StyleSheet.create({
  button: { marginTop: SPACING.md },
});
