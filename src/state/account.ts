import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import { localMonth } from '../rules/calendar';
import { FREE_SUBMISSIONS, isSubscribed } from '../rules/quota';
import type { Employee } from '../rules/roster';
import type { User } from '../rules/user';
import type { Account } from '../services/account/account';
import { systemClock } from '../services/clock';
import type { Preferences } from '../services/store/formats';

export type { Account } from '../services/account/account';

export type MonthlyUsage = { used: number; limit: number; subscribed: boolean };

/** Provided around the signed-in screens, so that each keeps its own account until it has unmounted. */
export const AccountContext = createContext<Account | undefined>(undefined);

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('This screen needs a signed-in account.');
  return account;
}

export function useUser(): User {
  return useStore(useAccount().profile.state, (profile) => profile.user);
}

export function usePreferences(): Preferences {
  return useStore(useAccount().profile.state, (profile) => profile.preferences);
}

/** By name, active or not. */
export function useEmployees(): readonly Employee[] {
  return useStore(useAccount().roster.state);
}

export function useUsage(): MonthlyUsage {
  const { queue } = useAccount();
  const used = useStore(queue.state, () => queue.submissionsIn(localMonth(systemClock.now())));
  return { used, limit: FREE_SUBMISSIONS, subscribed: isSubscribed(useUser(), systemClock.now()) };
}

/** How many stored records could not be read. They are kept, and never overwritten. */
export function useDamagedCount(): number {
  return useStore(useAccount().damaged, (names) => names.length);
}
