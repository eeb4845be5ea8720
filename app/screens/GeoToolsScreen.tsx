import { type ReactElement, useRef } from 'react';
import { type ScrollView, StyleSheet } from 'react-native';

import { ClearPointsButton } from '@/components/coordinates/ClearPointsButton';
import { GEO_TOOLS } from '@/components/geo-tools/geoTools';
import { KeyboardCollapsible } from '@/components/layout/KeyboardCollapsible';
import { ScreenContainer } from '@/components/layout/ScreenContainer';
import { StackHeader } from '@/components/layout/StackHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { useReducedMotion } from '@/context/ReducedMotionContext';
import { GEO_TOOL_IDS, selectToolId, setToolId } from '@/stores/geoToolsSlice';
import { useAppDispatch, useAppSelector } from '@/stores/hooks';
import { TOOL_POINT_IDS } from '@/stores/pointsSlice';

const TOOL_OPTIONS = GEO_TOOL_IDS.map((value) => ({ value, label: GEO_TOOLS[value].label }));
/** The height of the header, the tool segments and one point card, at the default font scale. */
const HEADER_AND_CARD_HEIGHT = 260;

export function GeoToolsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const toolId = useAppSelector(selectToolId);
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const { Content } = GEO_TOOLS[toolId];

  function scrollToOffset(offset: number): void {
    scrollViewRef.current?.scrollTo({ y: offset, animated: !isMotionReduced });
  }

  return (
    <ScreenContainer>
      <KeyboardCollapsible requiredHeight={HEADER_AND_CARD_HEIGHT}>
        <StackHeader
          title="Geo Tools"
          trailing={<ClearPointsButton pointIds={TOOL_POINT_IDS} variant="surface" />}
        />
        <SegmentedControl
          label="Tool"
          options={TOOL_OPTIONS}
          value={toolId}
          onChange={(nextToolId) => dispatch(setToolId(nextToolId))}
          style={styles.tools}
        />
      </KeyboardCollapsible>
      <ScreenScrollView key={toolId} ref={scrollViewRef} screenKind="stack">
        <Content scrollToOffset={scrollToOffset} />
      </ScreenScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  tools: { marginHorizontal: SCREEN_GUTTER, marginBottom: SPACING.md },
});
