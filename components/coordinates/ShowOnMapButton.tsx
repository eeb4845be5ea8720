import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { GeoPoint } from '@/domain/geo';
import type { Place } from '@/domain/places';
import { useShowOnMap } from '@/hooks/useShowOnMap';

import { Button } from '../ui/Button';

interface ShowOnMapButtonProps {
  /** Null disables the button. */
  point: GeoPoint | null;
  /** The provider's record of `point`. The pin sheet shows its name and address. */
  place?: Place;
  /** Has a default, because Map treats a pin without a label as dropped and looks up its address. */
  pinLabel?: string;
}

export function ShowOnMapButton({
  point,
  place,
  pinLabel = place?.name ?? 'Selected point',
}: ShowOnMapButtonProps): ReactElement {
  const showOnMap = useShowOnMap();

  function handlePress(): void {
    Keyboard.dismiss();
    if (point) showOnMap({ point: { lat: point.lat, lon: point.lon }, label: pinLabel, place });
  }

  return (
    <Button
      label="Show on map"
      icon="map-outline"
      disabled={point === null}
      onPress={handlePress}
    />
  );
}
