import type { Photo } from '@glimmerlane/core/model/photo';
import { expect, test } from 'vitest';
import { expectRefusal } from '../../support/expectRefusal';
import { uploadSamplePhoto } from '../../support/samplePhoto';
import { sendRequest } from '../../support/sendRequest';
import { createPublishedTrail, registerUser } from '../../support/testClient';
import type { ContractContext } from '../ContractContext';

const STICKER = { id: 'hat', x: 0.25, y: 0.75, scale: 1.5, rotation: 30 };

export async function describePhotos({ url, visitor, walker, organiser }: ContractContext) {
  const trail = await createPublishedTrail(organiser);
  const otherUser = await registerUser(url);
  const viewers = { walker, organiser, otherUser, visitor: { token: null } };

  async function expectViewers(photo: Photo, expectedNames: string[]) {
    for (const path of [photo.imageUrl, photo.thumbnailUrl]) {
      for (const [name, { token }] of Object.entries(viewers)) {
        const { status } = await sendRequest(url, `GET ${path}`, { token });
        expect(status, `${name}: ${path}`).toBe(expectedNames.includes(name) ? 200 : 404);
      }
    }
  }

  async function uploadApprovedPhoto(trailId = trail.id) {
    const { id } = await uploadSamplePhoto(walker, trailId);
    return organiser.reviewPhoto(id, { decision: 'approve' });
  }

  async function listGalleryIds() {
    return (await visitor.listTrailPhotos(trail.id, 'approved')).photos.map(photo => photo.id);
  }

  test('an upload joins the review queue with its decoration', async () => {
    const decoration = { frameId: 'holly', stickers: [STICKER] };

    const photo = await uploadSamplePhoto(walker, trail.id, decoration);

    expect(photo).toMatchObject({ ...decoration, state: 'pending' });
    expect((await organiser.listTrailPhotos(trail.id, 'pending')).photos).toContainEqual(photo);
  });

  test('an upload repeated after a lost reply leaves one pending photo', async () => {
    const { id: trailId } = await createPublishedTrail(otherUser);
    const photo = await uploadSamplePhoto(walker, trailId);

    expect(await uploadSamplePhoto(walker, trailId, { id: photo.id })).toEqual(photo);

    expect((await otherUser.listOwnedTrails()).trails).toMatchObject([{ pendingPhotoCount: 1 }]);
  });

  test('another account cannot reuse a photo id', async () => {
    const { id } = await uploadSamplePhoto(walker, trail.id);

    await expectRefusal(uploadSamplePhoto(otherUser, trail.id, { id }), 'id_conflict');
  });

  test('a stop that is not a photo point is refused', async () => {
    await expectRefusal(
      uploadSamplePhoto(walker, trail.id, { stopId: trail.stops[0].id }),
      'invalid_stop',
    );
  });

  test('a 41st sticker is refused with the limit', async () => {
    const stickers = Array(41).fill(STICKER);

    await expectRefusal(
      uploadSamplePhoto(walker, trail.id, { stickers }),
      'invalid_input',
      '40 stickers',
    );
  });

  test('a pending photo is visible to its owner and the organiser', async () => {
    const photo = await uploadSamplePhoto(walker, trail.id);

    await expectViewers(photo, ['walker', 'organiser']);
    expect(await listGalleryIds()).not.toContain(photo.id);
  });

  test('an approved photo is visible to everyone', async () => {
    const photo = await uploadApprovedPhoto();

    await expectViewers(photo, Object.keys(viewers));
    expect(await listGalleryIds()).toContain(photo.id);
  });

  test('a photo that is taken down is visible only to its owner', async () => {
    const photo = await uploadApprovedPhoto();

    await organiser.reviewPhoto(photo.id, { decision: 'reject' });

    await expectViewers(photo, ['walker']);
    expect(await listGalleryIds()).not.toContain(photo.id);
    expect((await organiser.listTrailPhotos(trail.id, 'rejected')).photos).toEqual([]);
  });

  test('the owner of a rejected photo sees the reason', async () => {
    const { id } = await uploadSamplePhoto(walker, trail.id);

    await organiser.reviewPhoto(id, { decision: 'reject', reason: 'Too dark' });

    expect((await walker.listOwnPhotos()).photos[0]).toMatchObject({
      id,
      state: 'rejected',
      rejectReason: 'Too dark',
    });
  });

  test('an approved photo is not public while its trail is unpublished', async () => {
    const { id: trailId } = await createPublishedTrail(organiser);
    const photo = await uploadApprovedPhoto(trailId);

    await organiser.unpublishTrail(trailId);

    await expectViewers(photo, ['walker', 'organiser']);
    await expectRefusal(visitor.listTrailPhotos(trailId, 'approved'), 'not_found');
  });

  test('a stale approval does not make a rejected photo public', async () => {
    const photo = await uploadSamplePhoto(walker, trail.id);
    await organiser.reviewPhoto(photo.id, { decision: 'reject' });

    await expectRefusal(organiser.reviewPhoto(photo.id, { decision: 'approve' }), 'not_found');

    await expectViewers(photo, ['walker']);
  });

  test('a walker cannot approve their own photo', async () => {
    const { id } = await uploadSamplePhoto(walker, trail.id);

    await expectRefusal(walker.reviewPhoto(id, { decision: 'approve' }), 'forbidden');
  });

  test('a deleted photo is visible to nobody', async () => {
    const photo = await uploadApprovedPhoto();

    await walker.deletePhoto(photo.id);

    await expectViewers(photo, []);
  });
}
