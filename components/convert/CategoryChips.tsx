import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type LayoutRectangle, ScrollView, StyleSheet } from 'react-native';

import { CATEGORY_ICONS } from '@/constants/icons';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { useReducedMotion } from '@/context/ReducedMotionContext';
import { CATEGORIES, type CategoryId } from '@/domain/units';
import { selectCategory } from '@/stores/converterSelectors';
import { setCategory } from '@/stores/converterSlice';
import { useAppDispatch, useAppSelector } from '@/stores/hooks';

import { Chip } from '../ui/Chip';

export function CategoryChips(): ReactElement {
  const dispatch = useAppDispatch();
  const selectedCategory = useAppSelector(selectCategory);
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const hasInitialOffset = useRef(false);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [chipCenters, setChipCenters] = useState<Partial<Record<CategoryId, number>>>({});
  const selectedChipCenter = chipCenters[selectedCategory.id];

  useEffect(() => {
    if (selectedChipCenter === undefined || viewportWidth === 0) return;
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedChipCenter - viewportWidth / 2),
      animated: hasInitialOffset.current && !isMotionReduced,
    });
    hasInitialOffset.current = true;
  }, [selectedChipCenter, viewportWidth, isMotionReduced]);

  function recordChipCenter(categoryId: CategoryId, layout: LayoutRectangle): void {
    setChipCenters((centers) => ({ ...centers, [categoryId]: layout.x + layout.width / 2 }));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label="Category"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {CATEGORIES.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          icon={CATEGORY_ICONS[id]}
          isSelected={id === selectedCategory.id}
          onLayout={(event) => recordChipCenter(id, event.nativeEvent.layout)}
          onPress={() => dispatch(setCategory(id))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginBottom: SPACING.md },
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER },
});
