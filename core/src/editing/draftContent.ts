import { z } from 'zod';
import type { TrailDraft } from '../model/draft';
import { latLngSchema } from '../model/geometry';
import { stopSchema } from '../model/stop';
import type { Stop } from '../model/stop';
import { trailKindSchema } from '../model/trail';

/** A stop in the editor. Its order is its index plus one, and a blank name means the default. */
const editableStopSchema = stopSchema.omit({ order: true }).extend({
  name: z.string(),
  lookFor: z.string(),
  about: z.string(),
  chapterText: z.string(),
});
export type EditableStop = z.infer<typeof editableStopSchema>;

/** What an organiser can edit. Text is kept exactly as typed, so it may not be valid yet. */
export const draftContentSchema = z.object({
  name: z.string(),
  description: z.string(),
  kind: trailKindSchema,
  centre: latLngSchema.nullable(),
  magicWord: z.string(),
  treatText: z.string(),
  stops: z.array(editableStopSchema),
  /** Replacement texts for the server's guide lines, by line id. */
  lineTexts: z.record(z.string(), z.string()),
});
export type DraftContent = z.infer<typeof draftContentSchema>;

export const EMPTY_CONTENT: DraftContent = {
  name: '',
  description: '',
  kind: 'organiser',
  centre: null,
  magicWord: '',
  treatText: '',
  stops: [],
  lineTexts: {},
};

export function getDefaultStopName(index: number): string {
  return `Stop ${index + 1}`;
}

export function getStopName(stop: Pick<EditableStop, 'name'>, index: number): string {
  return stop.name.trim() || getDefaultStopName(index);
}

export function toStop(stop: EditableStop, index: number): Stop {
  return {
    ...stop,
    order: index + 1,
    name: getStopName(stop, index),
    chapterText: stop.chapterText.trim() || null,
  };
}

function toEditableStop(stop: Stop, index: number): EditableStop {
  return {
    id: stop.id,
    // A default name stays blank, so that it follows the stop's number after a reorder.
    name: stop.name === getDefaultStopName(index) ? '' : stop.name,
    location: stop.location,
    radiusM: stop.radiusM,
    lookFor: stop.lookFor,
    about: stop.about,
    isPhotoPoint: stop.isPhotoPoint,
    letterIndex: stop.letterIndex,
    chapterText: stop.chapterText ?? '',
  };
}

export function toDraftContent(draft: TrailDraft): DraftContent {
  return {
    name: draft.name,
    description: draft.description,
    kind: draft.kind,
    centre: draft.centre,
    magicWord: draft.magicWord ?? '',
    treatText: draft.treatText ?? '',
    stops: draft.stops.map(toEditableStop),
    lineTexts: {},
  };
}
