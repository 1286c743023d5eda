import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import {
  createClaimInput,
  createDraftInput,
  createPublishedTrail,
  createRoutedTrail,
  createTrailId,
} from '../../support/testClient';
import { fillField, findButton, pressButton } from '../support/screenSteps';
import { setUpOrganiser } from './organiserFixture';
import { openTrailEditor } from './organiserScreens';

const fixture = setUpOrganiser();

function setPublishJob(trail, job) {
  const defaults = { packVersion: 1, progress: 0.4, failureMessage: null };
  fixture.server.state.trails.get(trail.id).publishJob = { ...defaults, ...job };
}

describe('Publish', () => {
  test('each missing item leads to its fix', async () => {
    const input = createDraftInput({ magicWord: 'STAR' });
    await openTrailEditor(fixture, await fixture.owner.saveDraft(createTrailId(), input));
    await pressButton('Publish');
    expect(await screen.findByText('2 things to do first')).toBeVisible();

    await pressButton('Check the letters');
    await fillField('Magic word', 'ELF');
    await pressButton('Done');
    await pressButton('Make the route');
    await pressButton('Publish');

    expect(await screen.findByText('Your trail is live!')).toBeVisible();
  });

  test('a route failure blocks it and leaves the draft intact', async () => {
    const trail = await fixture.owner.saveDraft(createTrailId(), createDraftInput());
    const phone = await openTrailEditor(fixture, trail);
    const { content } = phone.getDraft();
    fixture.server.addFault({ request: /route$/, refuse: 'no_route' });
    await pressButton('Publish');

    await pressButton('Make the route');

    expect(await screen.findByText('Could not find a walking route')).toBeVisible();
    await pressButton('Close');
    expect(await findButton('Publish')).toBeDisabled();
    expect(phone.getDraft().content).toEqual(content);
  });

  test('a job shows its progress, then its failure', async () => {
    const trail = await createRoutedTrail(fixture.owner);
    setPublishJob(trail, { state: 'building' });
    await openTrailEditor(fixture, trail);
    await pressButton('Publishing…');
    expect(await screen.findByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });

    setPublishJob(trail, { state: 'failed', failureMessage: 'A line has nothing to say.' });

    expect(await screen.findByText('A line has nothing to say.')).toBeVisible();
    expect(await findButton('Try again')).toBeEnabled();
  });
});

test('Unpublish withdraws the trail', async () => {
  const trail = await createPublishedTrail(fixture.owner);
  await openTrailEditor(fixture, trail);

  await pressButton('Unpublish');
  await pressButton('Yes, unpublish');

  expect(await screen.findByText('Draft')).toBeVisible();
  await expect(fixture.owner.getTrail(trail.id)).rejects.toThrow('Trail not found');
});

test('the poster is shared as a PDF file', async () => {
  const trail = await createPublishedTrail(fixture.owner);
  const { controls, services } = await openTrailEditor(fixture, trail);
  // The in-memory server has no poster.
  jest.spyOn(services.api, 'getPoster').mockResolvedValue({ pdfBase64: btoa('%PDF-1.7') });
  await pressButton(/^Poster and code/);

  await pressButton('Print or share the poster');

  await waitFor(() => expect(controls.sharedFiles).toHaveLength(1));
  const [{ path, mimeType }] = controls.sharedFiles;
  expect(mimeType).toBe('application/pdf');
  expect(controls.disk.files.get(path).toString()).toBe('%PDF-1.7');
});

test('Voting Control opens voting, then closes it with the counts', async () => {
  const trail = await createPublishedTrail(fixture.owner);
  await openTrailEditor(fixture, trail);
  await pressButton(/^Voting/);

  await pressButton('Open voting');
  await screen.findByText('Voting is open');
  await fixture.owner.castVote({ trailId: trail.id, stopId: trail.stops[1].id });
  await pressButton('Close voting');
  await pressButton('Close and show the winner');

  expect(await screen.findByText('Winner')).toBeVisible();
  expect(screen.getByRole('progressbar', { name: 'House 2' })).toHaveAccessibilityValue({
    now: 100,
  });
});

describe('a treat code', () => {
  async function openRedeemScreen() {
    const trail = await createPublishedTrail(fixture.owner);
    const { code } = await fixture.owner.claimTreat(randomUUID(), createClaimInput(trail));
    await openTrailEditor(fixture, trail);
    await pressButton(/^Redeem a treat/);
    return code;
  }

  async function redeemCode(code) {
    await fillField('Treat code', code);
    await pressButton('Redeem');
  }

  test('is redeemed once', async () => {
    const code = await openRedeemScreen();

    await redeemCode(code.toLowerCase());
    await pressButton('Next code');
    await redeemCode(code);

    expect(await screen.findByText('That code has already been used.')).toBeVisible();
  });

  test('that was redeemed without a reply is not blamed on the family', async () => {
    const code = await openRedeemScreen();
    fixture.server.addFault({ request: /redemptions$/, count: 1, fail: 'reply' });
    await redeemCode(code);
    await screen.findByText(/Check your signal/);

    await redeemCode(code);

    expect(await screen.findByText(/probably by your last try/)).toBeVisible();
  });
});
