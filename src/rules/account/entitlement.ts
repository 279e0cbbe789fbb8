import type { Entitlement } from './user';

function paidUntil({ subscription = 'none', subscriptionExpiresAt }: Partial<Entitlement>): number {
  if (subscription === 'none') return -Infinity;
  return subscriptionExpiresAt ? Date.parse(subscriptionExpiresAt) : Infinity;
}

/** What a purchase or a restore adds to the user record. It never takes anything away. */
export function entitlementGain(current: Entitlement, bought: Partial<Entitlement>): Partial<Entitlement> {
  const { subscription, subscriptionExpiresAt = null } = bought;
  return {
    ...(bought.adsRemoved && !current.adsRemoved && { adsRemoved: true }),
    ...(paidUntil(bought) > paidUntil(current) && { subscription, subscriptionExpiresAt }),
  };
}

export const FREE_SUBMISSIONS = 10;

export function isSubscribed({ subscription, subscriptionExpiresAt }: Entitlement, now: number): boolean {
  return subscription !== 'none' && (subscriptionExpiresAt === null || Date.parse(subscriptionExpiresAt) > now);
}

export function maySubmit(entitlement: Entitlement, usedThisMonth: number, now: number): boolean {
  return usedThisMonth < FREE_SUBMISSIONS || isSubscribed(entitlement, now);
}

/** A phone that has not heard of another's purchase must not cut it short with its own. */
export function withoutShorterSubscription<Changes extends Partial<Entitlement>>(
  current: Entitlement,
  changes: Changes,
): Changes {
  const { subscription, subscriptionExpiresAt } = current;
  const isShorter = (changes.subscription ?? 'none') !== 'none' && paidUntil(changes) < paidUntil(current);
  return isShorter ? { ...changes, subscription, subscriptionExpiresAt } : changes;
}
