import { useEffect, useRef } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';

import type { ScreenPoint } from './screenProjection';

const LONG_PRESS_DELAY_MS = 500;
/** In points. */
const DRAG_THRESHOLD = 6;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 200;

interface GestureCallbacks {
  onDragStart: () => void;
  onDrag: (offset: ScreenPoint) => void;
  onZoom: (zoomDelta: number) => void;
  onLongPress: (point: ScreenPoint) => void;
}

interface GestureHandlers extends GestureResponderHandlers {
  /** Called only in a browser. */
  onWheel: (event: { deltaY: number }) => void;
}

interface TouchSample extends ScreenPoint {
  /** The distance between two touches; 0 for a single touch. */
  spread: number;
}

function sampleTouches({ nativeEvent }: GestureResponderEvent): TouchSample {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  const spread = Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY);
  return { x: first.pageX, y: first.pageY, spread };
}

/** Returns the View props that recognize a drag, a pinch, a wheel zoom and a long press. */
export function useMapGestures(callbacks: GestureCallbacks): GestureHandlers {
  const lastSampleRef = useRef<TouchSample>({ x: 0, y: 0, spread: 0 });
  const isDraggingRef = useRef(false);
  const longPressTimeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  function cancelLongPress(): void {
    clearTimeout(longPressTimeoutRef.current);
  }

  useEffect(() => cancelLongPress, []);

  function handleGrant({ nativeEvent }: GestureResponderEvent): void {
    const point = { x: nativeEvent.locationX, y: nativeEvent.locationY };
    isDraggingRef.current = false;
    longPressTimeoutRef.current = setTimeout(
      () => callbacks.onLongPress(point),
      LONG_PRESS_DELAY_MS,
    );
  }

  function handleTouchCountChange(event: GestureResponderEvent): void {
    lastSampleRef.current = sampleTouches(event);
    if (event.nativeEvent.touches.length > 1) cancelLongPress();
  }

  function handleMove(event: GestureResponderEvent): void {
    const lastSample = lastSampleRef.current;
    const sample = sampleTouches(event);
    if (sample.spread > 0 && lastSample.spread > 0) {
      lastSampleRef.current = sample;
      callbacks.onZoom(Math.log2(sample.spread / lastSample.spread));
      return;
    }

    const offset = { x: sample.x - lastSample.x, y: sample.y - lastSample.y };
    if (!isDraggingRef.current) {
      if (Math.hypot(offset.x, offset.y) < DRAG_THRESHOLD) return;
      isDraggingRef.current = true;
      cancelLongPress();
      callbacks.onDragStart();
    }
    lastSampleRef.current = sample;
    callbacks.onDrag(offset);
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: handleGrant,
    onResponderStart: handleTouchCountChange,
    onResponderMove: handleMove,
    onResponderEnd: handleTouchCountChange,
    onResponderRelease: cancelLongPress,
    onResponderTerminate: cancelLongPress,
    onWheel: ({ deltaY }) => callbacks.onZoom(-deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL),
  };
}
