import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { createSticker } from '../support/sampleOwnPhoto';
import { REGULAR_SCREEN, SMALL_SCREEN } from './support/phone';
import type { Phone } from './support/phone';
import { locateElement, openEditor, saveExport, storePhoto } from './support/photoEditor';
import { decodePixels, isGold, isRed } from './support/pixels';
import { startStack } from './support/stack';
import type { Stack } from './support/stack';
import { openTouchscreen } from './support/touchscreen';

// The red nose's ball is 36 of the sticker's 120 units wide, and a sticker is 28% of the photo.
const NOSE_WIDTH = 0.084;

let stack: Stack;
let phone: Phone;
let touchscreen: Awaited<ReturnType<typeof openTouchscreen>>;

beforeAll(async () => {
  stack = await startStack({ isSeeded: false });
  phone = await stack.openPhone({ deviceScaleFactor: 1 });
  touchscreen = await openTouchscreen(phone.page);
});
afterEach(async () => {
  await phone.tapButton('Back');
  expect(phone.pageErrors).toEqual([]);
});
afterAll(() => stack.close());

async function openEditorWithSticker(id: string) {
  await storePhoto(phone, { decoration: { frameId: 'none', stickers: [createSticker({ id })] } });
  return openEditor(phone);
}

async function measureExport(isMatch = isRed) {
  return (await decodePixels(await saveExport(phone))).measureRegion(isMatch);
}

async function dragTouch(start, end) {
  await touchscreen.startTouch(start);
  await touchscreen.moveTouches([end]);
  await touchscreen.endAllTouches();
}

function offsetPoint({ x, y }, distance: number, angleDeg: number) {
  const angle = (angleDeg * Math.PI) / 180;
  return { x: x + distance * Math.cos(angle), y: y + distance * Math.sin(angle) };
}

function expectWithinOnePercent(region, expected: Record<string, number>) {
  for (const [name, value] of Object.entries(expected)) {
    expect(Math.abs(region[name] - value), name).toBeLessThan(0.01);
  }
}

test('a sticker added with a tap is exported where it was dragged', async () => {
  await storePhoto(phone);
  const canvas = await openEditor(phone);
  await phone.openTab('Dress up');
  await phone.tapButton('Add Red nose');

  await dragTouch(canvas.getPoint(0.55, 0.5), canvas.getPoint(0.85, 0.2));

  expectWithinOnePercent(await measureExport(), { x: 0.8, y: 0.2, width: NOSE_WIDTH });
});

test('a sticker follows the first two points of a drag', async () => {
  const canvas = await openEditorWithSticker('redNose');
  const sticker = phone.page.getByRole('img', { name: /^Red nose sticker/ });
  const initialBox = await sticker.boundingBox();
  const start = canvas.getPoint(0.58, 0.53);

  await touchscreen.startTouch(start);
  await touchscreen.moveTouches([offsetPoint(start, 2, 0)], 1);

  await expect.poll(async () => (await sticker.boundingBox()).x - initialBox.x).toBeCloseTo(2, 1);
  await touchscreen.endAllTouches();
});

test('one gesture drags, pinches and rotates, with the second finger off the sticker', async () => {
  const canvas = await openEditorWithSticker('redNose');
  const start = canvas.getPoint(0.5, 0.5);
  const end = canvas.getPoint(0.3, 0.25);

  await touchscreen.startTouch(start);
  await touchscreen.startTouch(offsetPoint(start, 100, 0));
  await touchscreen.moveTouches([end, offsetPoint(end, 250, 60)]);
  await touchscreen.endAllTouches();

  expectWithinOnePercent(await measureExport(), { x: 0.3, y: 0.25, width: 2.5 * NOSE_WIDTH });
  expect(await phone.page.getByRole('img', { name: /turned 60 degrees/ }).count()).toBe(1);
});

test('a second finger landing and lifting during a drag does not displace the sticker', async () => {
  const canvas = await openEditorWithSticker('redNose');

  await touchscreen.startTouch(canvas.getPoint(0.5, 0.5));
  await touchscreen.moveTouches([canvas.getPoint(0.4, 0.4)]);
  await touchscreen.startTouch(canvas.getPoint(0.9, 0.9));
  await touchscreen.endTouch(1);
  await touchscreen.moveTouches([canvas.getPoint(0.2, 0.3)]);
  await touchscreen.endAllTouches();

  expectWithinOnePercent(await measureExport(), { x: 0.2, y: 0.3, width: NOSE_WIDTH });
});

test('the handle sizes and turns a sticker with one finger', async () => {
  const canvas = await openEditorWithSticker('starGlasses');
  const centre = canvas.getPoint(0.5, 0.5);
  await phone.page.touchscreen.tap(centre.x, centre.y);
  const handle = (await locateElement(phone, 'sticker-handle')).getPoint(0.5, 0.5);
  const handleDistance = Math.hypot(handle.x - centre.x, handle.y - centre.y);

  await dragTouch(handle, offsetPoint(centre, 2 * handleDistance, 5));

  const glasses = await measureExport(isGold);
  expect(glasses.angleDeg).toBeCloseTo(-40, 0);
  // At scale 1 the glasses are 25% of the photo wide when level.
  expect(glasses.width).toBeGreaterThan(0.4);
});

test('a sticker dragged off the photo stays visible in the corner', async () => {
  const canvas = await openEditorWithSticker('redNose');

  await dragTouch(canvas.getPoint(0.5, 0.5), { x: 1, y: 1 });

  expectWithinOnePercent(await measureExport(), { x: 0.04, y: 0.04 });
});

test('one Undo reverts a whole drag', async () => {
  const canvas = await openEditorWithSticker('redNose');
  await dragTouch(canvas.getPoint(0.5, 0.5), canvas.getPoint(0.2, 0.2));

  await phone.tapButton('Undo');

  expectWithinOnePercent(await measureExport(), { x: 0.5, y: 0.5 });
});

test('a turned sticker keeps its position across screen sizes and three restarts', async () => {
  const canvas = await openEditorWithSticker('halo');
  const start = canvas.getPoint(0.5, 0.5);
  const end = canvas.getPoint(0.25, 0.75);
  await touchscreen.startTouch(start);
  await touchscreen.startTouch(offsetPoint(start, 100, 0));
  await touchscreen.moveTouches([end, offsetPoint(end, 100, 30)]);
  await touchscreen.endAllTouches();
  await phone.page.getByRole('img', { name: /turned 30 degrees/ }).waitFor();

  for (const screen of [SMALL_SCREEN, REGULAR_SCREEN, SMALL_SCREEN]) {
    await phone.page.setViewportSize(screen);
    await phone.restartApp();
    const { x, y, width, height } = await openEditor(phone);
    const editorPixels = await decodePixels(
      await phone.page.screenshot({ clip: { x, y, width, height } }),
    );
    expectWithinOnePercent(editorPixels.measureRegion(isGold), { x: 0.25, y: 0.75 });
  }

  const halo = await measureExport(isGold);
  expectWithinOnePercent(halo, { x: 0.25, y: 0.75 });
  // Two degrees move the halo's rim by 0.4% of the photo's width.
  expect(Math.abs(halo.angleDeg - 30)).toBeLessThan(2);
});
