import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import {
  type CoordinateFormat,
  type CoordinateParseResult,
  type DraftField,
  editDraftField,
  type GeoPoint,
  parseCoordinates,
  parseFieldPaste,
  type PointDraft,
  switchDraftFormat,
} from '@/domain/geo';
import { useAppDispatch, useAppSelector } from '@/stores/hooks';
import {
  type PointId,
  type PointOrigin,
  selectPointEntry,
  setDraft,
  setPoint,
} from '@/stores/pointsSlice';

import { type DeviceLocation, useLocation } from './useLocation';
import { useSystemActions } from './useSystemActions';

/** An attempt to fill all fields at once that has not produced a point. */
type FillAttempt = { status: 'locating' } | Exclude<CoordinateParseResult, { status: 'ok' }>;

export interface PointInputController {
  pointId: PointId;
  draft: PointDraft;
  origin?: PointOrigin;
  attempt: FillAttempt | null;
  isLocating: boolean;
  location: DeviceLocation;
  changeDraft: (draft: PointDraft) => void;
  changeField: (field: DraftField, text: string) => void;
  changeFormat: (format: CoordinateFormat) => void;
  choosePoint: (point: GeoPoint) => void;
  pastePoint: () => void;
  toggleLocating: () => void;
  cancelAttempt: () => void;
}

/** The state and the handlers of one point input. */
export function usePointInput(pointId: PointId): PointInputController {
  const dispatch = useAppDispatch();
  const { pasteText } = useSystemActions();
  const isFocused = useIsFocused();
  const { draft, origin } = useAppSelector((state) => selectPointEntry(state, pointId));

  // An attempt applies to one draft, so any change of the point ends it, including a swap or Undo.
  const [pending, setPending] = useState<{ attempt: FillAttempt; draft: PointDraft } | null>(null);
  if (pending && (pending.draft !== draft || !isFocused)) setPending(null);

  const isLocating = pending?.attempt.status === 'locating';
  const location = useLocation(isLocating);
  const { position } = location;
  useEffect(() => {
    if (!isLocating || !position || position.isStale) return;
    dispatch(setPoint({ pointId, point: position.fix, origin: { kind: 'fix', position } }));
  }, [dispatch, isLocating, pointId, position]);

  function changeDraft(nextDraft: PointDraft): void {
    dispatch(setDraft({ pointId, draft: nextDraft }));
  }

  function choosePoint(point: GeoPoint): void {
    dispatch(setPoint({ pointId, point }));
  }

  function applyPaste(result: CoordinateParseResult): void {
    if (result.status === 'ok') choosePoint(result.point);
    else setPending({ attempt: result, draft });
  }

  // TextInput re-renders itself after each change and restores `value`, removing a refused paste.
  function changeField(field: DraftField, text: string): void {
    const result = parseFieldPaste(draft, field, text);
    if (result) applyPaste(result);
    else changeDraft(editDraftField(draft, field, text));
  }

  function changeFormat(format: CoordinateFormat): void {
    const nextDraft = switchDraftFormat(draft, format);
    setPending(pending && { ...pending, draft: nextDraft });
    changeDraft(nextDraft);
  }

  return {
    pointId,
    draft,
    origin,
    attempt: pending?.attempt ?? null,
    isLocating,
    location,
    changeDraft,
    changeField,
    changeFormat,
    choosePoint,
    pastePoint: () => pasteText((text) => applyPaste(parseCoordinates(text))),
    toggleLocating: () =>
      setPending(isLocating ? null : { attempt: { status: 'locating' }, draft }),
    cancelAttempt: () => setPending(null),
  };
}
