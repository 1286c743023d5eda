import { beginSession, endSession } from '@glimmerlane/mobile/src/state/session/sessionThunks';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { REFUSAL_MESSAGE } from '../../memoryServer/faults';
import { toSampleLocation } from '../../support/sampleStreets';
import { createRoutedTrail, registerUser } from '../../support/testClient';
import { fillField, findButton, pressButton } from '../support/screenSteps';
import { setUpOrganiser } from './organiserFixture';
import { openTrailEditor, pressMap } from './organiserScreens';

const fixture = setUpOrganiser();
const SECOND_STOP_POINT = [212, 80];

async function openSection(name: RegExp) {
  const phone = await openTrailEditor(fixture, await createRoutedTrail(fixture.owner));
  await pressButton(name);
  return phone;
}

function listStopNames(phone) {
  return phone.getDraft().content.stops.map(stop => stop.name);
}

test('an invalid name is stored, with its error beside the field', async () => {
  const phone = await openSection(/^Details/);

  await fillField('Trail name', 'Iv');

  expect(screen.getByRole('alert')).toHaveTextContent('Use at least 3 characters');
  await waitFor(() =>
    expect(phone.controls.disk.records.get(`localDraft:${phone.trailId}`)).toContain('"name":"Iv"'),
  );
});

describe('the map', () => {
  test('a press adds a stop, which makes the route stale', async () => {
    const phone = await openSection(/^Stops and route/);

    await pressMap([0, 100]);

    expect(phone.getDraft().content.stops).toHaveLength(4);
    expect(await findButton('Update the route')).toBeEnabled();
  });

  test('a pin can be moved by a few metres', async () => {
    const phone = await openSection(/^Stops and route/);
    await pressMap(SECOND_STOP_POINT);

    await pressButton('Move the pin');
    await pressMap([212, 83]);

    const { lat } = phone.getDraft().content.stops[1].location;
    expect(lat).toBeCloseTo(toSampleLocation([212, 83]).lat, 6);
  });

  test('a stop is removed only after confirmation', async () => {
    const phone = await openSection(/^Stops and route/);
    await pressMap(SECOND_STOP_POINT);

    await pressButton('Remove stop');
    expect(listStopNames(phone)).toHaveLength(3);
    await pressButton('Remove');

    expect(listStopNames(phone)).toEqual(['House 1', 'House 3']);
  });

  test('the radius changes in steps of 5 m', async () => {
    const phone = await openSection(/^Stops and route/);
    await pressMap(SECOND_STOP_POINT);

    await pressButton('Larger radius');

    expect(phone.getDraft().content.stops[1].radiusM).toBe(30);
  });

  test('a radius that the route widened is reported', async () => {
    const trail = await createRoutedTrail(fixture.owner);
    // The in-memory server routes through the pins, so it never widens one by itself.
    const { stops, route } = fixture.server.state.trails.get(trail.id).document;
    stops[1].radiusM = 40;
    route.stopSnaps[1].widenedFromRadiusM = 25;
    await openTrailEditor(fixture, trail);

    await pressButton(/^Stops and route/);

    expect(await screen.findByText(/^We widened the radius of House 2/)).toBeVisible();
  });

  test('typing in a stop does not render the map below it', async () => {
    await openSection(/^Stops and route/);
    await pressMap(SECOND_STOP_POINT);
    const map = screen.getByTestId('map');
    await pressButton(/House 2/);
    const { overlays } = map.props;

    await fillField('Stop name', 'The Old Forge');

    expect(map.props.overlays).toBe(overlays);
  });
});

describe('reordering', () => {
  test('an arrow in the list moves a stop by one', async () => {
    const phone = await openSection(/^Stops and route/);
    await pressButton('Stops');

    await pressButton('Move House 3 earlier');

    expect(listStopNames(phone)).toEqual(['House 1', 'House 3', 'House 2']);
  });

  test('a stop can be given any number', async () => {
    const phone = await openSection(/^Stops and route/);
    await pressMap([60, 12]);
    await pressButton(/House 1/);

    await pressButton('Change its number');
    await fillField('New stop number', '3');
    await pressButton('Move the stop');

    expect(listStopNames(phone)).toEqual(['House 2', 'House 3', 'House 1']);
  });
});

test('a stop’s fields are saved on the server', async () => {
  const phone = await openSection(/^Stops and route/);
  await pressMap(SECOND_STOP_POINT);
  await pressButton(/House 2/);
  await pressButton('Next stop');

  await fillField('Look out for', 'A robin');
  await fillField('About the display', 'Made by Gran');
  await fillField('Story chapter', 'Once upon a time');
  fireEvent.press(screen.getByRole('switch', { name: /Photo point/ }));

  await phone.waitForStatus('saved');
  expect((await fixture.owner.getDraft(phone.trailId)).stops[2]).toMatchObject({
    lookFor: 'A robin',
    about: 'Made by Gran',
    chapterText: 'Once upon a time',
    isPhotoPoint: true,
  });
});

test('a letter can be assigned to another stop', async () => {
  const phone = await openSection(/^Magic word and treat/);

  await pressButton(/House 1/);
  fireEvent.press(await screen.findByRole('radio', { name: /House 3/ }));

  expect(phone.getDraft().content.stops.map(stop => stop.letterIndex)).toEqual([2, 1, 0]);
});

describe('guide lines', () => {
  async function editFinishLine(text) {
    const phone = await openSection(/^Guide lines/);
    await pressButton(/^Finish/);
    await fillField('Santa says', text);
    return phone;
  }

  test('Listen plays the text as typed', async () => {
    const { controls, services } = await editFinishLine('Goodnight, Worrick!');
    // The in-memory server has no speech.
    jest
      .spyOn(services.api, 'synthesizeLine')
      .mockImplementation(async (_trailId, guide, text) => ({
        mp3Base64: btoa(`${guide}: ${text}`),
        durationMs: 2000,
      }));

    await pressButton('Listen');

    await findButton('Stop');
    const playedClip = controls.disk.files.get(controls.currentClip.path);
    expect(playedClip.toString()).toBe('santa: Goodnight, Worrick!');
  });

  test('an edit is saved and survives a new route', async () => {
    const phone = await editFinishLine('Goodnight, Worrick!');
    await phone.waitForStatus('saved');

    const { guideLines } = await fixture.owner.generateRoute(phone.trailId);

    expect(guideLines.map(line => line.text)).toContain('Goodnight, Worrick!');
  });
});

describe('refusals', () => {
  test('a 403 shows the server’s message', async () => {
    const phone = await openTrailEditor(fixture, await createRoutedTrail(fixture.owner));
    fixture.server.addFault({ request: 'PUT', refuse: 'forbidden' });

    act(() => phone.updateTrail({ name: 'Refused name' }));

    expect(await screen.findByText(new RegExp(REFUSAL_MESSAGE))).toBeVisible();
  });

  test('a 409 offers both versions', async () => {
    const trail = await createRoutedTrail(fixture.owner);
    const phone = await openTrailEditor(fixture, trail);
    await fixture.owner.saveDraft(trail.id, { ...trail, name: 'Remote name' });
    act(() => phone.updateTrail({ name: 'Local name' }));

    await pressButton('Choose a version');
    expect(await screen.findByText('Local name · 3 stops')).toBeVisible();
    expect(screen.getByText('Name')).toBeVisible();
    await pressButton('Use the other one');

    expect(await screen.findByText('Remote name')).toBeVisible();
  });

  test('an open editor hides the draft when another account signs in', async () => {
    const phone = await openSection(/^Details/);
    const { token } = await registerUser(fixture.server.url);

    await act(() => phone.dispatch(endSession('expired')));
    await act(() => phone.dispatch(beginSession(token)));

    const options = { includeHiddenElements: true };
    expect(screen.queryByDisplayValue('Holly Lane Lights', options)).toBeNull();
    expect(screen.queryByText('Holly Lane Lights', options)).toBeNull();
  });
});
