import { type DraftField, type FieldError, groupThousands } from '@/domain/geo';
import type { PointId } from '@/stores/pointsSlice';

interface FieldTexts {
  /** The full name, for errors and screen readers. */
  name: string;
  /** The visible label. */
  label: string;
  sampleText: string;
}

const DEGREES = { label: 'Deg', sampleText: '179' };
const MINUTES = { label: 'Min', sampleText: '59' };
const SECONDS = { label: 'Sec', sampleText: '59.99' };

export const FIELD_TEXTS: Record<DraftField, FieldTexts> = {
  lat: { name: 'Latitude', label: 'Latitude', sampleText: '-89.999999' },
  lon: { name: 'Longitude', label: 'Longitude', sampleText: '-179.999999' },
  latDegrees: { name: 'Latitude degrees', ...DEGREES },
  latMinutes: { name: 'Latitude minutes', ...MINUTES },
  latSeconds: { name: 'Latitude seconds', ...SECONDS },
  lonDegrees: { name: 'Longitude degrees', ...DEGREES },
  lonMinutes: { name: 'Longitude minutes', ...MINUTES },
  lonSeconds: { name: 'Longitude seconds', ...SECONDS },
  zone: { name: 'Zone', label: 'Zone', sampleText: '060' },
  easting: { name: 'Easting', label: 'Easting (m)', sampleText: '899999.99' },
  northing: { name: 'Northing', label: 'Northing (m)', sampleText: '9999999.99' },
};

/** Distinguishes the controls of two points on one screen: "Latitude" becomes "Point A latitude". */
export function qualifyLabel(pointId: PointId, label: string): string {
  return pointId === 'coordinates' ? label : `Point ${pointId} ${label.toLowerCase()}`;
}

export function describeFieldError(field: DraftField, { reason, range }: FieldError): string {
  const { name } = FIELD_TEXTS[field];
  const minText = groupThousands(String(range.min));
  const maxText = groupThousands(String(range.max));
  const rangeText = `from ${minText} to ${range.isMaxExclusive ? 'under ' : ''}${maxText}`;
  switch (reason) {
    case 'not-a-number':
      return `${name} must be a number ${rangeText}`;
    case 'out-of-range':
      return `${name} must be ${rangeText}`;
    case 'not-an-integer':
      return `${name} must be a whole number ${rangeText}`;
    case 'angle-out-of-range':
      return `Degrees, minutes and seconds together must be ${rangeText}°`;
    case 'ambiguous-separator':
      return `${name} could be read two ways. Leave out the thousands separator.`;
  }
}
