import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Camera, type Region } from 'react-native-maps';

import type { ColorScheme } from '@/constants/theme';
import type { MapCamera } from '@/domain/map';

import { convertToGeoPoint, convertToLatLng } from './coordinates';
import { GoogleMapOverlays } from './GoogleMapOverlays';
import type { MapCanvasProps } from './mapCanvas';
import { useCameraControl, type NativeViewState } from './useCameraControl';

function createViewState(colorScheme: ColorScheme, { center, zoom }: MapCamera): NativeViewState {
  return { colorScheme, initialCamera: { center, zoom }, readyCount: 0 };
}

/** Android throws if an initial camera has no `pitch` or `heading`. */
function convertToNativeCamera({ center, zoom }: MapCamera): Camera {
  return { center: convertToLatLng(center), zoom, pitch: 0, heading: 0 };
}

/** Mounting this component without a Google Maps API key crashes Android. */
export function GoogleMapCanvas(props: MapCanvasProps): ReactElement {
  const { accessibilityLabel, colorScheme, padding, position, pins, isInteractive } = props;
  const mapRef = useRef<MapView>(null);
  const [idleCamera, setIdleCamera] = useState(props.initialCamera);
  const [viewState, setViewState] = useState(() => createViewState(colorScheme, idleCamera));
  const cameraControl = useCameraControl(mapRef, viewState, props);

  if (viewState.colorScheme !== colorScheme) setViewState(createViewState(colorScheme, idleCamera));

  function handleMapReady(): void {
    setViewState((state) => ({ ...state, readyCount: state.readyCount + 1 }));
  }

  async function handleRegionChangeComplete(region: Region): Promise<void> {
    cameraControl.handleMoveEnd(region);
    const map = mapRef.current;
    const nativeCamera = await map?.getCamera().catch((error: unknown) => {
      // A rejection is expected only if the native view was unmounted during the call.
      if (mapRef.current === map) throw error;
      return undefined;
    });
    if (nativeCamera?.zoom === undefined) return;

    const camera = { center: convertToGeoPoint(nativeCamera.center), zoom: nativeCamera.zoom };
    setIdleCamera(camera);
    props.onCameraChange?.(camera);
  }

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      accessibilityActions={props.accessibilityActions}
      onAccessibilityAction={props.onAccessibilityAction}
      onTouchStart={cameraControl.handleTouchStart}
      onTouchEnd={cameraControl.handleTouchEnd}
      onTouchCancel={cameraControl.handleTouchEnd}
      style={[styles.fill, !isInteractive && styles.nonInteractive]}
    >
      <MapView
        // Android reads `userInterfaceStyle` only on creation, and only if `liteMode` is absent.
        key={colorScheme}
        ref={mapRef}
        style={styles.fill}
        provider={PROVIDER_GOOGLE}
        userInterfaceStyle={colorScheme}
        initialCamera={convertToNativeCamera(viewState.initialCamera)}
        // Android throws if the padding changes before the map is ready.
        mapPadding={viewState.readyCount > 0 ? padding : undefined}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        poiClickEnabled={false}
        showsIndoors={false}
        onMapReady={handleMapReady}
        onRegionChangeStart={cameraControl.handleMoveStart}
        onRegionChange={cameraControl.handleMove}
        onRegionChangeComplete={handleRegionChangeComplete}
        onLongPress={(event) =>
          props.onLongPress?.(convertToGeoPoint(event.nativeEvent.coordinate))
        }
      >
        <GoogleMapOverlays colorScheme={colorScheme} position={position} pins={pins} />
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The Android map consumes every touch, even with all of its gestures disabled.
  nonInteractive: { pointerEvents: 'none' },
});
