import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { GeoPoint } from '@/domain/geo';
import { useOpenGeoTool } from '@/hooks/useOpenGeoTool';

import { DestinationHint } from './DestinationHint';
import { Button } from '../ui/Button';

export function UseInGeoToolsButton({
  point,
  name,
}: {
  point: GeoPoint;
  name: string;
}): ReactElement {
  const openGeoTool = useOpenGeoTool();
  return (
    <View>
      <Button
        label="Use in Geo Tools"
        icon="compass-outline"
        onPress={() => openGeoTool({ point, origin: { kind: 'place', name } })}
      />
      <DestinationHint point={point} style={styles.hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: SPACING.sm, marginBottom: -SPACING.xs, textAlign: 'center' },
});
