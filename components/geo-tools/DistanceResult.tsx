import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import {
  calculateDistanceM,
  calculateInitialBearingDeg,
  formatBearing,
  formatDistances,
  type FormattedDistance,
  type GeoPoint,
  getCompassLabel,
} from '@/domain/geo';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSystemActions } from '@/hooks/useSystemActions';

import { BearingDial } from './BearingDial';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { FittedNumber } from '../ui/FittedNumber';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';

/** Screen gutters, card padding, and the copy button or the dial. */
const RESERVED_WIDTHS = { distance: 116, bearing: 180 };
const UNIT_NAMES = { m: 'Metres', km: 'Kilometres', mi: 'Miles', nmi: 'Nautical miles' };

interface DistanceResultProps {
  startPoint: GeoPoint;
  endPoint: GeoPoint;
}

function useCopyDistance(distance: FormattedDistance): () => void {
  const { copyText } = useSystemActions();
  return () => copyText(`${distance.copyText} ${distance.unit}`);
}

export function DistanceResult({ startPoint, endPoint }: DistanceResultProps): ReactElement {
  const styles = useStyles();
  const distanceM = calculateDistanceM(startPoint, endPoint);
  const distances = formatDistances(distanceM);
  const mainDistance = distances.m ?? distances.km;
  const otherDistances = [distances.km, distances.mi, distances.nmi].filter(
    (distance) => distance !== mainDistance,
  );
  const copyMainDistance = useCopyDistance(mainDistance);
  const bearingDeg = calculateInitialBearingDeg(startPoint, endPoint);
  const spokenBearing = bearingDeg === null ? 'no bearing' : `bearing ${formatBearing(bearingDeg)}`;
  useAnnouncement(`${mainDistance.copyText} ${UNIT_NAMES[mainDistance.unit]}, ${spokenBearing}`);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="caption" color="textSecondary">
            Great-circle distance
          </AppText>
          <FittedNumber
            text={mainDistance.displayText}
            suffix={mainDistance.unit}
            reservedWidth={RESERVED_WIDTHS.distance}
          />
        </View>
        <IconButton
          icon="copy-outline"
          label="Copy distance"
          variant="muted"
          onPress={copyMainDistance}
        />
      </View>
      <View style={styles.otherDistances}>
        {otherDistances.map((distance) => (
          <OtherDistance key={distance.unit} distance={distance} />
        ))}
      </View>
      <Bearing bearingDeg={bearingDeg} isSamePoint={distanceM === 0} />
    </Card>
  );
}

function OtherDistance({ distance }: { distance: FormattedDistance }): ReactElement {
  const styles = useStyles();
  const copyDistance = useCopyDistance(distance);
  const { unit, displayText } = distance;
  return (
    <Touchable
      aria-label={`Copy ${UNIT_NAMES[unit]}: ${displayText}`}
      onPress={copyDistance}
      style={styles.otherDistance}
    >
      <View style={styles.row}>
        <AppText variant="caption" color="textSecondary">
          {UNIT_NAMES[unit]}
        </AppText>
        <Icon name="copy-outline" size={12} color="textSecondary" />
      </View>
      <AppText isTabular variant="value">
        {displayText} {unit}
      </AppText>
    </Touchable>
  );
}

interface BearingProps {
  bearingDeg: number | null;
  isSamePoint: boolean;
}

function Bearing({ bearingDeg, isSamePoint }: BearingProps): ReactElement {
  const styles = useStyles();
  const noBearingReason = isSamePoint
    ? 'A and B are the same point'
    : 'Every direction from A leads to B';
  const { caption, ...numberProps } =
    bearingDeg === null
      ? { text: '—', caption: noBearingReason }
      : {
          text: formatBearing(bearingDeg),
          suffix: getCompassLabel(bearingDeg),
          caption: 'A to B, from true north',
        };
  return (
    <View style={[styles.row, styles.bearing]}>
      <View accessible style={styles.texts}>
        <AppText variant="caption" color="textSecondary">
          Initial bearing
        </AppText>
        <FittedNumber {...numberProps} reservedWidth={RESERVED_WIDTHS.bearing} />
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
      <BearingDial bearingDeg={bearingDeg} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  texts: { flex: 1 },
  otherDistances: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  otherDistance: { flexGrow: 1 },
  bearing: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.border },
}));
