import { createContext, use, type ComponentType } from 'react';

import type { Device } from './device/device';

export interface BillingAccount {
  userId: string;
  /** The session's bearer token. */
  token: string;
}

export interface Product {
  /** `subscription` or `spread.<id>`. */
  productId: string;
  /** Formatted by the store in the buyer's currency, such as "£2.99". */
  price: string;
  /** The renewal period. Absent for a one-off purchase. */
  period?: 'week' | 'month' | 'year';
}

/** `pending` means that the store awaits approval or payment and may complete the purchase later. */
export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending' | 'failed';

/** A method rejects when the store or the server is unreachable, but `purchase` returns `failed`. */
export interface Billing {
  /** True if the first call downloads the store's SDK. Then prices wait for the first Paywall. */
  isLoadedOnDemand?: boolean;
  getProducts(account: BillingAccount): Promise<Product[]>;
  purchase(account: BillingAccount, productId: string): Promise<PurchaseOutcome>;
  restore(account: BillingAccount): Promise<void>;
  /** Has the server re-read the store's customer. Call it after `restore`. */
  checkEntitlements(account: BillingAccount): Promise<void>;
  /**
   * The store's page for cancelling the subscription, or null without one. In the browser this
   * downloads the store's SDK too, so call it only for a subscriber.
   */
  getManagementUrl(account: BillingAccount): Promise<string | null>;
  /**
   * Stops the store's SDK from using the id of a deleted account. It never rejects. Absent if the
   * SDK sends no requests by itself.
   */
  forgetAccount?: () => Promise<void>;
}

export interface Ads {
  /** Gathers ad consent when first mounted. Calls `onUnavailable` if it has no ad to show. */
  Banner: ComponentType<{ onUnavailable: () => void }>;
  /** In points, so that the slot can reserve its space before the ad loads. */
  bannerHeight: number;
  /** Whether the user's region requires a control for changing ad consent. */
  hasPrivacyOptions(): Promise<boolean>;
  showPrivacyOptions(): Promise<void>;
}

export interface IdentityCredential {
  idToken: string;
  /** The value that the ID token's `nonce` claim must equal, if the request carried one. */
  nonce?: string;
  /** Apple only. The server exchanges it for the token that it revokes at account deletion. */
  authorizationCode?: string;
}

export interface IdentityButtonProps {
  disabled: boolean;
  /** Neither callback is called when the user cancels. */
  onCredential: (credential: IdentityCredential) => void;
  onError: (error: unknown) => void;
}

export interface IdentityProvider {
  id: 'google' | 'apple';
  /** Each provider's branding rules require its own button, which also runs its sign-in flow. */
  Button: ComponentType<IdentityButtonProps>;
}

export interface Monitoring {
  /** Reports the error's type and stack, never its message. `tags` must hold no user text. */
  captureError(error: unknown, tags?: Record<string, string>): void;
}

/** Everything that an entry point hands to `startApp`. */
export interface Services {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  /** Who runs this deployment, as the privacy policy and the terms name them. */
  operator?: { name: string; email: string };
  device: Device;
  billing: Billing;
  /** Absent on a platform without an ad network. */
  ads?: Ads;
  identityProviders: IdentityProvider[];
  monitoring: Monitoring;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
