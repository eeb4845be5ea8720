import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { calculateAntipode, type GeoPoint } from '@/domain/geo';
import { useActivePoint } from '@/hooks/useActivePoint';

import { ActivePointCard } from './ActivePointCard';
import { CoordinateFormatList } from '../coordinates/CoordinateFormatList';
import { ShowOnMapButton } from '../coordinates/ShowOnMapButton';
import { SmallMap } from '../map/SmallMap';
import { EmptyState } from '../ui/EmptyState';
import { SectionHeader } from '../ui/SectionHeader';

/** Most antipodes are in an ocean, where a closer view shows no coast. */
const MAP_ZOOM = 2;

export function AntipodeTool(): ReactElement {
  const point = useActivePoint();
  return (
    <>
      <ActivePointCard />
      {point ? (
        <AntipodeResult antipode={calculateAntipode(point)} />
      ) : (
        <EmptyState
          icon="globe-outline"
          title="The other side of the Earth"
          message="Type or paste a point, or use your location, to see what lies opposite."
        />
      )}
    </>
  );
}

function AntipodeResult({ antipode }: { antipode: GeoPoint }): ReactElement {
  return (
    <>
      <SectionHeader title="Antipode" />
      <View style={styles.result}>
        <CoordinateFormatList point={antipode} />
        <SmallMap points={[antipode]} label="Map of the antipode" maxZoom={MAP_ZOOM} />
        <ShowOnMapButton point={antipode} pinLabel="Antipode" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  result: { gap: SPACING.md },
});
