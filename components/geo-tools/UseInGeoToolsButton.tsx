import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { MapPin } from '@/domain/map';
import { useOpenGeoTool } from '@/hooks/useOpenGeoTool';

import { DestinationHint } from './DestinationHint';
import { Button } from '../ui/Button';

interface UseInGeoToolsButtonProps extends Pick<MapPin, 'point' | 'place'> {
  name: string;
}

export function UseInGeoToolsButton({
  point,
  place,
  name,
}: UseInGeoToolsButtonProps): ReactElement {
  const openGeoTool = useOpenGeoTool();
  return (
    <View>
      <Button
        label="Use in Geo Tools"
        icon="compass-outline"
        onPress={() => openGeoTool({ point, origin: { kind: place ? 'place' : 'pin', name } })}
      />
      <DestinationHint point={point} style={styles.hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: SPACING.sm, marginBottom: -SPACING.xs, textAlign: 'center' },
});
