import { useMemo } from 'react';

import { entitlementGain } from '../rules/account/entitlement';
import type { Billing } from '../services/billing/billing';
import { localBilling } from '../services/billing/localBilling';
import { systemClock } from '../services/clock';
import { useWholeAccount } from './account';

/** The one place that names which store the app sells through. */
export function useBilling(): Billing {
  const { api, runner, profile } = useWholeAccount();
  return useMemo(
    () =>
      localBilling({
        isConnected: () => runner.status.getState().connected,
        now: () => systemClock.now(),
        async fetchUserRecord() {
          const record = await api.user();
          // A purchase that the server has not heard of would be lost with this phone.
          const unheard = entitlementGain(record, profile.user());
          return Object.keys(unheard).length > 0 ? api.changeUser(unheard) : record;
        },
      }),
    [api, runner, profile],
  );
}
