import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CoordinateFormatList } from '@/components/coordinates/CoordinateFormatList';
import { ShowOnMapButton } from '@/components/coordinates/ShowOnMapButton';
import { ScreenContainer } from '@/components/layout/ScreenContainer';
import { StackHeader } from '@/components/layout/StackHeader';
import { SmallMap } from '@/components/map/SmallMap';
import { Attribution } from '@/components/places/Attribution';
import { PlaceSummary } from '@/components/places/PlaceSummary';
import { StarPlaceButton } from '@/components/places/StarPlaceButton';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SPACING } from '@/constants/theme';
import { isProviderPlace } from '@/domain/places';
import { useOpenGeoTool } from '@/hooks/useOpenGeoTool';
import { TOOL_POINT_IDS, type ToolPointId } from '@/stores/pointsSlice';

import type { RootStackParamList } from '../navigation/routes';

export function PlaceDetailScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'PlaceDetail'>): ReactElement {
  const { place } = route.params;
  const { name, lat, lon } = place;
  const point = { lat, lon };
  const providerPlace = isProviderPlace(place) ? place : undefined;
  const openGeoTool = useOpenGeoTool();

  function openDistanceTool(pointId: ToolPointId): void {
    openGeoTool({
      toolId: 'distance',
      pointId,
      point,
      origin: providerPlace && { kind: 'place', name },
    });
  }

  return (
    <ScreenContainer>
      <StackHeader title="Place" trailing={<StarPlaceButton place={place} />} />
      <ScreenScrollView screenKind="stack">
        <View style={styles.content}>
          <SmallMap points={[point]} label={`Map of ${name}`} />
          <PlaceSummary place={place} />
          <CoordinateFormatList point={point} />
          <View style={styles.actions}>
            <ShowOnMapButton point={point} place={providerPlace} />
            <ButtonRow>
              {TOOL_POINT_IDS.map((pointId) => (
                <Button
                  key={pointId}
                  label={`Use as point ${pointId}`}
                  icon="flag-outline"
                  variant="secondary"
                  onPress={() => openDistanceTool(pointId)}
                  style={styles.pointButton}
                />
              ))}
            </ButtonRow>
          </View>
        </View>
        <Attribution places={[place]} />
      </ScreenScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  actions: { gap: SPACING.sm },
  // With the default padding, the two buttons do not share a row on a 360-point screen.
  pointButton: { paddingHorizontal: SPACING.sm },
});
