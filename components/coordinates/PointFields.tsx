import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { type Axis, convertToUtm, setDraftHemisphere } from '@/domain/geo';
import type { PointInputController } from '@/hooks/usePointInput';

import { DraftFieldRow } from './DraftFieldRow';
import { FIELD_TEXTS, qualifyLabel } from './fieldTexts';
import { PointStatus } from './PointStatus';
import { AppText } from '../ui/AppText';
import { SegmentedControl } from '../ui/SegmentedControl';

const HEMISPHERE_OPTIONS = {
  lat: [
    { value: 'N', label: 'N', accessibilityLabel: 'North' },
    { value: 'S', label: 'S', accessibilityLabel: 'South' },
  ],
  lon: [
    { value: 'E', label: 'E', accessibilityLabel: 'East' },
    { value: 'W', label: 'W', accessibilityLabel: 'West' },
  ],
  utm: [
    { value: 'N', label: 'North' },
    { value: 'S', label: 'South' },
  ],
} as const;

interface PointFieldsProps {
  input: PointInputController;
}

/** The fields of the input's current format, followed by its status. */
export function PointFields({ input }: PointFieldsProps): ReactElement {
  const { format } = input.draft;
  return (
    <View style={styles.fields}>
      {format === 'dd' && <DraftFieldRow input={input} fields={['lat', 'lon']} />}
      {format === 'dms' && (
        <>
          <DmsFields input={input} axis="lat" />
          <DmsFields input={input} axis="lon" />
        </>
      )}
      {format === 'utm' && <UtmFields input={input} />}
      <PointStatus input={input} />
    </View>
  );
}

function DmsFields({ input, axis }: PointFieldsProps & { axis: Axis }): ReactElement {
  const { pointId, draft, changeDraft } = input;
  const axisName = FIELD_TEXTS[axis].name;
  return (
    <>
      <AppText aria-hidden variant="caption" color="textSecondary">
        {axisName}
      </AppText>
      <DraftFieldRow input={input} fields={[`${axis}Degrees`, `${axis}Minutes`, `${axis}Seconds`]}>
        <SegmentedControl
          label={qualifyLabel(pointId, `${axisName} hemisphere`)}
          options={HEMISPHERE_OPTIONS[axis]}
          value={draft.hemispheres[axis]}
          onChange={(hemisphere) => changeDraft(setDraftHemisphere(draft, axis, hemisphere))}
        />
      </DraftFieldRow>
    </>
  );
}

function UtmFields({ input }: PointFieldsProps): ReactElement {
  const { pointId, draft, changeDraft } = input;
  const isOutsideRange = draft.sourcePoint !== null && convertToUtm(draft.sourcePoint) === null;
  return (
    <>
      <DraftFieldRow input={input} fields={['zone']}>
        <View style={styles.hemisphere}>
          <AppText aria-hidden variant="caption" color="textSecondary">
            Hemisphere
          </AppText>
          <SegmentedControl
            label={qualifyLabel(pointId, 'Hemisphere')}
            options={HEMISPHERE_OPTIONS.utm}
            value={draft.hemispheres.utm}
            onChange={(hemisphere) => changeDraft(setDraftHemisphere(draft, 'utm', hemisphere))}
          />
        </View>
      </DraftFieldRow>
      <DraftFieldRow input={input} fields={['easting', 'northing']} />
      {isOutsideRange && (
        <AppText variant="caption" color="textSecondary">
          UTM covers 80°S to 84°N. Choose DD or DMS to edit this point.
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm },
  hemisphere: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.xs,
  },
});
