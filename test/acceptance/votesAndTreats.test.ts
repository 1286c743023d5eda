import { publishAndWait } from '@glimmerlane/dev/server/publishTrail';
import { TEST_LOGINS } from '@glimmerlane/dev/server/testLogins';
import { STORY_TRAIL } from '@glimmerlane/dev/village/trails/storyTrail';
import { expect } from 'vitest';
import { setUpPhoneTests } from './support/phoneTest';
import { continueFromStop, startWalk } from './support/walker';

const TRAIL_ID = 'J0YJ0YJ0';

const { stack, test } = await setUpPhoneTests();
const organiser = await stack.createApi(TEST_LOGINS.organiser);
const { stops: villageStops } = await organiser.getDraft(STORY_TRAIL.id);
const stops = villageStops
  .slice(0, 3)
  .map((stop, letterIndex) => ({ ...stop, letterIndex, chapterText: null }));
await organiser.saveDraft(TRAIL_ID, {
  name: 'Three Houses',
  description: '',
  kind: 'organiser',
  magicWord: 'JOY',
  treatText: 'A mince pie at the last house.',
  stops,
});
await organiser.generateRoute(TRAIL_ID);
await publishAndWait(organiser, TRAIL_ID);

async function getVoteCounts() {
  return (await organiser.getVoteResults(TRAIL_ID)).counts.map(count => count.votes);
}

test('10. Voting gate', async ({ phone }) => {
  await stack.signIn(phone, TEST_LOGINS.walker);
  const { walker } = await startWalk(phone, TRAIL_ID);
  for (const [index, stop] of stops.slice(0, 2).entries()) {
    await walker.walkTo(villageStops[index].atRouteM + 3);
    await phone.tapButton(`Add ${stop.name} to favourites`);
    await phone.tapButton('Continue');
  }
  await phone.tapButton('Leave');
  await phone.openTab('Favourites');
  await phone.waitForText('Voting has not opened yet');
  expect(await phone.getButton(`Vote for ${stops[0].name}`).isDisabled()).toBe(true);

  const organiserPhone = await stack.openPhone();
  await stack.signIn(organiserPhone, TEST_LOGINS.organiser);
  await organiserPhone.openTab('Organise');
  await organiserPhone.tapButton(/^Three Houses/);
  await organiserPhone.tapButton(/^Voting/);
  await organiserPhone.tapButton('Open voting');
  await organiserPhone.getButton('Close voting').waitFor();
  await organiserPhone.close();

  await phone.openTab('My Walks');
  await phone.openTab('Favourites');
  await phone.tapButton(`Vote for ${stops[0].name}`);
  await expect.poll(getVoteCounts).toEqual([1, 0, 0]);
  await phone.tapButton(`Vote for ${stops[1].name}`);
  await expect.poll(getVoteCounts).toEqual([0, 1, 0]);
});

test('11. Treat claim', async ({ phone }) => {
  const { pack, walker } = await startWalk(phone, TRAIL_ID);
  for (const stop of pack.stops.slice(0, 2)) {
    await walker.walkTo(stop.atRouteM + 3);
    await continueFromStop(phone, stop);
  }
  await phone.tapButton('Letters: J O _');
  await phone.fillField('Type the magic word', 'joy');
  await phone.tapButton('Claim the treat');
  await phone.waitForText(/still letters to find/);

  await phone.tapButton('Back');
  await walker.walkTo(pack.lengthM);
  await continueFromStop(phone, pack.stops[2]);
  await phone.fillField('Type the magic word', 'joy');
  await phone.tapButton('Claim the treat');

  await expect.poll(() => phone.getText(/^[0-9A-Z]{6}$/).count()).toBe(1);
});
