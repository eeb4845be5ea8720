import { combineReducers, type Reducer } from '@reduxjs/toolkit';

import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

import { converterPersistence, converterSlice } from './converterSlice';
import { favoriteUnitsPersistence, favoriteUnitsSlice } from './favoriteUnitsSlice';
import { geoToolsSlice } from './geoToolsSlice';
import { persistSlice } from './persistence/persistSlice';
import { placesPersistence, placesSlice } from './placesSlice';
import { pointsSlice } from './pointsSlice';
import { preferencesPersistence, preferencesSlice } from './preferencesSlice';
import { savedConversionsPersistence, savedConversionsSlice } from './savedConversionsSlice';
import { storageStatusSlice } from './storageStatusSlice';

export interface RootState {
  converter: ReturnType<typeof converterSlice.reducer>;
  favoriteUnits: ReturnType<typeof favoriteUnitsSlice.reducer>;
  geoTools: ReturnType<typeof geoToolsSlice.reducer>;
  places: ReturnType<typeof placesSlice.reducer>;
  points: ReturnType<typeof pointsSlice.reducer>;
  preferences: ReturnType<typeof preferencesSlice.reducer>;
  savedConversions: ReturnType<typeof savedConversionsSlice.reducer>;
  storageStatus: ReturnType<typeof storageStatusSlice.reducer>;
}

export function createRootReducer(storage: KeyValueStorage): Reducer<RootState> {
  return combineReducers({
    converter: persistSlice(converterSlice.reducer, converterPersistence, storage),
    favoriteUnits: persistSlice(favoriteUnitsSlice.reducer, favoriteUnitsPersistence, storage),
    geoTools: geoToolsSlice.reducer,
    places: persistSlice(placesSlice.reducer, placesPersistence, storage),
    points: pointsSlice.reducer,
    preferences: persistSlice(preferencesSlice.reducer, preferencesPersistence, storage),
    savedConversions: persistSlice(
      savedConversionsSlice.reducer,
      savedConversionsPersistence,
      storage,
    ),
    storageStatus: storageStatusSlice.reducer,
  });
}
