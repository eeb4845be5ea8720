import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CoordinatesCard } from '@/components/coordinates/CoordinatesCard';
import { CoordinatesResult } from '@/components/coordinates/CoordinatesResult';
import { GeoToolTiles } from '@/components/geo-tools/GeoToolTiles';
import { ScreenContainer } from '@/components/layout/ScreenContainer';
import { TabHeader } from '@/components/layout/TabHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SPACING } from '@/constants/theme';

export function CoordinatesScreen(): ReactElement {
  return (
    <ScreenContainer>
      <TabHeader title="Coordinates" />
      <ScreenScrollView screenKind="tab">
        <View style={styles.converter}>
          <CoordinatesCard />
          <CoordinatesResult />
        </View>
        <GeoToolTiles />
      </ScreenScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  converter: { gap: SPACING.md },
});
