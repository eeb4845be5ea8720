import type { AccessibilityProps } from 'react-native';

import type { ColorScheme } from '@/constants/theme';
import type { GeoPoint } from '@/domain/geo';
import type { CameraTarget, EdgePadding, MapCamera } from '@/domain/map';

export interface PositionOverlay {
  point: GeoPoint;
  /** Radius of the accuracy circle; null draws no circle. */
  accuracyM: number | null;
  markerColor: string;
  circleFillColor: string;
}

export interface PinOverlay {
  points: readonly GeoPoint[];
  /** `dot` is the compact marker for sets of many points. */
  shape: 'pin' | 'dot';
  color: string;
}

/** A canvas fills its parent view. */
export interface MapCanvasProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  accessibilityLabel: string;
  colorScheme: ColorScheme;
  /** Read once, on mount. */
  initialCamera: MapCamera;
  /** The camera animates once for each new object, including one that is present on mount. */
  cameraTarget: CameraTarget | null;
  /** Areas covered by other views. The camera center and the provider's logo stay clear of them. */
  padding: EdgePadding;
  position: PositionOverlay | null;
  pins: PinOverlay;
  /** False disables all gestures, for a small map inside a scroll view. */
  isInteractive: boolean;
  /** False moves the camera to each target without animation, for Reduce Motion. */
  shouldAnimate: boolean;
  /** The user dragged the map. A gesture that only zooms does not count. */
  onUserPan?: () => void;
  /** The camera came to rest, after a gesture or an animation. */
  onCameraChange?: (camera: MapCamera) => void;
  onLongPress?: (point: GeoPoint) => void;
}
