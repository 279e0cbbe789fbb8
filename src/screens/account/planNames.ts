import type { Entitlement } from '../../rules/account/user';
import { formatDay, localDay } from '../../rules/values/calendar';
import type { MonthlyUsage } from '../../state/account';

export function usageInWords({ used, limit }: MonthlyUsage): string {
  // A lapsed subscriber may be past the limit.
  return `${Math.min(used, limit)} of ${limit} free submissions used this month`;
}

export function planInWords(entitlement: Entitlement, usage: MonthlyUsage): { name: string; terms: string } {
  if (!usage.subscribed) return { name: 'Free plan', terms: usageInWords(usage) };
  const { subscription, subscriptionExpiresAt } = entitlement;
  const until = subscriptionExpiresAt ? ` until ${formatDay(localDay(Date.parse(subscriptionExpiresAt)))}` : '';
  return { name: subscription === 'yearly' ? 'Yearly plan' : 'Monthly plan', terms: `Unlimited submissions${until}` };
}
