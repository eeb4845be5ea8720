import type { ReactElement } from 'react';

import {
  convertToUtm,
  formatDecimalDegrees,
  formatDms,
  formatUtm,
  type GeoPoint,
} from '@/domain/geo';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { CopyRow } from '../ui/CopyRow';
import { ListGroup } from '../ui/ListGroup';

const NO_POINT_PLACEHOLDER = '—';
const UTM_LABELS = { N: 'UTM · northern hemisphere', S: 'UTM · southern hemisphere' };

/** `point` in all three formats, each of which can be copied. Null shows empty rows. */
export function CoordinateFormatList({ point }: { point: GeoPoint | null }): ReactElement {
  const decimalText = point && formatDecimalDegrees(point);
  const utmPosition = point && convertToUtm(point);
  useAnnouncement(decimalText);
  return (
    <ListGroup>
      <CopyRow label="Decimal degrees" text={decimalText} placeholder={NO_POINT_PLACEHOLDER} />
      <CopyRow
        label="Degrees, minutes, seconds"
        text={point && formatDms(point)}
        placeholder={NO_POINT_PLACEHOLDER}
      />
      <CopyRow
        label={utmPosition ? UTM_LABELS[utmPosition.hemisphere] : 'UTM'}
        text={point && formatUtm(point)}
        placeholder={point ? 'Outside UTM range' : NO_POINT_PLACEHOLDER}
      />
    </ListGroup>
  );
}
