import { fireEvent, screen } from '@testing-library/react-native';
import { sampleProjection } from '../../support/samplePack';
import { renderRuntime } from '../support/renderApp';
import { openTab, pressButton } from '../support/screenSteps';
import { createDraftDriver, startOwnerRuntime } from './organiserFixture';

/** `point` is in metres from the sample town's origin. */
export async function pressMap(point: [number, number]) {
  const map = await screen.findByTestId('map');
  fireEvent(map, 'press', sampleProjection.unproject(point));
}

export async function openOrganiseTab(runtime) {
  await renderRuntime(runtime);
  await openTab('Organise');
  return runtime;
}

/** Renders the app as the trail's owner, on the trail's overview. */
export async function openTrailEditor(fixture, trail) {
  const runtime = await openOrganiseTab(await startOwnerRuntime(fixture));
  await pressButton(new RegExp(trail.name));
  await screen.findByText('Build your trail');
  return createDraftDriver(runtime, trail.id);
}
