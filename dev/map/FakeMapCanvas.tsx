import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MapCanvasProps } from '@/services/map/mapCanvas';

/** The map under Jest. It draws nothing; tests read its props with `getMapCanvasProps`. */
export function FakeMapCanvas(props: MapCanvasProps): ReactElement {
  return (
    <View
      testID="map-canvas"
      accessibilityLabel={props.accessibilityLabel}
      accessibilityActions={props.accessibilityActions}
      onAccessibilityAction={props.onAccessibilityAction}
    />
  );
}
