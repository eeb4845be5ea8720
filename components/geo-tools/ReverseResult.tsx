import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { calculateDistanceM, formatShortDistance, type GeoPoint } from '@/domain/geo';
import type { Place } from '@/domain/places';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useOpenPlace } from '@/hooks/useOpenPlace';

import { ShowOnMapButton } from '../coordinates/ShowOnMapButton';
import { SmallMap } from '../map/SmallMap';
import { Attribution } from '../places/Attribution';
import { PlaceRow } from '../places/PlaceRow';
import { AppText } from '../ui/AppText';
import { ListGroup } from '../ui/ListGroup';
import { SectionHeader } from '../ui/SectionHeader';

/** `place` is the address nearest to `point`. */
export function ReverseResult({ point, place }: { point: GeoPoint; place: Place }): ReactElement {
  const openPlace = useOpenPlace();
  useAnnouncement(`Nearest address: ${place.name}`);
  return (
    <>
      <SectionHeader
        title="Nearest address"
        accessory={
          <AppText variant="caption" color="textSecondary">
            {formatShortDistance(calculateDistanceM(point, place))} away
          </AppText>
        }
      />
      <ListGroup>
        <PlaceRow place={place} onOpen={openPlace} />
      </ListGroup>
      <Attribution places={[place]} />
      <View style={styles.map}>
        <SmallMap points={[place]} label={`Map of ${place.name}`} />
        <ShowOnMapButton point={place} place={place} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: { gap: SPACING.md, marginTop: SPACING.md },
});
