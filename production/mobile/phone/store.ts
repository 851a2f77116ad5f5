import Purchases, { PURCHASES_ERROR_CODE, type PurchasesPackage } from 'react-native-purchases';

import type { StoreClient } from '../billing';
import { getErrorCode } from './error-code';

async function purchasePackage(storePackage: PurchasesPackage) {
  try {
    await Purchases.purchasePackage(storePackage);
    return 'purchased';
  } catch (error) {
    switch (getErrorCode(error)) {
      case PURCHASES_ERROR_CODE.PURCHASE_CANCELLED_ERROR:
        return 'cancelled';
      case PURCHASES_ERROR_CODE.PAYMENT_PENDING_ERROR:
        return 'pending';
      case PURCHASES_ERROR_CODE.PRODUCT_ALREADY_PURCHASED_ERROR:
        await Purchases.restorePurchases();
        return 'purchased';
      default:
        throw error;
    }
  }
}

/**
 * The SDK fetches its customer when the app returns to the foreground, which recreates a deleted
 * one. Do not call this at sign-out: the SDK becomes an anonymous customer, to which RevenueCat
 * may transfer the purchases of an account that still exists.
 */
export async function disconnectPhoneStore(): Promise<void> {
  // `logOut` rejects if the SDK is unconfigured or anonymous. Offline it drops the id, then rejects.
  await Promise.allSettled([Purchases.logOut()]);
}

export async function connectPhoneStore(apiKey: string, userId: string): Promise<StoreClient> {
  if (!(await Purchases.isConfigured())) Purchases.configure({ apiKey, appUserID: userId });
  else if ((await Purchases.getAppUserID()) !== userId) await Purchases.logIn(userId);

  return {
    async listPackages() {
      const { current } = await Purchases.getOfferings();
      if (!current) throw new Error('RevenueCat has no current offering');
      return current.availablePackages.map((storePackage) => ({
        productId: storePackage.identifier,
        price: storePackage.product.priceString,
        duration: storePackage.product.subscriptionPeriod,
        purchase: () => purchasePackage(storePackage),
      }));
    },
    getManagementUrl: async () => (await Purchases.getCustomerInfo()).managementURL,
    restorePurchases: () => Purchases.restorePurchases(),
  };
}
