import { expect } from 'vitest';
import type { Phone } from './phone';
import { getLatestWalk } from './walker';

/** Walks a started walk to its end, through each Stop Arrived page, and waits for Finish. */
export async function walkToFinish(phone: Phone, { pack, walker }) {
  const seenPages = new Set();
  for (const { atRouteM } of pack.stops) {
    await walker.walkTo(atRouteM);
    // Passing close to a later stop ticks that one too, so pages can come in any order.
    while ((await getLatestWalk(phone)).unseenStopIds.length > 0) {
      seenPages.add(await phone.getText(/^Stop \d+ of \d+$/).textContent());
      await phone.tapButton('Continue');
    }
  }
  await phone.waitForText('You did it!');
  expect(seenPages.size).toBe(pack.stops.length);
}

/** The text of the guide's turns before `endM` whose clips have not been played. */
export async function listUnspokenTurns(phone: Phone, pack, guide: string, endM: number) {
  const { playedPaths } = await phone.getActivity();
  const turns = pack.guideLines.filter(
    line => line.guide === guide && line.triggerType === 'turn' && line.atRouteM < endM,
  );
  expect(turns.length).toBeGreaterThan(0);
  return turns
    .filter(line => !playedPaths.some(path => path.endsWith(line.audioPath)))
    .map(line => line.text);
}
