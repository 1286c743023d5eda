import type { Page } from 'playwright-core';

interface ScreenPoint {
  x: number;
  y: number;
}

/** Sends real touch events through the DevTools protocol. Touches are numbered from 0. */
export async function openTouchscreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  let touchPoints: (ScreenPoint & { id: number })[] = [];
  let nextId = 0;

  return {
    async startTouch(point: ScreenPoint) {
      touchPoints.push({ ...point, id: nextId++ });
      await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
    },

    /** Moves every current touch in a straight line to the target with the same index. */
    async moveTouches(targets: ScreenPoint[], stepCount = 4) {
      const startPoints = touchPoints;
      for (let step = 1; step <= stepCount; step++) {
        touchPoints = startPoints.map(({ id, x, y }, index) => ({
          id,
          x: x + ((targets[index].x - x) * step) / stepCount,
          y: y + ((targets[index].y - y) * step) / stepCount,
        }));
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
      }
    },

    async endTouch(index: number) {
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: touchPoints.splice(index, 1),
      });
    },

    async endAllTouches() {
      touchPoints = [];
      nextId = 0;
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints });
    },
  };
}
