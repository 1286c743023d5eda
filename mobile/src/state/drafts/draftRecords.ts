import { workingCopySchema } from '@glimmerlane/core/editing/workingCopy';
import { ownedTrailSchema, trailDraftSchema } from '@glimmerlane/core/model/draft';
import type { OwnedTrail, TrailDraft } from '@glimmerlane/core/model/draft';
import { z } from 'zod';
import type { RecordFormat } from '../../storage/recordStore';

const localDraftSchema = z.object({ ownerId: z.string(), workingCopy: workingCopySchema });
export type LocalDraft = z.infer<typeof localDraftSchema>;

export const LOCAL_DRAFT_FORMAT: RecordFormat<LocalDraft> = {
  name: 'localDraft',
  version: 1,
  schema: localDraftSchema,
};

/** A separate record, so that a keystroke does not rewrite the route and the guide lines. */
export const SERVER_DRAFT_FORMAT: RecordFormat<TrailDraft> = {
  name: 'serverDraft',
  version: 1,
  schema: trailDraftSchema,
};

export const OWNED_TRAILS_FORMAT: RecordFormat<OwnedTrail[]> = {
  name: 'ownedTrails',
  version: 1,
  schema: z.array(ownedTrailSchema),
};
