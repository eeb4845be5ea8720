import type { LatLng, Region } from 'react-native-maps';

import { normalizeLongitude, type GeoPoint } from '@/domain/geo';

/** As a fraction of the visible span. Fingers drift by a few points during a pinch. */
const PAN_THRESHOLD_RATIO = 0.05;

export function convertToLatLng({ lat, lon }: GeoPoint): LatLng {
  return { latitude: lat, longitude: lon };
}

/** iOS can report a longitude above 180. */
export function convertToGeoPoint({ latitude, longitude }: LatLng): GeoPoint {
  return { lat: latitude, lon: normalizeLongitude(longitude) };
}

/** Android reports a negative `longitudeDelta` across the antimeridian. */
function getLongitudeSpan({ longitudeDelta }: Region): number {
  return longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
}

function hasAxisPanned(centerShift: number, startSpan: number, endSpan: number): boolean {
  const maxShiftFromZoom = Math.abs(endSpan - startSpan) / 2;
  const threshold = PAN_THRESHOLD_RATIO * Math.max(startSpan, endSpan);
  return Math.abs(centerShift) > maxShiftFromZoom + threshold;
}

/**
 * Distinguishes a drag from a zoom, since `onPanDrag` and `isGesture` report both. A zoom about
 * any visible point leaves one region inside the other; a drag does not.
 */
export function hasRegionPanned(start: Region, end: Region): boolean {
  const lonShift = normalizeLongitude(end.longitude - start.longitude);
  return (
    hasAxisPanned(end.latitude - start.latitude, start.latitudeDelta, end.latitudeDelta) ||
    hasAxisPanned(lonShift, getLongitudeSpan(start), getLongitudeSpan(end))
  );
}
