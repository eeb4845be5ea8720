import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorToken, SPACING } from '@/constants/theme';
import { formatCoordinates, formatDecimalDegrees } from '@/domain/geo';
import {
  formatAccuracy,
  formatFixForSharing,
  formatFixTime,
  isImprecise,
  type Position,
} from '@/domain/location';
import { useSystemActions } from '@/hooks/useSystemActions';
import { useAppSelector } from '@/stores/hooks';
import { selectCoordinateFormat } from '@/stores/preferencesSlice';

import { CoordinateReadout } from './CoordinateReadout';
import { PreferredFormatPicker } from './PreferredFormatPicker';
import { PositionTag } from '../location/PositionTag';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

export function PositionReadout({ position }: { position: Position }): ReactElement {
  const format = useAppSelector(selectCoordinateFormat);
  const { copyText, shareText } = useSystemActions();
  const { fix } = position;
  const coordinatesText = formatCoordinates(fix, format);

  return (
    <>
      <View style={styles.header}>
        <PositionTag position={position} />
        <PreferredFormatPicker style={styles.formatPicker} />
      </View>
      <View style={styles.values}>
        <CoordinateReadout text={coordinatesText} />
        <View style={styles.details}>
          <FixDetail
            label="Accuracy"
            value={formatAccuracy(fix.accuracyM)}
            color={isImprecise(position) ? 'warningText' : 'text'}
          />
          <FixDetail label="Time of fix" value={formatFixTime(fix)} />
        </View>
      </View>
      <ButtonRow>
        <Button
          label="Copy coordinates"
          icon="copy-outline"
          disabled={coordinatesText === null}
          onPress={() => coordinatesText && copyText(coordinatesText)}
        />
        <Button
          label="Share"
          icon="share-outline"
          variant="secondary"
          onPress={() =>
            shareText(formatFixForSharing(fix, coordinatesText ?? formatDecimalDegrees(fix)))
          }
        />
      </ButtonRow>
    </>
  );
}

interface FixDetailProps {
  label: string;
  value: string;
  color?: ColorToken;
}

function FixDetail({ label, value, color }: FixDetailProps): ReactElement {
  return (
    <View accessible style={styles.detail}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText isTabular variant="value" color={color}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: SPACING.sm,
  },
  formatPicker: { minWidth: '52%' },
  values: { gap: SPACING.sm },
  details: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  detail: { flexGrow: 1, minWidth: '45%' },
});
