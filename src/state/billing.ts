import { useMemo } from 'react';

import type { Billing } from '../services/billing/billing';
import { localBilling } from '../services/billing/localBilling';
import { systemClock } from '../services/clock';
import { useAccount } from './account';

/** The one place that names which store the app sells through. */
export function useBilling(): Billing {
  const { api, runner } = useAccount();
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
