import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { formatDecimalDegrees, type GeoPoint } from '@/domain/geo';
import { formatAccuracy, isImprecise, type Position } from '@/domain/location';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { DeviceLocation } from '@/hooks/useLocation';
import type { PointInputController } from '@/hooks/usePointInput';

import { PASTE_ERROR_TEXTS } from './pasteErrorTexts';
import { ApproximateNotice } from '../location/ApproximateNotice';
import { LocationNotice } from '../location/LocationNotice';
import { WaitingNotice } from '../location/WaitingNotice';
import { ATTRIBUTION_TEXT } from '../places/Attribution';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import { Notice } from '../ui/Notice';
import { Tag, type TagProps } from '../ui/Tag';

/** The progress of "Use my location" or Paste, and otherwise the origin of the point. */
export function PointStatus({ input }: { input: PointInputController }): ReactElement | null {
  const { attempt, origin } = input;
  switch (attempt?.status) {
    case 'locating':
      return <LocatingStatus location={input.location} />;
    case 'invalid':
      return <FieldError message={PASTE_ERROR_TEXTS[attempt.reason]} />;
    case 'ambiguous':
      return (
        <CandidateChooser
          candidates={attempt.candidates}
          onChoose={input.choosePoint}
          onCancel={input.cancelAttempt}
        />
      );
  }
  if (!origin) return null;
  if (origin.kind === 'fix') return <FixAccuracy position={origin.position} />;
  return (
    <View style={styles.origin}>
      <StatusTag label={origin.name} icon="location" tone="accent" />
      {origin.kind === 'place' && (
        <AppText variant="tabLabel" color="textSecondary">
          {ATTRIBUTION_TEXT}
        </AppText>
      )}
    </View>
  );
}

function StatusTag(tagProps: TagProps): ReactElement {
  useAnnouncement(tagProps.label);
  return (
    <View style={styles.tag}>
      <Tag {...tagProps} />
    </View>
  );
}

function LocatingStatus({ location }: { location: DeviceLocation }): ReactElement {
  const { status } = location.state;
  if (status === 'locating') return <StatusTag label="Finding your position…" icon="locate" />;

  // A cached fix ends the `locating` status, but is too old to fill the input.
  const hasOnlyCachedFix = status === 'tracking' && location.position?.isStale;
  return (
    <View style={styles.notice}>
      {hasOnlyCachedFix ? (
        <WaitingNotice />
      ) : (
        <LocationNotice location={location} fallbackHint="You can still type or paste a point." />
      )}
    </View>
  );
}

function FixAccuracy({ position }: { position: Position }): ReactElement {
  const accuracyText = formatAccuracy(position.fix.accuracyM).toLowerCase();
  if (!isImprecise(position)) {
    return (
      <StatusTag
        label={`Your location · accuracy ${accuracyText}`}
        icon="navigate"
        tone="success"
      />
    );
  }
  return (
    <>
      <StatusTag
        label={`Your location · low accuracy ${accuracyText}`}
        icon="warning"
        tone="warning"
      />
      {position.accuracyLevel === 'approximate' && (
        <View style={styles.notice}>
          <ApproximateNotice />
        </View>
      )}
    </>
  );
}

interface CandidateChooserProps {
  candidates: readonly GeoPoint[];
  onChoose: (point: GeoPoint) => void;
  onCancel: () => void;
}

function CandidateChooser({ candidates, onChoose, onCancel }: CandidateChooserProps): ReactElement {
  return (
    <View style={styles.notice}>
      <Notice
        icon="help"
        title="Which point did you mean?"
        message="The pasted text could mean any of these (latitude, longitude)."
      >
        <View style={styles.candidates}>
          {candidates.map((candidate, index) => (
            <Button
              key={index}
              label={formatDecimalDegrees(candidate)}
              icon="location-outline"
              onPress={() => onChoose(candidate)}
            />
          ))}
          <Button label="None of these" variant="link" onPress={onCancel} />
        </View>
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  origin: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  tag: { alignSelf: 'flex-start', maxWidth: '100%' },
  notice: { paddingTop: SPACING.sm },
  candidates: { gap: SPACING.sm },
});
