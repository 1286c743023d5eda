import { fireEvent, screen } from '@testing-library/react-native';
import { sampleProjection } from '../../support/samplePack';
import { renderRuntime } from '../support/renderApp';
import { createDraftDriver, startOwnerRuntime } from './organiserFixture';

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** `point` is in metres from the sample town's origin. */
export async function pressMap(point: [number, number]) {
  const map = await screen.findByTestId('map');
  fireEvent(map, 'press', sampleProjection.unproject(point));
}

export async function openOrganiseTab(runtime) {
  await renderRuntime(runtime);
  fireEvent.press(screen.getByLabelText(/^Organise, tab/));
  return runtime;
}

/** Renders the app as the trail's owner, on the trail's overview. */
export async function openTrailEditor(fixture, trail) {
  const runtime = await openOrganiseTab(await startOwnerRuntime(fixture));
  await pressButton(new RegExp(trail.name));
  await screen.findByText('Build your trail');
  return createDraftDriver(runtime, trail.id);
}
