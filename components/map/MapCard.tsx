import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADII, SCREEN_GUTTER, SPACING } from '@/constants/theme';
import type { MapLayout } from '@/hooks/useMapLayout';

import { Card } from '../ui/Card';
import { SlideIn } from '../ui/SlideIn';

/** The card above the tab bar. It slides in on mount, and scrolls at its maximum height. */
export function MapCard({
  layout,
  children,
}: PropsWithChildren<{ layout: MapLayout }>): ReactElement {
  return (
    <SlideIn style={[styles.container, { bottom: layout.cardBottomOffset }]}>
      <View
        // A new key forces a layout event even if the new content has the same height.
        key={layout.cardKey}
        testID="map-card-bounds"
        style={StyleSheet.absoluteFill}
        onLayout={layout.handleCardLayout}
      />
      <Card variant="floating" style={styles.card}>
        <ScrollView
          alwaysBounceVertical={false}
          persistentScrollbar
          style={[styles.scrollView, { maxHeight: layout.maxCardHeight }]}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </Card>
    </SlideIn>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: SCREEN_GUTTER, right: SCREEN_GUTTER },
  card: { padding: 0 },
  scrollView: { borderRadius: RADII.card },
  content: { gap: SPACING.md, padding: SPACING.lg },
});
