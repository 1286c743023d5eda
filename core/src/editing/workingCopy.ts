import { z } from 'zod';
import type { TrailDraft } from '../model/draft';
import { draftContentSchema, EMPTY_CONTENT, toDraftContent } from './draftContent';
import {
  applyFittedRadii,
  isContentSaved,
  omitSavedLineTexts,
  rebaseContent,
} from './rebaseContent';
import type { DraftUpdate } from './rebaseContent';

/** One device's copy of a draft, and how it relates to the server's. */
export const workingCopySchema = z.object({
  content: draftContentSchema,
  /** The server revision that `content` derives from; 0 before the first save. */
  baseRevision: z.int(),
  /** True if `content` changed after the last submission. */
  isDirty: z.boolean(),
  /**
   * The content of a save that has had no reply. It is sent again unchanged, so that the device
   * can recognise its own write when the first attempt did reach the server.
   */
  submittedContent: draftContentSchema.nullable(),
  /** True if both this device and another have edited `baseRevision`. */
  hasConflict: z.boolean(),
});
export type WorkingCopy = z.infer<typeof workingCopySchema>;

/** `draft` is null for a trail that the server does not have yet. */
export function createWorkingCopy(draft: TrailDraft | null): WorkingCopy {
  return {
    content: draft ? toDraftContent(draft) : EMPTY_CONTENT,
    baseRevision: draft?.revision ?? 0,
    isDirty: false,
    submittedContent: null,
    hasConflict: false,
  };
}

export function hasUnsavedChanges(copy: WorkingCopy): boolean {
  return copy.isDirty || copy.submittedContent !== null;
}

/** True if the server cannot have any version of the draft. */
export function isNeverSent(copy: WorkingCopy): boolean {
  return copy.baseRevision === 0 && copy.submittedContent === null;
}

/** True for a new draft that was opened and left empty. */
export function isDraftUnused(copy: WorkingCopy): boolean {
  const { name, description, magicWord, treatText, stops } = copy.content;
  const isBlank = [name, description, magicWord, treatText].every(text => text.trim() === '');
  return isNeverSent(copy) && isBlank && stops.length === 0;
}

export function beginSubmission(copy: WorkingCopy): WorkingCopy {
  if (copy.submittedContent) return copy;
  return { ...copy, isDirty: false, submittedContent: copy.content };
}

/** Text stays as typed: the server's trimmed version must not replace it mid-sentence. */
export function confirmSubmission(copy: WorkingCopy, update: DraftUpdate): WorkingCopy {
  const submittedContent = copy.submittedContent ?? copy.content;
  const content = {
    ...applyFittedRadii(copy.content, submittedContent.stops, update),
    lineTexts: omitSavedLineTexts(copy.content, submittedContent, update),
  };
  return { ...copy, content, baseRevision: update.latestDraft.revision, submittedContent: null };
}

export function cancelSubmission(copy: WorkingCopy): WorkingCopy {
  return { ...copy, isDirty: true, submittedContent: null };
}

function isSubmissionSaved({ submittedContent }: WorkingCopy, update: DraftUpdate): boolean {
  if (submittedContent === null) return false;
  const expectedContent = applyFittedRadii(submittedContent, submittedContent.stops, update);
  return isContentSaved(expectedContent, update.latestDraft);
}

/** Updates `copy` for any reply other than the one to its own submission. */
export function reconcileWorkingCopy(copy: WorkingCopy, update: DraftUpdate): WorkingCopy {
  const { cachedDraft, latestDraft } = update;
  if (latestDraft.revision === copy.baseRevision) return copy;
  if (isSubmissionSaved(copy, update)) return confirmSubmission(copy, update);
  if (!hasUnsavedChanges(copy)) return createWorkingCopy(latestDraft);

  const content =
    cachedDraft?.revision === copy.baseRevision ? rebaseContent(copy.content, update) : null;
  return content
    ? { ...cancelSubmission(copy), content, baseRevision: latestDraft.revision }
    : { ...cancelSubmission(copy), hasConflict: true };
}

export type ConflictChoice = 'local' | 'server';

export function resolveConflict(
  copy: WorkingCopy,
  latestDraft: TrailDraft,
  choice: ConflictChoice,
): WorkingCopy {
  return choice === 'server'
    ? createWorkingCopy(latestDraft)
    : { ...copy, baseRevision: latestDraft.revision, hasConflict: false };
}
