import type { CallOptions, RefreshStep } from '../../outbox/ports';
import type { ServerApi } from '../api/serverApi';
import type { AccountStore } from '../store/accountStore';

/** Adds roster and schedule, both ways, to the end of a refresh. */
export function withPeople(refresh: RefreshStep, api: ServerApi, { people }: AccountStore): RefreshStep {
  let midway = false;

  async function sync(options: CallOptions): Promise<void> {
    for (let more = true; more;) {
      const exchange = await people.nextExchange();
      more = await people.accept(exchange, await api.exchangePeople(exchange.query, exchange.changes, options));
    }
  }

  return async (options) => {
    const isFirstStep = !midway;
    midway = await refresh(options);
    if (!midway) await sync(options);
    // A new phone needs its crew before years of old logs. Should this try fail, the one at the end follows.
    else if (isFirstStep) await Promise.allSettled([sync(options)]);
    return midway;
  };
}
