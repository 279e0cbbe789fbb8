import type { Clock } from '../types/clock';

/** Less than this between the two clocks is their rounding. */
const SHORTEST_SLEEP_MS = 1000;

let sleptMs = 0;
let lastLead = Infinity;

/**
 * The system's counter stops while an Android phone sleeps, which would stretch every wait, so what the wall clock gains
 * on it is added. A clock set forward can thereby end a wait early; one set back changes nothing.
 */
function elapsed(): number {
  const awakeMs = performance.now();
  const lead = Date.now() - awakeMs;
  if (lead - lastLead > SHORTEST_SLEEP_MS) sleptMs += lead - lastLead;
  lastLead = lead;
  return awakeMs + sleptMs;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  elapsed,
  after(delayMs, run) {
    const timer = setTimeout(run, delayMs);
    return () => clearTimeout(timer);
  },
};
