import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import {
  calculateDistanceM,
  calculateInitialBearingDeg,
  formatCoordinates,
  formatShortDistance,
  type GeoPoint,
  getCompassLabel,
} from '@/domain/geo';
import type { Position } from '@/domain/location';
import type { MapPin } from '@/domain/map';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackButton } from '@/hooks/useBackButton';
import { useSystemActions } from '@/hooks/useSystemActions';
import { useAppSelector } from '@/stores/hooks';
import { selectCoordinateFormat } from '@/stores/preferencesSlice';

import { CoordinateReadout } from './CoordinateReadout';
import { PreferredFormatPicker } from './PreferredFormatPicker';
import { UseInGeoToolsButton } from '../geo-tools/UseInGeoToolsButton';
import { PinAddress } from '../places/PinAddress';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

interface PinPanelProps {
  pin: MapPin;
  position: Position | null;
  onClose: () => void;
}

function describeOffset({ fix, isStale }: Position, point: GeoPoint): string {
  const distanceText = formatShortDistance(calculateDistanceM(fix, point));
  const bearingDeg = calculateInitialBearingDeg(fix, point);
  const directionText = bearingDeg === null ? 'from' : `${getCompassLabel(bearingDeg)} of`;
  return `${distanceText} ${directionText} ${isStale ? 'your last position' : 'you'}`;
}

export function PinPanel({ pin, position, onClose }: PinPanelProps): ReactElement {
  const { point, label = 'Dropped pin' } = pin;
  const coordinatesText = formatCoordinates(point, useAppSelector(selectCoordinateFormat));
  const { copyText } = useSystemActions();
  useBackButton(onClose);
  useAnnouncement(`${label}. ${coordinatesText ?? ''}`);

  return (
    <>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText role="heading" variant="section" style={styles.title}>
            {label}
          </AppText>
          {position && (
            <AppText variant="caption" color="textSecondary">
              {describeOffset(position, point)}
            </AppText>
          )}
        </View>
        <IconButton icon="close" label="Remove pin" variant="muted" onPress={onClose} />
      </View>
      <View style={styles.row}>
        <View style={styles.texts}>
          <CoordinateReadout
            text={coordinatesText}
            accessoryWidth={MIN_TOUCH_TARGET + SPACING.xs}
          />
        </View>
        <IconButton
          icon="copy-outline"
          label="Copy pin coordinates"
          disabled={coordinatesText === null}
          onPress={() => coordinatesText && copyText(coordinatesText)}
        />
      </View>
      <PreferredFormatPicker />
      <PinAddress pin={pin} />
      <UseInGeoToolsButton point={point} place={pin.place} name={label} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  texts: { flex: 1 },
  // Keeps a right-to-left name aligned with the distance below it.
  title: { textAlign: 'left' },
});
