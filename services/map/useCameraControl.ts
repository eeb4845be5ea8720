import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { Details, Region, default as MapView } from 'react-native-maps';

import type { ColorScheme } from '@/constants/theme';
import type { CameraTarget, MapCamera } from '@/domain/map';

import { convertToLatLng, hasRegionPanned } from './coordinates';
import type { MapCanvasProps } from './mapCanvas';

/**
 * Android runs view commands before the prop updates of the same frame, and a `mapPadding` update
 * cancels a camera animation. The delay moves the command to a later frame.
 */
const CAMERA_COMMAND_DELAY_MS = 50;

/** The state of one native map view. Each color scheme change creates a new view. */
export interface NativeViewState {
  colorScheme: ColorScheme;
  initialCamera: MapCamera;
  /** The number of `onMapReady` events; Android repeats it whenever the view is reattached. */
  readyCount: number;
}

interface CameraRequest extends CameraTarget {
  isInitial: boolean;
}

interface Gesture {
  startRegion: Region;
  hasPanned: boolean;
}

interface CameraControl {
  handleMoveStart: (region: Region, details: Details) => void;
  handleMove: (region: Region) => void;
  handleMoveEnd: (region: Region) => void;
}

/** Moves the native camera to each `cameraTarget` once the map is ready, and reports drags. */
export function useCameraControl(
  mapRef: RefObject<MapView | null>,
  { initialCamera, readyCount }: NativeViewState,
  { cameraTarget, padding, shouldAnimate, onUserPan }: MapCanvasProps,
): CameraControl {
  // Kept until the next gesture, so that a later command completes an interrupted animation.
  const requestRef = useRef<CameraRequest | null>(null);
  const gestureRef = useRef<Gesture | null>(null);

  function applyRequest(): void {
    if (!requestRef.current) return;
    const { center, zoom, isInitial } = requestRef.current;
    // A target that only follows the position waits for the gesture to end.
    if (gestureRef.current && zoom === undefined) return;

    const camera = { center: convertToLatLng(center), zoom };
    if (shouldAnimate && !isInitial) mapRef.current?.animateCamera(camera);
    else mapRef.current?.setCamera(camera);
  }

  // A native view is created without padding, so its initial camera must be centered again.
  useEffect(() => {
    gestureRef.current = null;
    requestRef.current ??= { ...initialCamera, isInitial: true };
  }, [initialCamera]);

  useEffect(() => {
    if (!cameraTarget) return;
    const zoom = cameraTarget.zoom ?? requestRef.current?.zoom;
    requestRef.current = { center: cameraTarget.center, zoom, isInitial: false };
  }, [cameraTarget]);

  const handleDelayElapsed = useEffectEvent(applyRequest);
  useEffect(() => {
    if (readyCount === 0) return;
    const timeoutId = setTimeout(() => handleDelayElapsed(), CAMERA_COMMAND_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [readyCount, cameraTarget, padding.top, padding.right, padding.bottom, padding.left]);

  function handleMoveStart(region: Region, { isGesture }: Details): void {
    if (!isGesture) {
      gestureRef.current = null;
      return;
    }
    gestureRef.current = { startRegion: region, hasPanned: false };
    requestRef.current = null;
  }

  function handleMove(region: Region): void {
    const gesture = gestureRef.current;
    if (!gesture || gesture.hasPanned || !hasRegionPanned(gesture.startRegion, region)) return;
    gesture.hasPanned = true;
    requestRef.current = null;
    onUserPan?.();
  }

  function handleMoveEnd(region: Region): void {
    if (!gestureRef.current) return;
    handleMove(region);
    gestureRef.current = null;
    applyRequest();
  }

  return { handleMoveStart, handleMove, handleMoveEnd };
}
