import { availableParallelism } from 'node:os';
import { performance } from 'node:perf_hooks';
import { clamp } from '@glimmerlane/core/geo/plane';
import PQueue from 'p-queue';

/** A thread holds about 70 MB, so there are few. */
const MAX_THREAD_COUNT = 3;
const LOAD_SAMPLE_MS = 250;
/** A publish alone keeps the event loop about 10% busy. */
const BUSY_UTILIZATION = 0.25;

export const THREAD_COUNT = Math.min(availableParallelism(), MAX_THREAD_COUNT);
const BUSY_THREAD_COUNT = clamp(availableParallelism() - 1, 1, MAX_THREAD_COUNT);

/** Uses every thread on a quiet server, and leaves one core free while requests keep it busy. */
export function createSynthesisQueue(): PQueue {
  const queue = new PQueue({ concurrency: THREAD_COUNT });
  let sampleStart = performance.eventLoopUtilization();

  queue.on('completed', () => {
    const { active, idle, utilization } = performance.eventLoopUtilization(sampleStart);
    if (active + idle < LOAD_SAMPLE_MS) return;
    sampleStart = performance.eventLoopUtilization();
    queue.concurrency = utilization > BUSY_UTILIZATION ? BUSY_THREAD_COUNT : THREAD_COUNT;
  });
  return queue;
}
