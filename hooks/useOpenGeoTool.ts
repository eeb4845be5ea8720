import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import type { GeoPoint } from '@/domain/geo';
import { activatePoint, type GeoToolId, setToolId } from '@/stores/geoToolsSlice';
import { useAppStore } from '@/stores/hooks';
import {
  type PointOrigin,
  selectDestinationId,
  selectPointEntry,
  selectWouldOverwrite,
  setPoint,
  TOOL_POINT_IDS,
  type ToolPointId,
} from '@/stores/pointsSlice';

import { useUndoablePointChange } from './useUndoablePointChange';

interface GeoToolRequest {
  /** Defaults to the tool that was open last. */
  toolId?: GeoToolId;
  point?: GeoPoint | null;
  /** The input that receives `point`. Defaults to the result of `selectDestinationId`. */
  pointId?: ToolPointId;
  origin?: PointOrigin;
}

/** Returns a function that opens Geo Tools, or goes back to it if it is already in the stack. */
export function useOpenGeoTool(): (request: GeoToolRequest) => void {
  const navigation = useNavigation();
  const store = useAppStore();
  const dispatchWithUndo = useUndoablePointChange();

  function assignPoint(pointId: ToolPointId, point: GeoPoint, origin?: PointOrigin): void {
    const state = store.getState();
    if (selectWouldOverwrite(state, pointId, point)) {
      // Undo restores both inputs, since a swap may have moved the new point.
      dispatchWithUndo(setPoint({ pointId, point, origin }), TOOL_POINT_IDS, {
        message: `Replaced point ${pointId}`,
        icon: 'flag-outline',
      });
    } else {
      const previousOrigin = selectPointEntry(state, pointId).origin;
      store.dispatch(setPoint({ pointId, point, origin: origin ?? previousOrigin }));
    }
    store.dispatch(activatePoint(pointId));
  }

  return ({ toolId, point, pointId, origin }) => {
    if (toolId) store.dispatch(setToolId(toolId));
    if (point) assignPoint(pointId ?? selectDestinationId(store.getState(), point), point, origin);
    Keyboard.dismiss();
    navigation.navigate('GeoTools', undefined, { pop: true });
  };
}
