import { clamp } from '../geo/plane';
import type { LatLng } from '../model/geometry';
import { LIMITS } from '../model/limits';
import type { DraftContent, EditableStop } from './draftContent';
import { assignLetter, spreadLetters, updateLetters } from './letterAssignment';

export type TrailChanges = Partial<
  Pick<DraftContent, 'name' | 'description' | 'kind' | 'centre' | 'treatText'>
>;
export type StopChanges = Partial<Omit<EditableStop, 'id' | 'letterIndex'>>;

export type DraftEdit =
  | { type: 'updateTrail'; changes: TrailChanges }
  | { type: 'addStop'; stopId: string; location: LatLng }
  | { type: 'updateStop'; stopId: string; changes: StopChanges }
  | { type: 'reorderStop'; stopId: string; targetIndex: number }
  | { type: 'removeStop'; stopId: string }
  | { type: 'setWord'; magicWord: string }
  | { type: 'assignLetter'; letterIndex: number; stopId: string }
  | { type: 'spreadLetters' }
  | { type: 'setLineText'; lineId: string; text: string };

function addStop(stops: EditableStop[], id: string, location: LatLng): EditableStop[] {
  if (stops.length >= LIMITS.maxStopCount) return stops;
  const stop: EditableStop = {
    id,
    name: '',
    location,
    radiusM: LIMITS.defaultRadiusM,
    lookFor: '',
    about: '',
    isPhotoPoint: false,
    letterIndex: null,
    chapterText: '',
  };
  return [...stops, stop];
}

function updateStop(stops: EditableStop[], stopId: string, changes: StopChanges): EditableStop[] {
  return stops.map(stop => (stop.id === stopId ? { ...stop, ...changes } : stop));
}

function removeStop(stops: EditableStop[], stopId: string): EditableStop[] {
  return stops.filter(stop => stop.id !== stopId);
}

function reorderStop(stops: EditableStop[], stopId: string, targetIndex: number): EditableStop[] {
  const movedStop = stops.find(stop => stop.id === stopId);
  if (!movedStop) return stops;
  const reorderedStops = removeStop(stops, stopId);
  reorderedStops.splice(clamp(targetIndex, 0, reorderedStops.length), 0, movedStop);
  return reorderedStops;
}

function replaceStops(content: DraftContent, stops: EditableStop[]): DraftContent {
  return updateLetters(content, { ...content, stops });
}

/** An edit that names an unknown stop, or adds a stop past the limit, has no effect. */
export function applyEdit(content: DraftContent, edit: DraftEdit): DraftContent {
  switch (edit.type) {
    case 'updateTrail':
      return { ...content, ...edit.changes };
    case 'addStop':
      return replaceStops(content, addStop(content.stops, edit.stopId, edit.location));
    case 'updateStop':
      return { ...content, stops: updateStop(content.stops, edit.stopId, edit.changes) };
    case 'reorderStop':
      return replaceStops(content, reorderStop(content.stops, edit.stopId, edit.targetIndex));
    case 'removeStop':
      return replaceStops(content, removeStop(content.stops, edit.stopId));
    case 'setWord':
      return updateLetters(content, { ...content, magicWord: edit.magicWord });
    case 'assignLetter':
      return assignLetter(content, edit.letterIndex, edit.stopId);
    case 'spreadLetters':
      return spreadLetters(content);
    case 'setLineText':
      return { ...content, lineTexts: { ...content.lineTexts, [edit.lineId]: edit.text } };
  }
}
