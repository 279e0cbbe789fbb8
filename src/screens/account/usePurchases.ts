import { useEffect, useState } from 'react';

import { showFailure, showToast } from '../../components/overlay/toasts';
import { entitlementGain, isSubscribed } from '../../rules/account/entitlement';
import type { Entitlement } from '../../rules/account/user';
import type { Product, ProductId } from '../../services/billing/billing';
import { useAccount } from '../../state/account';
import { useBilling } from '../../state/billing';

type Errand = ProductId | 'restore';

export type Purchases = {
  isTestStore: boolean;
  /** Undefined until the store has answered. */
  products?: Product[];
  pending?: Errand;
  /** Set when the store could not be reached. */
  retry?: () => void;
  run: (errand: Errand) => void;
};

export function usePurchases(): Purchases {
  const billing = useBilling();
  const { profile } = useAccount();
  const [products, setProducts] = useState<Product[]>();
  const [listings, setListings] = useState(0);
  const [pending, setPending] = useState<Errand>();
  const [failed, setFailed] = useState<Errand | 'listing'>();

  useEffect(() => {
    billing.getProducts().then(setProducts, () => setFailed('listing'));
  }, [billing, listings]);

  async function record(errand: Errand, bought: Partial<Entitlement>): Promise<void> {
    await profile.change(entitlementGain(profile.user(), bought));
    if (errand !== 'restore') return showToast(errand === 'remove_ads' ? 'Ads removed' : 'Subscription active');
    const found =
      bought.adsRemoved || (bought.subscription && isSubscribed({ ...profile.user(), ...bought }, Date.now()));
    showToast(found ? 'Purchases restored' : 'No purchases to restore', { tone: found ? 'success' : 'info' });
  }

  function run(errand: Errand): void {
    setFailed(undefined);
    setPending(errand);
    if (!products) setListings(listings + 1);
    (errand === 'restore' ? billing.restore() : billing.purchase(errand))
      .then(
        (bought) => record(errand, bought),
        () => setFailed(errand),
      )
      .catch(showFailure)
      .finally(() => setPending(undefined));
  }

  function listAgain(): void {
    setFailed(undefined);
    setListings(listings + 1);
  }

  const retry = failed && (failed === 'listing' ? listAgain : () => run(failed));
  return { isTestStore: billing.isTestStore, products, pending, retry, run };
}
