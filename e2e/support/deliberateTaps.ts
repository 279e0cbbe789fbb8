import { setTimeout as pause } from 'node:timers/promises';
import type { Locator, Page } from 'playwright-core';

import { DOUBLE_TAP_MS, DOUBLE_TAP_REACH } from '../../src/components/doubleTaps';

// A sheet may still be this far from where it comes to rest.
const TRAVEL = 80;

/** Runs in the page, before the app. */
export function rememberLastTap() {
  addEventListener('click', ({ x, y }) => (window.lastTap = { x, y, time: performance.now() }), true);
}

/** Runs in the page: how long a tap on this control could still be taken for the end of a double tap. */
function timeToWait(control: Element, [span, reach]: number[]) {
  const { lastTap } = window;
  if (!lastTap) return 0;
  const { left, top, width, height } = control.getBoundingClientRect();
  const [x, y] = [left + width / 2, top + height / 2];
  const needsNoScrolling = control.contains(document.elementFromPoint(x, y));
  if (needsNoScrolling && Math.hypot(x - lastTap.x, y - lastTap.y) > reach) return 0;
  return Math.min(span, lastTap.time + span - performance.now());
}

let isPatched = false;

/**
 * A script taps faster than a hand, and the app would take two of its taps in one place for a double tap. This makes
 * `locator.click()` wait that out. `page.mouse`, `page.touchscreen` and `dblclick` stay as quick as they are.
 */
export function makeClicksDeliberate(page: Page) {
  if (isPatched) return;
  isPatched = true;
  const locators: Locator = Object.getPrototypeOf(page.locator('body'));
  const { click } = locators;
  locators.click = async function (this: Locator, options) {
    const limits = [DOUBLE_TAP_MS, DOUBLE_TAP_REACH + TRAVEL];
    const wait = await this.evaluate(timeToWait, limits, { timeout: options?.timeout });
    if (wait > 0) await pause(wait);
    return click.call(this, options);
  };
}
