import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { GeoPoint, RandomForm, RandomRequest } from '@/domain/geo';

import { clearPoints, swapToolPoints, type ToolPointId } from './pointsSlice';

/** In display order. */
export const GEO_TOOL_IDS = ['antipode', 'distance', 'random'] as const;

export type GeoToolId = (typeof GEO_TOOL_IDS)[number];

interface RandomResult {
  request: RandomRequest;
  points: GeoPoint[];
}

interface GeoToolsState {
  toolId: GeoToolId;
  /** The input of the tools that take one point. */
  activePointId: ToolPointId;
  randomForm: RandomForm;
  randomResult: RandomResult | null;
}

const initialState: GeoToolsState = {
  toolId: 'distance',
  activePointId: 'A',
  randomForm: { countText: '10', regionKind: 'global', radiusText: '10', radiusUnit: 'km' },
  randomResult: null,
};

/** Never persisted, since the center of `randomResult` can be the user's position. */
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
    selectRandomForm: (state) => state.randomForm,
    selectRandomResult: (state) => state.randomResult,
  },
});

export const { setToolId, activatePoint, updateRandomForm, setRandomResult } =
  geoToolsSlice.actions;
export const { selectToolId, selectActivePointId, selectRandomForm, selectRandomResult } =
  geoToolsSlice.selectors;
