import { type ReactElement, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';
import { calculateDistanceM, formatShortDistance, type GeoPoint } from '@/domain/geo';
import type { MapPin } from '@/domain/map';
import { getAddressLines, type Place } from '@/domain/places';
import { useAddressLookup } from '@/hooks/useAddressLookup';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useOpenPlace } from '@/hooks/useOpenPlace';
import type { PlaceFailure } from '@/hooks/usePlaceRequest';

import { ATTRIBUTION_TEXT } from './Attribution';
import { ADDRESS_FAILURE_TEXTS } from './failureTexts';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** A dropped pin is looked up at once. A pin from another screen has a label, and waits for a press. */
export function PinAddress({ pin }: { pin: MapPin }): ReactElement | null {
  const [requestedPin, setRequestedPin] = useState<MapPin | null>(null);
  const isRequested = pin.label === undefined || pin === requestedPin;
  const state = useAddressLookup(isRequested ? pin.point : null);

  switch (state.status) {
    case 'unconfigured':
      return null;
    case 'idle':
      return (
        <Button
          label="Look up address"
          icon="home-outline"
          variant="secondary"
          onPress={() => setRequestedPin(pin)}
        />
      );
    case 'loading':
      return <LoadingRow />;
    case 'error':
      return <FailureRow failure={state} />;
    case 'ok':
      return <AddressRow place={state.places[0]} point={pin.point} />;
  }
}

function LoadingRow(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <ActivityIndicator aria-hidden color={colors.textSecondary} />
      <AppText color="textSecondary" style={styles.texts}>
        Looking up the address…
      </AppText>
    </View>
  );
}

function FailureRow({ failure }: { failure: PlaceFailure }): ReactElement {
  const styles = useStyles();
  const { icon, title } = ADDRESS_FAILURE_TEXTS[failure.reason];
  useAnnouncement(title);
  return (
    <View style={styles.row}>
      <Icon name={icon} color="textSecondary" />
      <AppText style={styles.texts}>{title}</AppText>
      {failure.retryRequest && (
        <Button label="Retry" variant="link" onPress={failure.retryRequest} />
      )}
    </View>
  );
}

function AddressRow({ place, point }: { place: Place; point: GeoPoint }): ReactElement {
  const styles = useStyles();
  const openPlace = useOpenPlace();
  const [firstAddressLine] = getAddressLines(place);
  useAnnouncement(`Nearest address: ${place.name}`);
  return (
    <View>
      <Touchable onPress={() => openPlace(place)} style={styles.row}>
        <Icon name="location" color="accent" />
        <View style={styles.texts}>
          <AppText variant="label">{place.name}</AppText>
          {firstAddressLine !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {firstAddressLine}
            </AppText>
          )}
        </View>
        <Icon name="chevron-forward" size={16} color="textSecondary" />
      </Touchable>
      <View style={styles.captions}>
        <AppText variant="tabLabel" color="textSecondary">
          {formatShortDistance(calculateDistanceM(point, place))} from the pin
        </AppText>
        <AppText variant="tabLabel" color="textSecondary">
          {ATTRIBUTION_TEXT}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.button,
    backgroundColor: colors.surfaceMuted,
  },
  texts: { flex: 1, paddingVertical: 6 },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.xs,
  },
}));
