import { type ReactElement, useState } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';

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

/** Above this scale, a word of a failure title no longer fits beside Retry. */
const MAX_INLINE_RETRY_FONT_SCALE = 1.5;

export function PinAddress({ pin }: { pin: MapPin }): ReactElement {
  if (!pin.place) return <AddressLookup pin={pin} />;
  return <AddressRow place={pin.place} lines={getAddressLines(pin.place)} />;
}

/** A dropped pin is sent at once. A labelled pin can be the user's position, so it needs a press. */
function AddressLookup({ pin }: { pin: MapPin }): ReactElement | null {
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
      return <NearestAddressRow place={state.places[0]} point={pin.point} />;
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
  const isRetryBelow = useWindowDimensions().fontScale > MAX_INLINE_RETRY_FONT_SCALE;
  useAnnouncement(title);
  return (
    <View style={[styles.row, isRetryBelow && styles.wrappedRow]}>
      <Icon name={icon} color="textSecondary" />
      <AppText style={[styles.texts, isRetryBelow && styles.fullWidthTitle]}>{title}</AppText>
      {failure.retryRequest && (
        <Button label="Retry" variant="link" onPress={failure.retryRequest} />
      )}
    </View>
  );
}

function NearestAddressRow({ place, point }: { place: Place; point: GeoPoint }): ReactElement {
  useAnnouncement(`Nearest address: ${place.name}`);
  return (
    <AddressRow
      place={place}
      lines={[place.name, ...getAddressLines(place)]}
      caption={`${formatShortDistance(calculateDistanceM(point, place))} from the pin`}
    />
  );
}

interface AddressRowProps {
  place: Place;
  /** Only the first two are shown. */
  lines: string[];
  caption?: string;
}

function AddressRow({ place, lines, caption }: AddressRowProps): ReactElement {
  const styles = useStyles();
  const openPlace = useOpenPlace();
  const [title = 'Place details', subtitle] = lines;
  return (
    <View>
      <Touchable
        accessibilityHint="Opens the place"
        onPress={() => openPlace(place)}
        style={styles.row}
      >
        <Icon name="location" color="accent" />
        <View style={styles.texts}>
          <AppText variant="label" style={styles.line}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="textSecondary" style={styles.line}>
              {subtitle}
            </AppText>
          )}
        </View>
        <Icon name="chevron-forward" size={16} color="textSecondary" />
      </Touchable>
      <View style={styles.captions}>
        {caption !== undefined && (
          <AppText variant="tabLabel" color="textSecondary" style={styles.distance}>
            {caption}
          </AppText>
        )}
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
  wrappedRow: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0 },
  fullWidthTitle: { flexBasis: '80%' },
  // Keeps right-to-left text next to the icon.
  line: { textAlign: 'left' },
  distance: { flexGrow: 1 },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.xs,
  },
}));
