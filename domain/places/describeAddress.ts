import type { Place } from './place';

interface AddressParts {
  name?: string;
  houseNumber?: string;
  street?: string;
  postcode?: string;
  city?: string;
  state?: string;
  country?: string;
  /** ISO 3166-1 alpha-2, in upper case. */
  countryCode?: string;
}

type OptionalText = string | undefined;

/** "London SW1A 2AA" instead of "75007 Paris". */
const POSTCODE_LAST_COUNTRIES = ['AU', 'CA', 'GB', 'IE', 'IN', 'NZ', 'SG', 'US', 'ZA'];
/** "10 Downing Street" instead of "Rua Augusta 24". */
const HOUSE_NUMBER_FIRST_COUNTRIES = [...POSTCODE_LAST_COUNTRIES, 'FR', 'LU', 'MC'];

function joinDistinct(parts: OptionalText[], separator: string): string {
  return [...new Set(parts)].filter(Boolean).join(separator);
}

function formatStreetLine({ houseNumber, street, countryCode = '' }: AddressParts): string {
  const isNumberFirst = HOUSE_NUMBER_FIRST_COUNTRIES.includes(countryCode);
  return joinDistinct(isNumberFirst ? [houseNumber, street] : [street, houseNumber], ' ');
}

function formatLocalityLine(parts: AddressParts): string {
  const { postcode, city, state, country, countryCode = '' } = parts;
  const region = joinDistinct([city, state], ', ');
  const isPostcodeLast = POSTCODE_LAST_COUNTRIES.includes(countryCode);
  const postalArea = joinDistinct(isPostcodeLast ? [region, postcode] : [postcode, region], ' ');
  return joinDistinct([postalArea, country], ', ');
}

/** Without a `name`, the first address line becomes the name and is not repeated below it. */
export function describeAddress(parts: AddressParts): Pick<Place, 'name' | 'addressLine'> {
  const lines = [parts.name, formatStreetLine(parts), formatLocalityLine(parts)];
  const name = lines.find(Boolean) ?? 'Unnamed place';
  const addressLines = lines.filter((line) => line !== name);
  return { name, addressLine: joinDistinct(addressLines, '\n') };
}
