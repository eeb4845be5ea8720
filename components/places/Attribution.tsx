import type { ReactElement } from 'react';

import { isProviderPlace, type Place } from '@/domain/places';

import { Footnote } from '../ui/Footnote';

export const ATTRIBUTION_TEXT = '© OpenStreetMap contributors';

/** The data credit, shown if any of `places` came from the provider. */
export function Attribution({ places }: { places: readonly Place[] }): ReactElement | null {
  return places.some(isProviderPlace) ? <Footnote>{ATTRIBUTION_TEXT}</Footnote> : null;
}
