import type { Billing, Monitoring, Product, PurchaseOutcome } from '@fsf/mobile/services';
import { ofetch } from 'ofetch';

const REFRESH_TIMEOUT_MS = 20_000;

const PERIODS: Record<string, Product['period']> = { P1W: 'week', P1M: 'month', P1Y: 'year' };

/** A package of RevenueCat's current offering, whose identifier is our product id. */
interface StorePackage {
  productId: string;
  price: string;
  /** An ISO 8601 duration, or null for a one-off purchase. */
  duration: string | null;
  /** Rejects with every error that is not an outcome. */
  purchase(): Promise<Exclude<PurchaseOutcome, 'failed'>>;
}

/** One platform's RevenueCat SDK, signed in as one account. */
export interface StoreClient {
  listPackages(): Promise<StorePackage[]>;
  getManagementUrl(): Promise<string | null>;
  /** Absent in Web Billing, where purchases belong to the account and not to a device's store. */
  restorePurchases?: () => Promise<unknown>;
}

interface BillingOptions {
  apiUrl: string;
  monitoring: Monitoring;
  connectStore: (userId: string) => Promise<StoreClient>;
}

export function createBilling({ apiUrl, monitoring, connectStore }: BillingOptions): Billing {
  const listPackages = async (userId: string) => (await connectStore(userId)).listPackages();

  return {
    async getProducts({ userId }) {
      return (await listPackages(userId)).flatMap(({ productId, price, duration }): Product[] => {
        if (!duration) return [{ productId, price }];
        // A subscription whose period the Paywall cannot state must not be offered.
        const period = PERIODS[duration];
        return period ? [{ productId, price, period }] : [];
      });
    },

    async purchase({ userId }, productId) {
      try {
        const packages = await listPackages(userId);
        const selected = packages.find((candidate) => candidate.productId === productId);
        if (!selected) throw new Error(`The current offering has no package ${productId}`);
        return await selected.purchase();
      } catch (error) {
        monitoring.captureError(error, { kind: 'purchase', productId });
        return 'failed';
      }
    },

    async restore({ userId }) {
      await (await connectStore(userId)).restorePurchases?.();
    },

    async checkEntitlements({ token }) {
      await ofetch(`${apiUrl}/entitlements/refresh`, {
        method: 'POST',
        headers: { authorization: `Bearer ${token}` },
        timeout: REFRESH_TIMEOUT_MS,
      });
    },

    getManagementUrl: async ({ userId }) => (await connectStore(userId)).getManagementUrl(),
  };
}
