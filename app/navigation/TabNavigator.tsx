import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { TabBar } from '@/components/layout/TabBar';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/constants/icons';

import type { TabParamList } from './routes';
import { ConvertScreen } from '../screens/ConvertScreen';
import { CoordinatesScreen } from '../screens/CoordinatesScreen';
import { MapScreen } from '../screens/MapScreen';
import { PlacesScreen } from '../screens/PlacesScreen';
import { SavedScreen } from '../screens/SavedScreen';

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(focusedIcon: IconName, icon: IconName): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused, size }) => (
      <Icon
        name={focused ? focusedIcon : icon}
        size={size}
        color={focused ? 'text' : 'textSecondary'}
      />
    ),
  };
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    >
      <Tab.Screen
        name="Convert"
        component={ConvertScreen}
        options={createTabOptions('swap-horizontal', 'swap-horizontal-outline')}
      />
      <Tab.Screen
        name="Coordinates"
        component={CoordinatesScreen}
        options={createTabOptions('compass', 'compass-outline')}
      />
      <Tab.Screen
        name="Map"
        component={MapScreen}
        options={createTabOptions('map', 'map-outline')}
      />
      <Tab.Screen
        name="Places"
        component={PlacesScreen}
        options={createTabOptions('location', 'location-outline')}
      />
      <Tab.Screen
        name="Saved"
        component={SavedScreen}
        options={createTabOptions('bookmark', 'bookmark-outline')}
      />
    </Tab.Navigator>
  );
}
