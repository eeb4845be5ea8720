import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { GeoPoint } from '@/domain/geo';
import { useShowOnMap } from '@/hooks/useShowOnMap';

import { Button } from '../ui/Button';

interface ShowOnMapButtonProps {
  /** Null disables the button. */
  point: GeoPoint | null;
  pinLabel?: string;
}

export function ShowOnMapButton({ point, pinLabel }: ShowOnMapButtonProps): ReactElement {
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
