import { publishAndWait, waitForPublishJob } from '@glimmerlane/dev/server/publishTrail';
import { expect, test } from 'vitest';
import { expectRefusal } from '../../support/expectRefusal';
import { sendRequest } from '../../support/sendRequest';
import {
  createDraftInput,
  createPublishedTrail,
  createRoutedTrail,
  createStops,
  createTrailId,
} from '../../support/testClient';
import type { ContractContext } from '../ContractContext';

export function describePublishing({ url, visitor, organiser }: ContractContext) {
  test('publishing answers 202 and ends with a live version', async () => {
    const { id } = await createRoutedTrail(organiser);
    await expectRefusal(visitor.getPack(id), 'not_found');

    const reply = await sendRequest(url, `POST /trails/${id}/publish`, organiser);

    expect(reply).toMatchObject({ status: 202, body: { publishJob: { state: 'building' } } });
    expect(await waitForPublishJob(organiser, id)).toMatchObject({
      status: 'published',
      packVersion: 1,
      hasUnpublishedChanges: false,
      publishJob: { state: 'succeeded', progress: 1 },
    });
  });

  test('a draft without a route cannot be published', async () => {
    const { id } = await organiser.saveDraft(createTrailId(), createDraftInput());

    await expectRefusal(organiser.publishTrail(id), 'not_publishable', 'walking route');
  });

  test.each([
    ['one stop', { stops: createStops().slice(0, 1) }, 'at least 2 stops'],
    ['a stale route', { stops: createStops().slice(0, 2) }, 'make the route again'],
    ['no guide lines', { guideLines: [] }, 'no guide lines'],
    ['a letter without a stop', { magicWord: 'NOEL' }, 'Letter 4'],
  ])('a draft with %s cannot be published', async (_name, overrides, messagePart) => {
    const { id } = await createRoutedTrail(organiser);
    await organiser.saveDraft(id, createDraftInput(overrides));

    await expectRefusal(organiser.publishTrail(id), 'not_publishable', messagePart);
  });

  test('walkers do not see edits that are not yet published', async () => {
    const { id } = await createPublishedTrail(organiser);

    const draft = await organiser.saveDraft(id, createDraftInput({ name: 'Private Rename' }));

    expect(draft).toMatchObject({ status: 'published', hasUnpublishedChanges: true });
    expect((await visitor.getTrail(id)).name).toBe('Holly Lane Lights');
    expect((await visitor.searchByName('Private Rename')).trails).toEqual([]);
  });

  test('saving an unchanged draft leaves nothing to publish', async () => {
    const draft = await createPublishedTrail(organiser);

    expect((await organiser.saveDraft(draft.id, draft)).hasUnpublishedChanges).toBe(false);
  });

  test('republishing makes the next pack version', async () => {
    const { id } = await createPublishedTrail(organiser);
    await organiser.saveDraft(id, createDraftInput({ magicWord: 'IVY' }));

    await publishAndWait(organiser, id);

    expect(await visitor.getPack(id)).toMatchObject({ packVersion: 2, magicWord: 'IVY' });
  });

  test('a download that began before a republish can finish', async () => {
    const { id } = await createPublishedTrail(organiser);
    const [file] = (await visitor.getPack(id)).files;

    await publishAndWait(organiser, id);

    expect((await sendRequest(url, `GET ${file.url}`)).status).toBe(200);
  });

  test('unpublishing hides the listing, the detail, the pack and its files', async () => {
    const { id } = await createPublishedTrail(organiser);
    const { files, mapBounds } = await visitor.getPack(id);

    expect((await organiser.unpublishTrail(id)).status).toBe('draft');

    expect((await visitor.listTrails(mapBounds)).trails.map(trail => trail.id)).not.toContain(id);
    await expectRefusal(visitor.getTrail(id), 'not_found');
    await expectRefusal(visitor.getPack(id), 'not_found');
    expect((await sendRequest(url, `GET ${files[0].url}`)).status).toBe(404);
  });
}
