import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { GeoPoint, RandomForm, RandomRequest } from '@/domain/geo';

import { clearPoints, swapToolPoints, type ToolPointId } from './pointsSlice';

/** In display order. */
export const GEO_TOOL_IDS = ['reverse', 'antipode', 'distance', 'random'] as const;

export type GeoToolId = (typeof GEO_TOOL_IDS)[number];

interface RandomResult {
  request: RandomRequest;
  points: GeoPoint[];
}

interface GeoToolsState {
  toolId: GeoToolId;
  /** The input of the tools that take one point. */
  activePointId: ToolPointId;
  /** The point whose address the user requested. Reverse sends no other point to the provider. */
  lookupPoint: GeoPoint | null;
  randomForm: RandomForm;
  randomResult: RandomResult | null;
}

const initialState: GeoToolsState = {
  toolId: 'distance',
  activePointId: 'A',
  lookupPoint: null,
  randomForm: { countText: '10', regionKind: 'global', radiusText: '10', radiusUnit: 'km' },
  randomResult: null,
};

/** Never persisted, since `lookupPoint` and `randomResult` can hold the user's position. */
export const geoToolsSlice = createSlice({
  name: 'geoTools',
  initialState,
  reducers: {
    setToolId(state, { payload }: PayloadAction<GeoToolId>) {
      state.toolId = payload;
    },
    /** Makes a point the input of the current tool. */
    activatePoint(state, { payload }: PayloadAction<ToolPointId>) {
      state.activePointId = payload;
      if (state.toolId === 'random') state.randomForm.regionKind = 'cap';
    },
    setLookupPoint(state, { payload }: PayloadAction<GeoPoint | null>) {
      state.lookupPoint = payload;
    },
    updateRandomForm(state, { payload }: PayloadAction<Partial<RandomForm>>) {
      Object.assign(state.randomForm, payload);
    },
    setRandomResult(state, { payload }: PayloadAction<RandomResult>) {
      state.randomResult = payload;
    },
  },
  extraReducers(builder) {
    builder
      .addCase(swapToolPoints, (state) => {
        state.activePointId = state.activePointId === 'A' ? 'B' : 'A';
      })
      .addCase(clearPoints, (state, { payload: pointIds }) => {
        if (pointIds.includes('B')) state.activePointId = 'A';
      });
  },
  selectors: {
    selectToolId: (state) => state.toolId,
    selectActivePointId: (state) => state.activePointId,
    selectLookupPoint: (state) => state.lookupPoint,
    selectRandomForm: (state) => state.randomForm,
    selectRandomResult: (state) => state.randomResult,
  },
});

export const { setToolId, activatePoint, setLookupPoint, updateRandomForm, setRandomResult } =
  geoToolsSlice.actions;
export const {
  selectToolId,
  selectActivePointId,
  selectLookupPoint,
  selectRandomForm,
  selectRandomResult,
} = geoToolsSlice.selectors;
