import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { GeoPoint } from '@/domain/geo';
import { useShowOnMap } from '@/hooks/useShowOnMap';

import { Button } from '../ui/Button';

interface ShowOnMapButtonProps {
  /** Null disables the button. */
  point: GeoPoint | null;
  /** Has a default, because Map treats a pin without a label as dropped and looks up its address. */
  pinLabel?: string;
}

export function ShowOnMapButton({
  point,
  pinLabel = 'Selected point',
}: ShowOnMapButtonProps): ReactElement {
  const showOnMap = useShowOnMap();

  function handlePress(): void {
    Keyboard.dismiss();
    if (point) showOnMap(point, pinLabel);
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
