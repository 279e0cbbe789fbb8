import type { Locator, Page } from 'playwright-core';

export type Point = { x: number; y: number };

/**
 * Touches that carry their own time, as a phone's do. So a double tap is one however busy the machine is. The phone's
 * clock must be the real one: Playwright's rewrites the time of every event.
 */
export async function fingerOn(page: Page) {
  const session = await page.context().newCDPSession(page);

  async function touch(point: Point, at: number = Date.now()): Promise<number> {
    const timestamp = at / 1000;
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point], timestamp });
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
    return at;
  }

  /** The second tap comes `gapMs` after the first by the finger's time, and once `meanwhile` has come about. */
  async function doubleTap(control: Locator, gapMs: number, meanwhile?: Locator): Promise<void> {
    await control.click({ trial: true });
    const { x, y, width, height } = (await control.boundingBox())!;
    const point = { x: x + width / 2, y: y + height / 2 };
    const first = await touch(point);
    await Promise.all([meanwhile?.waitFor(), page.waitForTimeout(gapMs)]);
    await touch({ x: point.x + 4, y: point.y + 6 }, first + gapMs);
  }

  return { touch, doubleTap };
}
