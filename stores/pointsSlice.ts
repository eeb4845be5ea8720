import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  createDraftFromPoint,
  createEmptyDraft,
  type GeoPoint,
  getDraftPoint,
  isDraftEmpty,
  isSamePoint,
  type PointDraft,
} from '@/domain/geo';
import type { Position } from '@/domain/location';

export const TOOL_POINT_IDS = ['A', 'B'] as const;

export type ToolPointId = (typeof TOOL_POINT_IDS)[number];
export type PointId = ToolPointId | 'coordinates';

/** Where a point came from. It is discarded when the point is edited. */
export type PointOrigin =
  | { kind: 'place'; name: string } // `name` is the provider's data and needs its attribution
  | { kind: 'pin'; name: string }
  | { kind: 'fix'; position: Position };

interface PointEntry {
  draft: PointDraft;
  origin?: PointOrigin;
}

type PointEntries = Record<PointId, PointEntry>;

const initialState: PointEntries = {
  coordinates: { draft: createEmptyDraft() },
  A: { draft: createEmptyDraft() },
  B: { draft: createEmptyDraft() },
};

function hasPoint({ draft }: PointEntry, point: GeoPoint): boolean {
  const draftPoint = getDraftPoint(draft);
  return draftPoint !== null && isSamePoint(draftPoint, point);
}

/** The point inputs. They can hold the user's position, so this slice is never persisted. */
export const pointsSlice = createSlice({
  name: 'points',
  initialState,
  reducers: {
    setDraft(state, { payload }: PayloadAction<{ pointId: PointId; draft: PointDraft }>) {
      const entry = state[payload.pointId];
      entry.draft = payload.draft;
      if (payload.draft.sourcePoint === null) delete entry.origin;
    },
    setPoint(
      state,
      { payload }: PayloadAction<{ pointId: PointId; point: GeoPoint; origin?: PointOrigin }>,
    ) {
      const { pointId, point, origin } = payload;
      state[pointId] = { draft: createDraftFromPoint(point, state[pointId].draft.format), origin };
    },
    clearPoints(state, { payload: pointIds }: PayloadAction<readonly PointId[]>) {
      for (const pointId of pointIds) {
        state[pointId] = { draft: createEmptyDraft(state[pointId].draft.format) };
      }
    },
    restorePoints: (state, { payload }: PayloadAction<Partial<PointEntries>>) => ({
      ...state,
      ...payload,
    }),
    swapToolPoints(state) {
      [state.A, state.B] = [state.B, state.A];
    },
  },
  selectors: {
    selectPointEntry: (state, pointId: PointId) => state[pointId],
    selectPoint: createSelector(
      (state: PointEntries, pointId: PointId) => state[pointId].draft,
      getDraftPoint,
    ),
    selectHasInput: (state, pointIds: readonly PointId[]) =>
      pointIds.some((pointId) => !isDraftEmpty(state[pointId].draft)),
    /** The input that receives `point`: one that already holds it, else an empty one, else B. */
    selectDestinationId: (state, point: GeoPoint): ToolPointId =>
      TOOL_POINT_IDS.find((pointId) => hasPoint(state[pointId], point)) ??
      TOOL_POINT_IDS.find((pointId) => isDraftEmpty(state[pointId].draft)) ??
      'B',
    selectWouldOverwrite: (state, pointId: PointId, point: GeoPoint) =>
      !isDraftEmpty(state[pointId].draft) && !hasPoint(state[pointId], point),
  },
});

export const { setDraft, setPoint, clearPoints, restorePoints, swapToolPoints } =
  pointsSlice.actions;
export const {
  selectPointEntry,
  selectPoint,
  selectHasInput,
  selectDestinationId,
  selectWouldOverwrite,
} = pointsSlice.selectors;
