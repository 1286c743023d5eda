import { formatTrailLink } from '@glimmerlane/core/rules/trailCode';
import { TEST_LOGINS } from '@glimmerlane/dev/server/testLogins';
import type { TestLogin } from '@glimmerlane/dev/server/testLogins';
import { STORY_TRAIL } from '@glimmerlane/dev/village/trails/storyTrail';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { Phone } from './support/phone';
import { decodePixels, isRed } from './support/pixels';
import { startStack } from './support/stack';
import type { Stack } from './support/stack';
import { startWalk } from './support/walker';

let stack: Stack;

beforeAll(async () => {
  stack = await startStack();
});
afterAll(() => stack.close());

async function openSignedInPhone(login: TestLogin) {
  const phone = await stack.openPhone();
  await stack.signIn(phone, login);
  return phone;
}

async function submitPhotoAtFirstStop(phone: Phone) {
  const { walker } = await startWalk(phone, STORY_TRAIL.id);
  await walker.walkTo(3);
  await phone.tapButton('Take a family photo');
  await phone.tapButton('Take photo');
  await phone.page.getByRole('radio', { name: 'Postcard' }).click();
  await phone.openTab('Dress up');
  await phone.tapButton('Add Red nose');
  await phone.tapButton('Submit');
  await phone.tapButton('Submit photo');
}

async function checkRedNoseIsShown(phone: Phone, imageName: string) {
  const screenshot = await phone.page.getByRole('img', { name: imageName }).screenshot();
  return isRed((await decodePixels(screenshot)).getColorAt(0.5, 0.5));
}

test('9. Photo moderation', async () => {
  const photographer = await openSignedInPhone(TEST_LOGINS.walker);
  await submitPhotoAtFirstStop(photographer);
  await photographer.waitForText('Awaiting check');
  await photographer.waitForText('Sent. Only you and the organiser can see it.');
  expect((await photographer.getActivity()).isWatchingLocation).toBe(true);

  const secondWalker = await openSignedInPhone(TEST_LOGINS.secondWalker);
  await secondWalker.openLink(formatTrailLink(STORY_TRAIL.id));
  await secondWalker.waitForText(/^Photos from the photo points appear here/);
  expect(await secondWalker.getButton('Photo 1').count()).toBe(0);
  await secondWalker.tapButton('Back');

  const organiser = await openSignedInPhone(TEST_LOGINS.organiser);
  await organiser.openTab('Organise');
  await organiser.waitForText('1 photo to check');
  await organiser.tapButton(/^The Star in the Duck Pond/);
  await organiser.tapButton(/^Check photos/);
  await expect.poll(() => checkRedNoseIsShown(organiser, 'Photo to check')).toBe(true);
  await organiser.tapButton('Approve');
  await organiser.waitForText('All checked');

  await secondWalker.openLink(formatTrailLink(STORY_TRAIL.id));
  await secondWalker.tapButton('Photo 1');
  await expect.poll(() => checkRedNoseIsShown(secondWalker, 'Photo 1')).toBe(true);
  expect([photographer, secondWalker, organiser].flatMap(phone => phone.pageErrors)).toEqual([]);
});
