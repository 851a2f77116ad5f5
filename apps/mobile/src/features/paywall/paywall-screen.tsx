import { isProductUnlocked, SUBSCRIPTION_PRODUCT_ID } from '@fsf/contract/entitlements';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';

import { useEntitlements } from '../../data/entitlements';
import { useProducts } from '../../data/products';
import { usePurchase, useRestorePurchases } from '../../data/purchases';
import { Button } from '../../ui/button';
import { NavBar } from '../../ui/nav-bar';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Skeleton } from '../../ui/skeleton';
import { showToast } from '../../ui/toast';
import { UnconfirmedPurchasesNotice } from '../../ui/unconfirmed-purchases-notice';
import { useGoBack } from '../../ui/use-go-back';
import { Checkout } from './checkout';
import { PaywallHeading } from './paywall-heading';
import { PaywallLinks } from './paywall-links';
import { findSpreadOfProduct } from './product-spread';
import { ProductOptions } from './product-options';
import { SubscriptionBenefits } from './subscription-benefits';

type Params = {
  /** The product that the seeker needs. It is preselected, and defaults to the subscription. */
  productId?: string;
  /** The spread to open after a purchase. Without it, the seeker returns to the previous screen. */
  spreadId?: string;
  /** The free allowance that has run out: `chat`, `palm` or `room`. */
  allowance?: string;
};

export function PaywallScreen() {
  const params = useLocalSearchParams<Params>();
  const router = useRouter();
  const goBack = useGoBack('/oracle');
  const requestedSpread = findSpreadOfProduct(params.productId);
  const requestedId = requestedSpread?.productId ?? SUBSCRIPTION_PRODUCT_ID;
  const [chosenId, setChosenId] = useState<string>(requestedId);
  const { getAccess, isSubscribed, isRefreshing, refresh } = useEntitlements();
  const products = useProducts();
  const purchase = usePurchase();
  const restore = useRestorePurchases();
  const requestedAccess = getAccess(requestedId);
  const offeredProducts = (products.data ?? []).filter(
    ({ productId }) => requestedAccess === 'locked' && getAccess(productId) === 'locked',
  );
  const selectedId = requestedAccess === 'locked' ? chosenId : requestedId;

  function continueWithProduct(productId: string) {
    const otherSpread = productId === requestedId ? undefined : findSpreadOfProduct(productId);
    const spreadId = otherSpread?.id ?? params.spreadId;
    if (spreadId) router.replace({ pathname: '/spreads/[spreadId]', params: { spreadId } });
    else goBack();
  }

  function purchaseProduct(productId: string) {
    purchase.mutate(productId, {
      onSuccess: (result) => {
        if (result !== 'unlocked') return;
        showToast('Unlocked. Thank you.');
        continueWithProduct(productId);
      },
    });
  }

  function restorePurchases() {
    restore.mutate(undefined, {
      onSuccess: (entitlements) => {
        showToast(
          entitlements.length > 0 ? 'Purchases restored' : 'The store has no purchases to restore.',
        );
        if (isProductUnlocked(entitlements, requestedId)) continueWithProduct(requestedId);
      },
      onError: () => showToast('We couldn’t reach the store to restore. Try again.', 'error'),
    });
  }

  function renderFooter() {
    const product = products.data?.find(({ productId }) => productId === selectedId);
    switch (getAccess(selectedId)) {
      case 'unlocked':
        return <Button label="Continue" onPress={() => continueWithProduct(selectedId)} />;
      case 'unconfirmed':
        return <UnconfirmedPurchasesNotice isRefreshing={isRefreshing} onRetry={refresh} />;
      case 'locked':
        if (product)
          return (
            <Checkout
              product={product}
              isPurchasing={purchase.isPending}
              result={purchase.data}
              error={purchase.error}
              onPurchase={() => purchaseProduct(selectedId)}
            />
          );
        if (products.isFetching) return <Skeleton label="Loading prices" lineCount={2} />;
        return (
          <Notice
            kind="failed"
            title="The store isn’t showing this price"
            text="Check your connection and try again."
            onRetry={() => void products.refetch()}
          />
        );
    }
  }

  return (
    <Screen
      header={
        <NavBar
          leading="close"
          fallbackHref="/oracle"
          right={
            <Button
              label="Restore"
              variant="text"
              isBusy={restore.isPending}
              onPress={restorePurchases}
            />
          }
        />
      }
      footer={renderFooter()}
    >
      <PaywallHeading
        spread={requestedSpread}
        allowance={params.allowance}
        isUnlocked={requestedAccess === 'unlocked'}
      />
      <ProductOptions
        products={offeredProducts}
        requestedId={requestedId}
        selectedId={selectedId}
        onSelect={setChosenId}
      >
        {(isSubscribed || requestedAccess === 'locked') && <SubscriptionBenefits />}
        <PaywallLinks />
      </ProductOptions>
    </Screen>
  );
}
