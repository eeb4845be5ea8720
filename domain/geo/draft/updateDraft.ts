import { toggleSign } from '../../units';
import { COORDINATE_FORMATS, type CoordinateFormat } from '../formatCoordinates';
import { formatTrimmed } from '../formatNumber';
import type { Axis } from '../geoPoint';
import { evaluateDraft } from './evaluateDraft';
import {
  createDraftFromPoint,
  DRAFT_FIELDS,
  type DraftField,
  type DraftHemispheres,
  type PointDraft,
} from './pointDraft';
import { parseSingleAngle } from '../parsing/parseSingleAngle';

/**
 * Discards the source point and empties each other format that holds a complete point, since an
 * edit makes them stale. Unfinished or invalid input in another format is kept.
 */
function discardStalePoints(draft: PointDraft): PointDraft {
  const texts = { ...draft.texts };
  for (const format of COORDINATE_FORMATS) {
    if (format === draft.format) continue;
    if (evaluateDraft({ ...draft, format, sourcePoint: null }).status !== 'ok') continue;
    for (const field of DRAFT_FIELDS[format]) texts[field] = '';
  }
  return { ...draft, texts, sourcePoint: null };
}

export function editDraftField(draft: PointDraft, field: DraftField, text: string): PointDraft {
  if (draft.texts[field] === text) return draft;
  return discardStalePoints({ ...draft, texts: { ...draft.texts, [field]: text } });
}

/** Negates a decimal degrees field, as its ± button does. */
export function toggleDraftSign(draft: PointDraft, field: Axis): PointDraft {
  // Text such as "33°51′S" cannot take a sign, so it is converted to decimal degrees first.
  const angleDeg = parseSingleAngle(draft.texts[field], field);
  const text = angleDeg === null ? draft.texts[field] : formatTrimmed(angleDeg, 6);
  return editDraftField(draft, field, toggleSign(text));
}

export function setDraftHemisphere<Toggle extends keyof DraftHemispheres>(
  draft: PointDraft,
  toggle: Toggle,
  hemisphere: DraftHemispheres[Toggle],
): PointDraft {
  if (draft.hemispheres[toggle] === hemisphere) return draft;
  const hemispheres = { ...draft.hemispheres, [toggle]: hemisphere };
  return discardStalePoints({ ...draft, hemispheres });
}

/** Carries a complete point over to `format`. The input of the previous format is always kept. */
export function switchDraftFormat(draft: PointDraft, format: CoordinateFormat): PointDraft {
  const evaluation = evaluateDraft(draft);
  if (evaluation.status !== 'ok' || draft.sourcePoint !== null) return { ...draft, format };

  const nextDraft = createDraftFromPoint(evaluation.point, format);
  for (const field of DRAFT_FIELDS[draft.format]) nextDraft.texts[field] = draft.texts[field];
  // Northing 10,000,000 south is the equator, which converts back to the northern hemisphere.
  if (draft.format === 'utm') nextDraft.hemispheres.utm = draft.hemispheres.utm;
  return nextDraft;
}
