import { SPREADS } from '@fsf/lore/spreads';
import type { Billing, BillingAccount, Product, PurchaseOutcome } from '@fsf/mobile/services';
import { ofetch } from 'ofetch';

const REQUEST_TIMEOUT_MS = 10_000;
const PENDING_APPROVAL_MS = 20_000;

/** Stands in for the store's payment sheet: the developer chooses how the purchase ends. */
export type PaymentPrompt = (title: string, message: string) => Promise<PurchaseOutcome>;

function getSpreadPrice(cardCount: number): string {
  if (cardCount <= 2) return '$0.99';
  return cardCount <= 5 ? '$1.99' : '$2.99';
}

const PRODUCTS: Product[] = [
  { productId: 'subscription', price: '$4.99', period: 'month' },
  ...SPREADS.map(({ productId, cardCount }) => ({ productId, price: getSpreadPrice(cardCount) })),
];

/** Records purchases in the dev server's sandbox store. */
export function createSandboxBilling(apiUrl: string, promptForPayment: PaymentPrompt): Billing {
  function postRequest<Result>({ token }: BillingAccount, path: string, body?: object) {
    return ofetch<Result>(path, {
      baseURL: apiUrl,
      method: 'POST',
      headers: { Authorization: `Bearer ${token}` },
      body,
      timeout: REQUEST_TIMEOUT_MS,
    });
  }

  function recordPurchase(account: BillingAccount, productId: string): Promise<PurchaseOutcome> {
    return postRequest(account, '/dev/purchases', { productId }).then(
      () => 'purchased',
      () => 'failed',
    );
  }

  return {
    getProducts: () => Promise.resolve(PRODUCTS),
    async purchase(account, productId) {
      const outcome = await promptForPayment(
        'Sandbox store',
        `${productId}. Nothing is charged. A pending purchase is approved after ${PENDING_APPROVAL_MS / 1000} seconds if the app stays open.`,
      );
      if (outcome === 'purchased') return recordPurchase(account, productId);
      if (outcome === 'pending') {
        setTimeout(() => void recordPurchase(account, productId), PENDING_APPROVAL_MS);
      }
      return outcome;
    },
    async restore(account) {
      await postRequest(account, '/dev/purchases/restore');
    },
    checkEntitlements: (account) => postRequest(account, '/entitlements/refresh'),
    getManagementUrl: () => Promise.resolve(null),
  };
}
