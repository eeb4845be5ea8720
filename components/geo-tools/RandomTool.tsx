import { type ReactElement, useState } from 'react';
import { Keyboard, type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import {
  evaluateRandomForm,
  generateRandomPoints,
  isSameRandomRequest,
  type RandomRequest,
} from '@/domain/geo';
import { useActivePoint } from '@/hooks/useActivePoint';
import {
  selectRandomForm,
  selectRandomResult,
  setRandomResult,
  updateRandomForm,
} from '@/stores/geoToolsSlice';
import { useAppDispatch, useAppSelector } from '@/stores/hooks';

import { ActivePointCard } from './ActivePointCard';
import { RandomFormCard } from './RandomFormCard';
import { RandomResults } from './RandomResults';
import type { GeoToolProps } from './toolProps';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Footnote } from '../ui/Footnote';
import { SectionHeader } from '../ui/SectionHeader';

const MISSING_INPUT_HINTS = {
  count: 'Enter the number of points first',
  radius: 'Enter a radius of at least 1 m first',
  center: 'Set the center first',
};

export function RandomTool({ scrollToOffset }: GeoToolProps): ReactElement {
  const dispatch = useAppDispatch();
  const form = useAppSelector(selectRandomForm);
  const result = useAppSelector(selectRandomResult);
  const evaluation = evaluateRandomForm(form, useActivePoint());
  const { request, missingInput } = evaluation;
  const [isScrollPending, setIsScrollPending] = useState(false);

  function generatePoints(validRequest: RandomRequest): void {
    const points = generateRandomPoints(validRequest.count, validRequest.region, Math.random);
    dispatch(setRandomResult({ request: validRequest, points }));
    Keyboard.dismiss();
    setIsScrollPending(true);
  }

  function handleAnchorLayout(event: LayoutChangeEvent): void {
    scrollToOffset(event.nativeEvent.layout.y);
    setIsScrollPending(false);
  }

  return (
    <>
      <View style={styles.form}>
        <RandomFormCard
          form={form}
          evaluation={evaluation}
          onChange={(changes) => dispatch(updateRandomForm(changes))}
        />
        {form.regionKind === 'cap' && (
          <>
            <SectionHeader title="Center" />
            <ActivePointCard />
          </>
        )}
      </View>
      {/* Mounted with the new results, so its layout event comes once they can be scrolled to. */}
      {isScrollPending && <View onLayout={handleAnchorLayout} />}
      <Button
        label="Generate points"
        icon="dice-outline"
        disabled={request === null}
        onPress={() => request && generatePoints(request)}
      />
      {missingInput && <Footnote>{MISSING_INPUT_HINTS[missingInput]}</Footnote>}
      {result ? (
        <RandomResults
          points={result.points}
          isStale={request === null || !isSameRandomRequest(request, result.request)}
        />
      ) : (
        <EmptyState
          icon="dice-outline"
          title="No points yet"
          message="Tap Generate points. Every spot in the area is equally likely."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  form: { marginBottom: SPACING.md },
});
