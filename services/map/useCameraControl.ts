import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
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
  handleTouchStart: () => void;
  handleTouchEnd: () => void;
  handleMoveStart: (region: Region, details: Details) => void;
  handleMove: (region: Region) => void;
  handleMoveEnd: (region: Region) => void;
}

/** Moves the camera to each `cameraTarget` once the map is ready and untouched; reports drags. */
export function useCameraControl(
  mapRef: RefObject<MapView | null>,
  { initialCamera, readyCount }: NativeViewState,
  { cameraTarget, padding, shouldAnimate, onUserPan }: MapCanvasProps,
): CameraControl {
  // Kept until the next touch, so that a later command completes an interrupted animation.
  const requestRef = useRef<CameraRequest | null>(null);
  const gestureRef = useRef<Gesture | null>(null);
  const [isTouched, setIsTouched] = useState(false);
  // A native view that is replaced during a touch never reports the end of that touch.
  if (isTouched && readyCount === 0) setIsTouched(false);

  function applyRequest(): void {
    if (!requestRef.current || isTouched) return;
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

  const queueRequest = useEffectEvent(({ center, zoom }: CameraTarget) => {
    const isZoomUserControlled = isTouched && gestureRef.current !== null;
    const requestZoom = isZoomUserControlled ? undefined : (zoom ?? requestRef.current?.zoom);
    requestRef.current = { center, zoom: requestZoom, isInitial: false };
  });
  useEffect(() => {
    if (cameraTarget) queueRequest(cameraTarget);
  }, [cameraTarget]);

  const handleDelayElapsed = useEffectEvent(applyRequest);
  useEffect(() => {
    if (readyCount === 0) return;
    const timeoutId = setTimeout(() => handleDelayElapsed(), CAMERA_COMMAND_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [
    readyCount,
    isTouched,
    cameraTarget,
    padding.top,
    padding.right,
    padding.bottom,
    padding.left,
  ]);

  function handleTouchStart(): void {
    if (readyCount === 0) return;
    requestRef.current = null;
    setIsTouched(true);
  }

  function handleTouchEnd(): void {
    setIsTouched(false);
  }

  function handleMoveStart(region: Region, { isGesture }: Details): void {
    if (isGesture) {
      gestureRef.current = { startRegion: region, hasPanned: false };
      requestRef.current = null;
    } else if (!isTouched) {
      // A command interrupts a fling, but not a gesture whose touch continues.
      gestureRef.current = null;
    }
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

  return { handleTouchStart, handleTouchEnd, handleMoveStart, handleMove, handleMoveEnd };
}
