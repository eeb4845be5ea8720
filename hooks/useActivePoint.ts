import type { GeoPoint } from '@/domain/geo';
import { selectActivePointId } from '@/stores/geoToolsSlice';
import { useAppSelector } from '@/stores/hooks';
import { selectPoint } from '@/stores/pointsSlice';

/** The point in `ActivePointCard`, or null while it is unfinished or invalid. */
export function useActivePoint(): GeoPoint | null {
  return useAppSelector((state) => selectPoint(state, selectActivePointId(state)));
}
