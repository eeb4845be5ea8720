import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { Place } from '@/domain/places';
import { useSystemActions } from '@/hooks/useSystemActions';

import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

/** The name and the address lines of a place, with a button that copies them. */
export function PlaceSummary({ place }: { place: Place }): ReactElement {
  const { name, addressLine } = place;
  const { copyText } = useSystemActions();
  return (
    <View style={styles.summary}>
      <View style={styles.texts}>
        <AppText role="heading" variant="title" style={styles.line}>
          {name}
        </AppText>
        {addressLine !== '' && (
          <AppText variant="paragraph" color="textSecondary" style={styles.line}>
            {addressLine}
          </AppText>
        )}
      </View>
      <IconButton
        icon="copy-outline"
        label="Copy name and address"
        onPress={() => copyText(`${name}\n${addressLine}`.trim())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-start', paddingHorizontal: SPACING.xs },
  texts: { flex: 1, gap: SPACING.xs, paddingTop: SPACING.xs },
  // Keeps a right-to-left name aligned with a left-to-right address.
  line: { textAlign: 'left' },
});
