import { formatDecimalDegrees, type GeoPoint, isGeoPoint } from '../geo';
import { hasStringFields } from '../validation';

/** A place as a provider returns it. */
export interface Place extends GeoPoint {
  /** The OpenStreetMap type and ID, such as "node1". Not unique, and empty for some postcodes. */
  providerId: string;
  name: string;
  /** The street and the locality, separated by a line feed. Either or both can be absent. */
  addressLine: string;
}

export interface StoredPlace extends Place {
  id: string;
  favorite: boolean;
  /** When the place was starred. Null unless `favorite` is true. */
  savedAt: string | null;
}

/** The `providerId` of a point that the user entered. */
const COORDINATES_PROVIDER_ID = 'coordinates';

export function createCoordinatesPlace({ lat, lon }: GeoPoint): Place {
  const name = formatDecimalDegrees({ lat, lon });
  return { providerId: COORDINATES_PROVIDER_ID, name, addressLine: '', lat, lon };
}

export function isProviderPlace(place: Place): boolean {
  return place.providerId !== COORDINATES_PROVIDER_ID;
}

/** Equal for the same place. The house numbers of one building can share a `providerId`. */
export function getPlaceKey({ providerId, name, addressLine }: Place): string {
  return JSON.stringify([providerId, name, addressLine]);
}

export function getAddressLines(place: Place): string[] {
  return place.addressLine.split('\n').filter(Boolean);
}

export function isStoredPlace(value: unknown): value is StoredPlace {
  return (
    hasStringFields(value, ['id', 'providerId', 'name', 'addressLine']) &&
    typeof value.favorite === 'boolean' &&
    (value.savedAt === null || typeof value.savedAt === 'string') &&
    isGeoPoint(value)
  );
}
