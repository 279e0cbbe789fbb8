import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import { FREE_SUBMISSIONS, isSubscribed } from '../rules/account/entitlement';
import type { User } from '../rules/account/user';
import type { Employee } from '../rules/people/roster';
import { localMonth } from '../rules/values/calendar';
import type { Account } from '../services/account/account';
import type { Preferences } from '../services/store/storage/formats';

/** What a screen may call. It follows the rest through the hooks in this folder. */
export type ScreenAccount = Pick<
  Account,
  'logs' | 'logList' | 'openLogs' | 'outbox' | 'receipts' | 'roster' | 'schedule' | 'profile' | 'files' | 'newId'
> & {
  runner: Pick<Account['runner'], 'status' | 'wake' | 'sendNow' | 'order'>;
};

export type MonthlyUsage = { used: number; limit: number; subscribed: boolean };

/** Provided around the signed-in screens, so that each keeps its own account until it has unmounted. */
export const AccountContext = createContext<Account | undefined>(undefined);

/** For the hooks in this folder; lint keeps it from screens. */
export function useWholeAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('This screen needs a signed-in account.');
  return account;
}

export function useAccount(): ScreenAccount {
  return useWholeAccount();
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

export function useUsage(now: number): MonthlyUsage {
  const { queue } = useWholeAccount();
  const used = useStore(queue.state, () => queue.submissionsIn(localMonth(now)));
  return { used, limit: FREE_SUBMISSIONS, subscribed: isSubscribed(useUser(), now) };
}

/** How many stored records could not be read. They are kept, and never overwritten. */
export function useDamagedCount(): number {
  return useStore(useWholeAccount().damaged, (names) => names.length);
}
