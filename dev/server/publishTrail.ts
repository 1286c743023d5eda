import { setTimeout as sleep } from 'node:timers/promises';
import type { ApiClient } from '@glimmerlane/mobile/src/api/ApiClient';

const POLL_INTERVAL_MS = 250;

/** Resolves when the new version is live. */
export async function publishAndWait(api: ApiClient, trailId: string): Promise<void> {
  let draft = await api.publishTrail(trailId);
  while (draft.publishJob?.state === 'building') {
    await sleep(POLL_INTERVAL_MS);
    draft = await api.getDraft(trailId);
  }
  if (draft.publishJob?.state !== 'succeeded') {
    throw new Error(`Publishing trail ${trailId} failed: ${draft.publishJob?.failureMessage}`);
  }
}
