import type { Entitlement } from './user';

export const FREE_SUBMISSIONS = 10;

export function isSubscribed({ subscription, subscriptionExpiresAt }: Entitlement, now: number): boolean {
  return subscription !== 'none' && (subscriptionExpiresAt === null || Date.parse(subscriptionExpiresAt) > now);
}

export function maySubmit(entitlement: Entitlement, usedThisMonth: number, now: number): boolean {
  return usedThisMonth < FREE_SUBMISSIONS || isSubscribed(entitlement, now);
}
