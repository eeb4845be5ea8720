import type { ReactElement } from 'react';

import { type AccuracyLevel, formatFixAge, type Position } from '@/domain/location';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Tag, type TagProps } from '../ui/Tag';

const LIVE_TAG: TagProps = { label: 'Live position', icon: 'ellipse', tone: 'success' };

const ACCURACY_TAGS: Record<AccuracyLevel, TagProps> = {
  good: LIVE_TAG,
  unknown: LIVE_TAG,
  low: { label: 'Low accuracy', icon: 'warning', tone: 'warning' },
  approximate: { label: 'Approximate', icon: 'warning', tone: 'warning' },
};

export function PositionTag({ position }: { position: Position }): ReactElement {
  const accuracyTag = ACCURACY_TAGS[position.accuracyLevel];
  // The announcement omits the age, which changes every second.
  useAnnouncement(position.isStale ? 'Position is out of date' : accuracyTag.label);

  if (!position.isStale) return <Tag {...accuracyTag} />;
  return <Tag label={`Last fix ${formatFixAge(position.ageMs)}`} />;
}
