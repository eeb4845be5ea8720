import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CoordinateFormatList } from '@/components/coordinates/CoordinateFormatList';
import { CoordinatesCard } from '@/components/coordinates/CoordinatesCard';
import { ShowOnMapButton } from '@/components/coordinates/ShowOnMapButton';
import { GeoToolTiles } from '@/components/geo-tools/GeoToolTiles';
import { ScreenContainer } from '@/components/layout/ScreenContainer';
import { TabHeader } from '@/components/layout/TabHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SPACING } from '@/constants/theme';
import { useAppSelector } from '@/stores/hooks';
import { selectPoint, selectPointEntry } from '@/stores/pointsSlice';

export function CoordinatesScreen(): ReactElement {
  const point = useAppSelector((state) => selectPoint(state, 'coordinates'));
  const origin = useAppSelector((state) => selectPointEntry(state, 'coordinates').origin);
  return (
    <ScreenContainer>
      <TabHeader title="Coordinates" />
      <ScreenScrollView screenKind="tab">
        <View style={styles.converter}>
          <CoordinatesCard />
          <CoordinateFormatList point={point} />
          <ShowOnMapButton point={point} />
        </View>
        <GeoToolTiles point={point} origin={origin} />
      </ScreenScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  converter: { gap: SPACING.md },
});
