import { ErrorCode, Purchases as WebPurchases, PurchasesError } from '@revenuecat/purchases-js';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { sendJson, startHttpServer } from '../server/test/http-server';
import { createBilling, type StoreClient } from './billing';
import { connectWebStore } from './browser/web-billing';
import { connectPhoneStore, disconnectPhoneStore } from './phone/store';

const phoneSdk = vi.hoisted(() => ({
  configure: vi.fn(),
  isConfigured: vi.fn(),
  getAppUserID: vi.fn(),
  logIn: vi.fn(),
  logOut: vi.fn(),
  getOfferings: vi.fn(),
  purchasePackage: vi.fn(),
  restorePurchases: vi.fn(),
  getCustomerInfo: vi.fn(),
}));
vi.mock('react-native-purchases', () => ({
  default: phoneSdk,
  PURCHASES_ERROR_CODE: {
    PURCHASE_CANCELLED_ERROR: '1',
    PRODUCT_ALREADY_PURCHASED_ERROR: '6',
    PAYMENT_PENDING_ERROR: '20',
  },
}));

const webSdk = {
  getAppUserId: vi.fn(),
  changeUser: vi.fn(),
  getOfferings: vi.fn(),
  purchase: vi.fn(),
  getCustomerInfo: vi.fn(),
};

const ACCOUNT = { userId: 'user-1', token: 'token-1' };
const OFFERING = {
  availablePackages: [
    ['subscription', '£4.99', 'P1M'],
    ['spread.career', '£1.99', null],
    ['quarterly', '£12.99', 'P3M'],
  ].map(([identifier, price, duration]) => ({
    identifier,
    product: { priceString: price, subscriptionPeriod: duration },
    webBillingProduct: { price: { formattedPrice: price }, normalPeriodDuration: duration },
  })),
};

const monitoring = { captureError: vi.fn() };

function createTestBilling(
  connect: (apiKey: string, userId: string) => Promise<StoreClient>,
  apiUrl = '',
) {
  return createBilling({ apiUrl, monitoring, connectStore: (userId) => connect('key', userId) });
}

beforeEach(() => {
  vi.resetAllMocks();
  vi.spyOn(WebPurchases, 'configure').mockReturnValue(webSdk as unknown as WebPurchases);
  phoneSdk.getOfferings.mockResolvedValue({ current: OFFERING });
  webSdk.getOfferings.mockResolvedValue({ current: OFFERING });
});

describe.each([
  {
    platform: 'phone',
    billing: createTestBilling(connectPhoneStore),
    sdk: phoneSdk,
    purchaseMock: phoneSdk.purchasePackage,
    createError: (code: ErrorCode) => Object.assign(new Error(), { code: String(code) }),
  },
  {
    platform: 'web',
    billing: createTestBilling(connectWebStore),
    sdk: webSdk,
    purchaseMock: webSdk.purchase,
    createError: (code: ErrorCode) => new PurchasesError(code),
  },
])('$platform billing', ({ billing, sdk, purchaseMock, createError }) => {
  test('lists the products whose period the Paywall can state', async () => {
    expect(await billing.getProducts(ACCOUNT)).toEqual([
      { productId: 'subscription', price: '£4.99', period: 'month' },
      { productId: 'spread.career', price: '£1.99' },
    ]);
  });

  test('rejects without a current offering', async () => {
    sdk.getOfferings.mockResolvedValue({ current: null });

    await expect(billing.getProducts(ACCOUNT)).rejects.toThrow('no current offering');
  });

  test('purchases the package of the product', async () => {
    expect(await billing.purchase(ACCOUNT, 'spread.career')).toBe('purchased');
    expect(JSON.stringify(purchaseMock.mock.calls)).toContain('"identifier":"spread.career"');
  });

  test.each([
    ['cancelled', ErrorCode.UserCancelledError],
    ['pending', ErrorCode.PaymentPendingError],
    ['purchased', ErrorCode.ProductAlreadyPurchasedError],
  ])('returns %s for error code %i and reports nothing', async (expected, code) => {
    purchaseMock.mockRejectedValue(createError(code));

    expect(await billing.purchase(ACCOUNT, 'subscription')).toBe(expected);
    expect(monitoring.captureError).not.toHaveBeenCalled();
  });

  test('returns failed for a store problem and reports it', async () => {
    purchaseMock.mockRejectedValue(createError(ErrorCode.StoreProblemError));

    expect(await billing.purchase(ACCOUNT, 'subscription')).toBe('failed');
    expect(monitoring.captureError).toHaveBeenCalledOnce();
  });

  test('returns the management URL', async () => {
    sdk.getCustomerInfo.mockResolvedValue({ managementURL: 'https://store.example/manage' });

    expect(await billing.getManagementUrl(ACCOUNT)).toBe('https://store.example/manage');
  });
});

test('the phone SDK restores as the account, never as an anonymous customer', async () => {
  await createTestBilling(connectPhoneStore).restore(ACCOUNT);

  expect(phoneSdk.configure).toHaveBeenCalledWith({ apiKey: 'key', appUserID: ACCOUNT.userId });
  expect(phoneSdk.restorePurchases).toHaveBeenCalledAfter(phoneSdk.configure);
});

test('the phone SDK switches account before a purchase', async () => {
  phoneSdk.isConfigured.mockResolvedValue(true);
  phoneSdk.getAppUserID.mockResolvedValue('previous-user');

  await createTestBilling(connectPhoneStore).purchase(ACCOUNT, 'subscription');

  expect(phoneSdk.logIn).toHaveBeenCalledWith(ACCOUNT.userId);
  expect(phoneSdk.purchasePackage).toHaveBeenCalledAfter(phoneSdk.logIn);
});

test('disconnecting logs the phone SDK out, and succeeds offline', async () => {
  phoneSdk.logOut.mockRejectedValue(new Error('offline'));

  await disconnectPhoneStore();

  expect(phoneSdk.logOut).toHaveBeenCalledOnce();
});

test('the web SDK switches account before a purchase', async () => {
  webSdk.getAppUserId.mockReturnValue('previous-user');

  await createTestBilling(connectWebStore).purchase(ACCOUNT, 'subscription');

  expect(webSdk.changeUser).toHaveBeenCalledWith(ACCOUNT.userId);
  expect(webSdk.purchase).toHaveBeenCalledAfter(webSdk.changeUser);
});

test('checkEntitlements asks the server to re-read the store and claims nothing', async () => {
  const onRequest = vi.fn();
  const server = await startHttpServer(({ method, url, headers }, body, response) => {
    onRequest(method, url, headers.authorization, body.toString());
    sendJson(response, 200, {});
  });
  onTestFinished(server.close);

  await createTestBilling(connectPhoneStore, server.url).checkEntitlements(ACCOUNT);

  expect(onRequest).toHaveBeenCalledWith('POST', '/entitlements/refresh', 'Bearer token-1', '');
});
