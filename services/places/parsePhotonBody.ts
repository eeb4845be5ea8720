import { isGeoPoint } from '@/domain/geo';
import { describeAddress, getPlaceKey, type Place } from '@/domain/places';
import { isRecord } from '@/domain/validation';

type Properties = Record<string, unknown>;

const OSM_TYPE_NAMES = new Map([
  ['N', 'node'],
  ['W', 'way'],
  ['R', 'relation'],
]);

function readProviderId({ osm_type: osmType, osm_id: osmId }: Properties): string {
  if (typeof osmType !== 'string' || typeof osmId !== 'number') return '';
  return `${OSM_TYPE_NAMES.get(osmType) ?? osmType}${osmId}`;
}

function readAddress(properties: Properties): Pick<Place, 'name' | 'addressLine'> {
  function readText(key: string): string | undefined {
    const value = properties[key];
    return typeof value === 'string' ? value.trim() : undefined;
  }

  return describeAddress({
    name: readText('name'),
    houseNumber: readText('housenumber'),
    // Where streets have no names, houses are numbered within a locality.
    street: readText('street') ?? readText('locality'),
    postcode: readText('postcode'),
    city: readText('city') ?? readText('district') ?? readText('county'),
    state: readText('state'),
    country: readText('country'),
    countryCode: readText('countrycode'),
  });
}

function parseFeature(feature: unknown): Place | null {
  if (!isRecord(feature) || !isRecord(feature.geometry)) return null;
  const { coordinates } = feature.geometry;
  if (!Array.isArray(coordinates)) return null;

  const [lon, lat]: unknown[] = coordinates;
  const point = { lat, lon };
  if (!isGeoPoint(point)) return null;

  const properties = isRecord(feature.properties) ? feature.properties : {};
  return { providerId: readProviderId(properties), ...readAddress(properties), ...point };
}

/**
 * Reads a GeoJSON FeatureCollection, omitting duplicates and features without a valid point.
 * Returns null if `body` is not a collection, or if it has features and none is valid.
 */
export function parsePhotonBody(body: unknown): Place[] | null {
  if (!isRecord(body) || !Array.isArray(body.features)) return null;

  const places = body.features.map(parseFeature).filter((place) => place !== null);
  if (places.length === 0 && body.features.length > 0) return null;

  const keys = places.map(getPlaceKey);
  return places.filter((place, index) => keys.indexOf(getPlaceKey(place)) === index);
}
