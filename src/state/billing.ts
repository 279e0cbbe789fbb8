import { useMemo } from 'react';

import type { Billing } from '../services/billing/billing';
import { localBilling } from '../services/billing/localBilling';
import { systemClock } from '../services/clock';
import { useWholeAccount } from './account';

/** The one place that names which store the app sells through. */
export function useBilling(): Billing {
  const { api, runner } = useWholeAccount();
  return useMemo(
    () =>
      localBilling({
        isConnected: () => runner.status.getState().connected,
        now: () => systemClock.now(),
        fetchUserRecord: () => api.user(),
      }),
    [api, runner],
  );
}
