import type { Entitlement } from '../../rules/account/user';

export type ProductId = 'monthly' | 'yearly' | 'remove_ads';

/** `price` is as the store words it, in the buyer's currency. */
export type Product = { id: ProductId; price: string };

/** An app store's billing. Each call rejects, having changed nothing, when the store cannot be reached. */
export type Billing = {
  /** Set by a store that takes no money, so that Plans can say so. */
  isTestStore: boolean;
  getProducts(): Promise<Product[]>;
  /** Gives what the purchase adds to the user record. */
  purchase(id: ProductId): Promise<Partial<Entitlement>>;
  /** Gives what this account has bought; empty if nothing. */
  restore(): Promise<Partial<Entitlement>>;
};
