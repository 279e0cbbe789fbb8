// A glove bounces. The second tap of a double tap would land on whatever the first one brought under the finger, or
// take the first one back, so every control asks here before it acts.

/** From one lift of the finger to the next. */
export const DOUBLE_TAP_MS = 400;
export const DOUBLE_TAP_REACH = 32;

/** A phone's touch carries its own time; a browser's click has it on the event. */
export type TapEvent = { timeStamp: number; nativeEvent: { pageX?: number; pageY?: number; timestamp?: number } };

type Tap = { x: number; y: number; time: number; stepper?: string };

let lastTap: Tap | undefined;

/**
 * Notes a tap, and says whether to act on it: not if it came in the same place just after another, unless both were
 * on the same `stepper`. Times are the finger's own, so a screen that is slow to draw does not stretch a double tap
 * into two.
 */
export function countsAsTap(event: TapEvent | undefined, stepper?: string): boolean {
  const { pageX: x = 0, pageY: y = 0, timestamp } = event?.nativeEvent ?? {};
  // Keys and screen readers press from nowhere.
  if (!event || (x === 0 && y === 0)) return true;

  const tap = { x, y, time: timestamp ?? event.timeStamp, stepper };
  if (lastTap && isEcho(tap, lastTap)) return false;
  lastTap = tap;
  return true;
}

function isEcho(tap: Tap, first: Tap): boolean {
  if (tap.stepper !== undefined && tap.stepper === first.stepper) return false;
  const isSoon = Math.abs(tap.time - first.time) < DOUBLE_TAP_MS;
  return isSoon && Math.hypot(tap.x - first.x, tap.y - first.y) < DOUBLE_TAP_REACH;
}
