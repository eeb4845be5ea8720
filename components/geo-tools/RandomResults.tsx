import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { formatDecimalDegrees, formatPointsAsCsv, type GeoPoint } from '@/domain/geo';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSystemActions } from '@/hooks/useSystemActions';

import { SmallMap } from '../map/SmallMap';
import { Button } from '../ui/Button';
import { CopyRow } from '../ui/CopyRow';
import { ListGroup } from '../ui/ListGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { Tag } from '../ui/Tag';

interface RandomResultsProps {
  points: readonly GeoPoint[];
  /** True when the form no longer matches the request that produced `points`. */
  isStale: boolean;
}

export function RandomResults({ points, isStale }: RandomResultsProps): ReactElement {
  const { copyText } = useSystemActions();
  const title = points.length === 1 ? '1 point' : `${points.length} points`;
  useAnnouncement(isStale ? 'The points are out of date' : title);
  return (
    <>
      <SectionHeader
        title={title}
        accessory={
          isStale ? (
            <Tag label="Out of date" icon="warning" tone="warning" />
          ) : (
            <Button
              label="Copy all as CSV"
              icon="copy-outline"
              variant="link"
              style={styles.copyButton}
              onPress={() => copyText(formatPointsAsCsv(points))}
            />
          )
        }
      />
      <View aria-hidden={isStale} style={[styles.results, isStale && styles.stale]}>
        <PointSet points={points} />
      </View>
    </>
  );
}

// Memoized so that a keystroke in the form renders neither the markers nor the rows.
const PointSet = memo(function PointSet({ points }: Pick<RandomResultsProps, 'points'>) {
  return (
    <>
      <SmallMap points={points} label="Map of the random points" />
      <ListGroup>
        {points.map((point, index) => (
          <CopyRow key={index} label={`Point ${index + 1}`} text={formatDecimalDegrees(point)} />
        ))}
      </ListGroup>
    </>
  );
});

const styles = StyleSheet.create({
  copyButton: { maxWidth: '55%' },
  results: { gap: SPACING.md },
  stale: { opacity: 0.35, pointerEvents: 'none' },
});
