import { ErrorCode, Purchases, PurchasesError, type Package } from '@revenuecat/purchases-js';

import type { StoreClient } from '../billing';

async function purchasePackage(purchases: Purchases, rcPackage: Package) {
  try {
    await purchases.purchase({ rcPackage });
    return 'purchased';
  } catch (error) {
    const errorCode = error instanceof PurchasesError ? error.errorCode : undefined;
    if (errorCode === ErrorCode.UserCancelledError) return 'cancelled';
    if (errorCode === ErrorCode.PaymentPendingError) return 'pending';
    if (errorCode === ErrorCode.ProductAlreadyPurchasedError) return 'purchased';
    throw error;
  }
}

export async function connectWebStore(apiKey: string, userId: string): Promise<StoreClient> {
  const purchases = Purchases.isConfigured()
    ? Purchases.getSharedInstance()
    : Purchases.configure({
        apiKey,
        appUserId: userId,
        flags: { collectAnalyticsEvents: false, autoCollectUTMAsMetadata: false },
      });
  if (purchases.getAppUserId() !== userId) await purchases.changeUser(userId);

  return {
    async listPackages() {
      const { current } = await purchases.getOfferings();
      if (!current) throw new Error('RevenueCat has no current offering');
      return current.availablePackages.map((rcPackage) => ({
        productId: rcPackage.identifier,
        price: rcPackage.webBillingProduct.price.formattedPrice,
        duration: rcPackage.webBillingProduct.normalPeriodDuration,
        purchase: () => purchasePackage(purchases, rcPackage),
      }));
    },
    getManagementUrl: async () => (await purchases.getCustomerInfo()).managementURL,
  };
}
