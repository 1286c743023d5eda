import { act } from '@testing-library/react-native';
import { createUuid, SAMPLE_TRAIL_ID } from '../../support/samplePack';
import { installPack } from './installPack';
import { renderRuntime } from './renderApp';
import { pressButton } from './screenSteps';
import { startRuntime } from './startRuntime';

/** Renders the app during an active walk of the sample trail, which opens it on Walk. */
export async function renderActiveWalk(runtimeOptions = {}, packOptions = {}) {
  const runtime = await startRuntime(runtimeOptions);
  await installPack(runtime, packOptions);
  const walkId = await runtime.walkController.startWalk({
    trailId: SAMPLE_TRAIL_ID,
    packVersion: 1,
    guide: 'santa',
  });
  await renderRuntime(runtime);

  function tickStops(...orders) {
    return act(async () =>
      orders.forEach(order => runtime.walkController.tickStop(walkId, createUuid(order))),
    );
  }

  return {
    ...runtime,
    walkId,
    tickStops,
    getWalk: () => runtime.store.getState().walks[walkId],
    async visitStops(...orders) {
      for (const order of orders) {
        await tickStops(order);
        await pressButton('Continue');
      }
    },
  };
}
