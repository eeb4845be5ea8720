import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapCard } from '@/components/map/MapCard';
import { PinPanel } from '@/components/map/PinPanel';
import { PositionMap } from '@/components/map/PositionMap';
import { PositionPanel } from '@/components/map/PositionPanel';
import { RecenterButton } from '@/components/map/RecenterButton';
import { EdgeFade } from '@/components/ui/EdgeFade';
import { SPACING } from '@/constants/theme';
import { useLocation } from '@/hooks/useLocation';
import { useMapState } from '@/hooks/useMapState';

import type { TabParamList } from '../navigation/routes';

export function MapScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Map'>): ReactElement {
  const isFocused = useIsFocused();
  const location = useLocation(isFocused);
  const { position } = location;
  const { mapState, layout, dispatch } = useMapState(position, isFocused);

  useEffect(() => {
    if (!route.params) return;
    dispatch({ type: 'pin-shown', pin: route.params });
    // Once consumed, the params must not reopen a pin that the user has closed.
    navigation.replaceParams(undefined);
  }, [route.params, navigation, dispatch]);

  return (
    <View style={styles.screen} onLayout={layout.handleViewportLayout}>
      {/* An Android map that is detached and reattached restores overlays that were removed. */}
      {isFocused && (
        <PositionMap
          position={position}
          mapState={mapState}
          padding={layout.padding}
          dispatch={dispatch}
        />
      )}
      <EdgeFade edge="top" height={layout.padding.top + SPACING.lg} />
      {position && (
        <RecenterButton
          isFollowing={mapState.followMode === 'on'}
          bottomInset={layout.padding.bottom}
          onPress={() => dispatch({ type: 'recenter-pressed' })}
        />
      )}
      <MapCard key={mapState.pin ? 'pin' : 'position'} layout={layout}>
        {mapState.pin ? (
          <PinPanel
            pin={mapState.pin}
            position={position}
            onClose={() => dispatch({ type: 'pin-closed' })}
          />
        ) : (
          <PositionPanel location={location} />
        )}
      </MapCard>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
