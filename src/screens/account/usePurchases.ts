import { useEffect, useState } from 'react';

import { showFailure, showToast } from '../../components/overlay/toasts';
import { SendError } from '../../outbox/sendError';
import { entitlementGain, isSubscribed } from '../../rules/account/entitlement';
import type { Entitlement } from '../../rules/account/user';
import type { Product, ProductId } from '../../services/billing/billing';
import { useAccount } from '../../state/account';
import { useBilling } from '../../state/billing';
import { useRunnerStatus } from '../../state/outbox';

type Errand = ProductId | 'restore';

export type Purchases = {
  isTestStore: boolean;
  /** Undefined until the store has answered. */
  products?: Product[];
  pending?: Errand;
  /** Set when the store could not be reached. */
  retry?: () => void;
  /** Set when a restore found that the session has ended. */
  needsSignIn: boolean;
  run: (errand: Errand) => void;
};

export function usePurchases(onSubscribed: () => void): Purchases {
  const billing = useBilling();
  const { profile, runner } = useAccount();
  const { connected, needsSignIn } = useRunnerStatus();
  const [products, setProducts] = useState<Product[]>();
  const [listings, setListings] = useState(0);
  const [pending, setPending] = useState<Errand>();
  const [failed, setFailed] = useState<Errand | 'listing' | 'session'>();

  useEffect(() => {
    function show(listed: Product[]): void {
      setProducts(listed);
      setFailed((before) => (before === 'listing' ? undefined : before));
    }
    billing.getProducts().then(show, () => setFailed((before) => before ?? 'listing'));
  }, [billing, listings, connected]);

  async function record(errand: Errand, bought: Partial<Entitlement>): Promise<void> {
    await profile.change(entitlementGain(profile.user(), bought));
    const found =
      bought.adsRemoved || (bought.subscription && isSubscribed({ ...profile.user(), ...bought }, Date.now()));
    if (errand !== 'restore') showToast(errand === 'remove_ads' ? 'Ads removed' : 'Subscription active');
    else showToast(found ? 'Purchases restored' : 'No purchases to restore', { tone: found ? 'success' : 'info' });
    if (errand !== 'remove_ads' && isSubscribed(profile.user(), Date.now())) onSubscribed();
  }

  function fail(errand: Errand, error: unknown): void {
    const hasEnded = error instanceof SendError && error.kind === 'unauthorized';
    setFailed(hasEnded ? 'session' : errand);
    // The runner keeps the session's state, and learns of its end from a request of its own.
    if (hasEnded) void runner.wake();
  }

  function run(errand: Errand): void {
    setFailed(undefined);
    setPending(errand);
    if (!products) setListings(listings + 1);
    (errand === 'restore' ? billing.restore() : billing.purchase(errand))
      .then(
        (bought) => record(errand, bought),
        (error: unknown) => fail(errand, error),
      )
      .catch(showFailure)
      .finally(() => setPending(undefined));
  }

  function listAgain(): void {
    setFailed(undefined);
    setListings(listings + 1);
  }

  const retry = !failed || failed === 'session' ? undefined : failed === 'listing' ? listAgain : () => run(failed);
  return {
    isTestStore: billing.isTestStore,
    products,
    pending,
    retry,
    needsSignIn: needsSignIn && failed === 'session',
    run,
  };
}
