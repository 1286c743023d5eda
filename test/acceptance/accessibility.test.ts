import { formatTrailLink } from '@glimmerlane/core/rules/trailCode';
import { TEST_LOGINS } from '@glimmerlane/dev/server/testLogins';
import { SHOP_TRAIL } from '@glimmerlane/dev/village/trails/shopTrail';
import { expect } from 'vitest';
import { listSeriousViolations } from './support/axe';
import { openTrailEditor } from './support/organiserSteps';
import type { Phone } from './support/phone';
import { setUpPhoneTests } from './support/phoneTest';
import { openEditor, storePhoto } from './support/photoEditor';
import { continueFromStop, startWalk } from './support/walker';

const { stack, test } = await setUpPhoneTests();

/** Runs axe once `loadedText` is on the screen. */
async function expectAccessible(phone: Phone, loadedText: string | RegExp) {
  await phone.waitForText(loadedText);
  expect.soft(await listSeriousViolations(phone.page), `Screen with ${loadedText}`).toEqual([]);
}

test('finding a trail has no serious axe violation', async ({ phone }) => {
  await expectAccessible(phone, SHOP_TRAIL.name);
  await phone.tapButton('Scan');
  await expectAccessible(phone, 'Trail code');
  await phone.openLink(formatTrailLink(SHOP_TRAIL.id));
  await expectAccessible(phone, 'Choose your guide');
});

test('walking a trail has no serious axe violation', async ({ phone }) => {
  const { pack, walker } = await startWalk(phone, SHOP_TRAIL.id);
  await expectAccessible(phone, 'Say again');

  await walker.walkTo(pack.lengthM);
  await expectAccessible(phone, 'You found a letter!');
  await phone.tapButton(`Add ${pack.stops[0].name} to favourites`);
  for (const stop of pack.stops) await continueFromStop(phone, stop);
  await expectAccessible(phone, 'You did it!');

  await phone.fillField('Type the magic word', pack.magicWord);
  await phone.tapButton('Claim the treat');
  await expectAccessible(phone, 'Treat code');

  await phone.tapButton('Back');
  await phone.tapButton('Done');
  await expectAccessible(phone, 'Finished');
  await phone.openTab('Favourites');
  await expectAccessible(phone, /^Voting is open/);
});

test('decorating a photo has no serious axe violation', async ({ phone }) => {
  await storePhoto(phone);
  await openEditor(phone);
  await phone.openTab('Dress up');
  await phone.tapButton('Add Santa hat');
  await expectAccessible(phone, 'Dress up');
  await phone.tapButton('Submit');
  // The modal gets its role only once it has faded in.
  await phone.page.getByRole('dialog').waitFor();
  await expectAccessible(phone, 'Add it to the gallery?');
});

test('signing in has no serious axe violation', async ({ phone }) => {
  await phone.openTab('Favourites');
  await phone.tapButton('Account');
  await phone.tapButton('Sign in');
  await expectAccessible(phone, /^Enter an e-mail address/);
});

test('organising a trail has no serious axe violation', async ({ phone }) => {
  await stack.signIn(phone, TEST_LOGINS.organiser);
  await openTrailEditor(phone, SHOP_TRAIL.name);
  await expectAccessible(phone, 'Build your trail');

  const editorScreens = [
    { menuItem: /^Stops and route/, loadedText: 'Done' },
    { menuItem: /^Magic word/, loadedText: 'Where the letters hide' },
    { menuItem: /^Guide lines/, loadedText: /^We wrote these/ },
    { menuItem: /^Check photos/, loadedText: 'All checked' },
    { menuItem: /^Voting/, loadedText: 'No votes yet' },
  ];
  for (const { menuItem, loadedText } of editorScreens) {
    await phone.tapButton(menuItem);
    await expectAccessible(phone, loadedText);
    await phone.tapButton('Back');
  }
});
