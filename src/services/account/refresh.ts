import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';

import type { RefreshStep } from '../../outbox/ports';
import { localMonth } from '../../rules/values/calendar';
import type { Clock } from '../../types/clock';
import type { ServerApi } from '../api/serverApi';
import type { AccountStore } from '../store/accountStore';

/** Brings the user record and the logs up to date, one request or two at a time so that a Submit can cut in. */
export function refreshing(api: ServerApi, store: AccountStore, clock: Clock): RefreshStep {
  const { profile, queue, serverChanges, pullNotes } = store;
  let midway = false;

  return async (options) => {
    const { unsent } = profile.state.getState();
    if (Object.keys(unsent).length > 0) await profile.accept(await api.changeUser(unsent, options), unsent);
    else if (!midway) await profile.accept(await api.user(options), unsent);

    if (!midway && pullNotes.state.getState().firstPullDue) {
      const start = startOfMonth(clock.now());
      await queue.countFromAccount(
        localMonth(start),
        await api.submissionsBetween(start, addMonths(start, 1), options),
      );
    }

    const behindId = serverChanges.nextToCatchUp();
    if (behindId) {
      await serverChanges.apply(await api.changesOf(behindId, options));
      midway = true;
    } else {
      const page = await api.changesSince(serverChanges.cursor(), options);
      await serverChanges.apply(page);
      midway = page.more || serverChanges.nextToCatchUp() !== undefined;
    }
    return midway;
  };
}
