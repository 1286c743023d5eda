import type { TrailDraft } from '@glimmerlane/core/model/draft';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ApiClient } from '@glimmerlane/mobile/src/api/ApiClient';

/** The interval grows, so a short build is seen at once and a long one is not slowed by polling. */
const POLL_INTERVAL_STEP_MS = 10;
const MAX_POLL_INTERVAL_MS = 250;

/** Resolves with the draft once its publish job has ended, in success or failure. */
export async function waitForPublishJob(api: ApiClient, trailId: string): Promise<TrailDraft> {
  for (let pollCount = 1; ; pollCount++) {
    const draft = await api.getDraft(trailId);
    if (draft.publishJob?.state !== 'building') return draft;
    await sleep(Math.min(pollCount * POLL_INTERVAL_STEP_MS, MAX_POLL_INTERVAL_MS));
  }
}

/** Resolves with the draft once the new version is live. Rejects if the build fails. */
export async function publishAndWait(api: ApiClient, trailId: string): Promise<TrailDraft> {
  await api.publishTrail(trailId);
  const draft = await waitForPublishJob(api, trailId);
  if (draft.publishJob?.state !== 'succeeded') {
    throw new Error(`Publishing trail ${trailId} failed: ${draft.publishJob?.failureMessage}`);
  }
  return draft;
}
