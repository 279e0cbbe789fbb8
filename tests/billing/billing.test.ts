import { expect, test } from 'vitest';

import { entitlementGain } from '../../src/rules/account/entitlement';
import { localBilling } from '../../src/services/billing/localBilling';

const FREE = { adsRemoved: false, subscription: 'none', subscriptionExpiresAt: null };
const MONTHLY = { subscription: 'monthly', subscriptionExpiresAt: '2027-02-28T12:00:00.000Z' };
const YEARLY = { subscription: 'yearly', subscriptionExpiresAt: '2028-01-31T12:00:00.000Z' };

const store = (connected) =>
  localBilling({
    isConnected: () => connected,
    now: () => Date.parse('2027-01-31T12:00:00Z'),
    fetchUserRecord: async () => ({ ...FREE, adsRemoved: true }),
  });

test('a subscription runs a calendar month or year, and only the one-time purchase removes ads', async () => {
  expect(await store(true).purchase('monthly')).toEqual(MONTHLY);
  expect(await store(true).purchase('yearly')).toEqual(YEARLY);
  expect(await store(true).purchase('remove_ads')).toEqual({ adsRemoved: true });
});

test('without a connection every call is refused', async () => {
  const offline = store(false);
  const results = await Promise.allSettled([offline.getProducts(), offline.purchase('monthly'), offline.restore()]);
  expect(results.map((result) => result.status)).toEqual(['rejected', 'rejected', 'rejected']);
});

test('a purchase or restore adds what is new', async () => {
  expect(entitlementGain(FREE, await store(true).restore())).toEqual({ adsRemoved: true });
  expect(entitlementGain({ ...FREE, ...MONTHLY }, YEARLY)).toEqual(YEARLY);
});

test('restoring from a record that has not heard of a purchase takes nothing away', () => {
  const owner = { adsRemoved: true, ...YEARLY };
  expect(entitlementGain(owner, FREE)).toEqual({});
  expect(entitlementGain(owner, { ...FREE, ...MONTHLY })).toEqual({});
});
