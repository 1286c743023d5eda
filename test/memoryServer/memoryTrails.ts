import { isDeepStrictEqual } from 'node:util';
import type { DraftInput } from '@glimmerlane/core/model/draft';
import { applyDraftInput, toTrailDraft } from '@glimmerlane/core/rules/drafting';
import type { DraftDocument } from '@glimmerlane/core/rules/drafting';
import type { PackWithContents } from './memoryPacks';
import type { MemoryState, MemoryTrail } from './memoryState';

export function getDraft({ document, latestInput, ownerId, packs, ...metadata }: MemoryTrail) {
  return toTrailDraft(metadata, document);
}

export function insertTrail(
  state: MemoryState,
  id: string,
  ownerId: string | null,
  input: DraftInput,
) {
  const trail: MemoryTrail = {
    id,
    ownerId,
    status: 'draft',
    votingState: 'notStarted',
    revision: 1,
    packVersion: 0,
    hasUnpublishedChanges: true,
    publishJob: null,
    updatedAt: new Date().toISOString(),
    document: applyDraftInput(null, input),
    latestInput: input,
    packs: new Map(),
  };
  state.trails.set(id, trail);
  return trail;
}

export function saveDocument(trail: MemoryTrail, document: DraftDocument, input?: DraftInput) {
  trail.hasUnpublishedChanges ||= !isDeepStrictEqual(document, trail.document);
  trail.document = document;
  trail.latestInput = input;
  trail.revision += 1;
  trail.updatedAt = new Date().toISOString();
}

export function commitPack(
  state: MemoryState,
  trail: MemoryTrail,
  { pack, contents }: PackWithContents,
) {
  const { packVersion } = pack;
  for (const [url, content] of contents) state.packFiles.set(url, content);
  trail.packs.set(packVersion, pack);
  trail.packVersion = packVersion;
  trail.status = 'published';
  trail.hasUnpublishedChanges = false;
  trail.publishJob = { state: 'succeeded', packVersion, progress: 1, failureMessage: null };
}
