import type { NavigatorScreenParams } from '@react-navigation/native';

import type { MapPin } from '@/domain/map';
import type { Place } from '@/domain/places';
import type { UnitSide } from '@/stores/converterSlice';

export type TabParamList = {
  Convert: undefined;
  Coordinates: undefined;
  Map: MapPin | undefined;
  Places: undefined;
  Saved: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
  UnitPicker: { side: UnitSide };
  RenameConversion: { id: string; label: string };
  GeoTools: undefined;
  PlaceDetail: { place: Place };
  AboutSources: undefined;
};

// Types `useNavigation()` in the layers that may not import this file.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
