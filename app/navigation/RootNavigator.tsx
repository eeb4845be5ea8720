import {
  DarkTheme,
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { type ColorScheme, PALETTES } from '@/constants/theme';
import { useReducedMotion } from '@/context/ReducedMotionContext';
import { useTheme } from '@/context/ThemeContext';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { AboutSourcesScreen } from '../screens/AboutSourcesScreen';
import { GeoToolsScreen } from '../screens/GeoToolsScreen';
import { PlaceDetailScreen } from '../screens/PlaceDetailScreen';
import { RenameConversionScreen } from '../screens/RenameConversionScreen';
import { UnitPickerScreen } from '../screens/UnitPickerScreen';

const Stack = createNativeStackNavigator<RootStackParamList>();

const NAVIGATION_THEMES: Record<ColorScheme, Theme> = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: PALETTES.light.background },
  },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: PALETTES.dark.background } },
};

export function RootNavigator({ initialState }: { initialState?: InitialState }): ReactElement {
  const { colorScheme } = useTheme();
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <NavigationContainer theme={NAVIGATION_THEMES[colorScheme]} initialState={initialState}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="UnitPicker"
          component={UnitPickerScreen}
          options={{ presentation: 'modal' }}
        />
        <Stack.Screen
          name="RenameConversion"
          component={RenameConversionScreen}
          options={{ presentation: 'transparentModal', animation: 'fade' }}
        />
        <Stack.Screen name="GeoTools" component={GeoToolsScreen} />
        <Stack.Screen name="PlaceDetail" component={PlaceDetailScreen} />
        <Stack.Screen name="AboutSources" component={AboutSourcesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
