import { trailDetailSchema, trailSummarySchema } from '@glimmerlane/core/model/trail';
import { connectApi } from '@glimmerlane/dev/server/connectApi';
import { expect, test } from 'vitest';
import { expectPackIntact } from '../../support/expectPackIntact';
import { expectRefusal } from '../../support/expectRefusal';
import { sendRequest } from '../../support/sendRequest';
import { createPublishedTrail } from '../../support/testClient';
import type { ContractContext } from '../ContractContext';

export async function describeTrails({ url, visitor, organiser }: ContractContext) {
  const centre = { lat: -16.8, lng: 179.9 };
  const trail = await createPublishedTrail(organiser, { name: 'Taveuni Twinkle', centre });
  const expectedSummary = { id: trail.id, centre, stopCount: 3, wordLength: 3, hasStory: true };

  test('a box lists the trails whose pins it holds', async () => {
    const list = await visitor.listTrails([179, -17, 180, -16]);

    expect(list).toMatchObject({ trails: [expectedSummary], isTruncated: false });
    expect(trailSummarySchema.parse(list.trails[0])).toEqual(list.trails[0]);
  });

  test('a box elsewhere is empty', async () => {
    expect((await visitor.listTrails([-179, -17, 179, -16])).trails).toEqual([]);
  });

  test('a box can cross the antimeridian', async () => {
    expect((await visitor.listTrails([179, -17, -179, -16])).trails).toMatchObject([
      expectedSummary,
    ]);
  });

  test.each(['', '1,2,3', '1,,3,4', '0,10,1,5', '0,0,181,1', 'a,b,c,d'])(
    'the box "%s" is refused',
    async bbox => {
      expect((await sendRequest(url, `GET /trails?bbox=${bbox}`)).status).toBe(400);
    },
  );

  test('search finds a trail by part of its name', async () => {
    expect((await visitor.searchByName('taveu')).trails).toMatchObject([expectedSummary]);
  });

  test('search treats wildcard characters as text', async () => {
    expect((await visitor.searchByName('%')).trails).toEqual([]);
  });

  test('coverage reaches the outermost published trail', async () => {
    const { trailBounds } = await visitor.getCoverage();

    expect(trailBounds?.slice(1, 3)).toEqual([centre.lat, centre.lng]);
  });

  test('the detail has neither the word nor the chapters', async () => {
    const detail = await visitor.getTrail(trail.id);

    expect(trailDetailSchema.parse(detail)).toEqual(detail);
    expect(JSON.stringify(detail)).not.toMatch(/JOY|Chapter text|letterIndex/);
  });

  test('without a version, the owner gets the draft and others the published trail', async () => {
    const requestLine = `GET /trails/${trail.id}`;

    expect((await sendRequest(url, requestLine, organiser)).body).toEqual(trail);
    expect((await sendRequest(url, requestLine)).body).toEqual(await organiser.getTrail(trail.id));
  });

  test('an id is accepted in lower case', async () => {
    expect((await visitor.getTrail(trail.id.toLowerCase())).id).toBe(trail.id);
  });

  test.each(['ZZZZZZZZ', 'not-an-id-at-all'])('the id %s is not found', async trailId => {
    await expectRefusal(visitor.getTrail(trailId), 'not_found', 'Trail not found');
  });

  test('every file of the pack has its stated size and hash', async () => {
    await expectPackIntact(url, trail.id);
  });

  test('an invalid token does not block a download', async () => {
    expect((await connectApi(url, 'invalid').getPack(trail.id)).magicWord).toBe('JOY');
  });
}
