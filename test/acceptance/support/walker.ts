import { getPointAt, measureLine } from '@glimmerlane/core/geo/measuredLine';
import { toLatLng } from '@glimmerlane/core/geo/projection';
import { formatTrailLink } from '@glimmerlane/core/rules/trailCode';
import type { Phone } from './phone';

const STEP_M = 1.2;
const READING_INTERVAL_MS = 1000;

/** Feeds a phone one reading for each simulated second of a walk along a pack's route. */
export function createWalker(phone: Phone, pack) {
  const route = measureLine(pack.routeGeometry.coordinates);
  let routeM = 0;
  let timeMs = 0;

  /** `points` are in the route's projection. */
  async function visitPoints(points) {
    const readings = points.map(point => {
      timeMs = Math.max(Date.now(), timeMs + READING_INTERVAL_MS);
      return { ...toLatLng(route.projection.unproject(point)), accuracyM: 5, timeMs };
    });
    await phone.page.evaluate(async queuedReadings => {
      const { activity, events } = window.simulator;
      for (const reading of queuedReadings) {
        events.emit('reading', reading);
        // A real walker is slow enough to hear each line out.
        while (activity.getState().isPlayingSound) {
          await new Promise(resolve => setTimeout(resolve, 5));
        }
      }
    }, readings);
  }

  return {
    route,
    visitPoints,
    /** Walks forwards or backwards to a distance along the route. */
    async walkTo(targetM: number) {
      const stepCount = Math.max(1, Math.ceil(Math.abs(targetM - routeM) / STEP_M));
      const points = Array.from({ length: stepCount }, (_, index) =>
        getPointAt(route, routeM + ((targetM - routeM) * (index + 1)) / stepCount),
      );
      routeM = targetM;
      await visitPoints(points);
    },
  };
}

export function getLatestWalk(phone: Phone) {
  return phone.page.evaluate(() => Object.values(window.runtime.store.getState().walks).at(-1));
}

export function getInstalledPack(phone: Phone) {
  return phone.page.evaluate(() =>
    Object.values(window.runtime.store.getState().packs.manifests).at(-1),
  );
}

/** Opens a trail, chooses the guide and taps Start walk. Resolves when Walk is showing. */
export async function startWalk(phone: Phone, trailId: string, guide = 'santa') {
  await phone.openLink(formatTrailLink(trailId));
  await phone.page.getByRole('radio', { name: new RegExp(guide, 'i') }).click();
  await phone.tapButton('Start walk');
  await phone.getButton('Pause').waitFor();
  const pack = await getInstalledPack(phone);
  return { pack, walker: createWalker(phone, pack) };
}

/** Waits for the stop's Stop Arrived page and taps Continue. */
export async function continueFromStop(phone: Phone, stop) {
  await phone.page.getByRole('heading', { name: stop.name, exact: true }).waitFor();
  await phone.tapButton('Continue');
}
