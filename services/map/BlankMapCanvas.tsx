import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { PALETTES, RADII, SPACING, TEXT_VARIANTS } from '@/constants/theme';

import type { MapCanvasProps } from './mapCanvas';

const ICON_SIZE = 24;

/** Replaces the map in a build without a Google Maps API key. */
export function BlankMapCanvas({ colorScheme, padding }: MapCanvasProps): ReactElement {
  const colors = PALETTES[colorScheme];
  return (
    <View style={[styles.surface, { backgroundColor: colors.surfaceMuted }]}>
      <View style={[styles.unpaddedArea, padding]}>
        <View aria-hidden style={[styles.iconBadge, { backgroundColor: colors.surface }]}>
          <Ionicons name="map-outline" size={ICON_SIZE} color={colors.textSecondary} />
        </View>
        <Text style={[styles.label, { color: colors.textSecondary }]}>Map unavailable</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
  unpaddedArea: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    overflow: 'hidden',
  },
  iconBadge: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  label: { ...TEXT_VARIANTS.caption, textAlign: 'center' },
});
