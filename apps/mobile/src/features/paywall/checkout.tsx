import { getErrorMessage } from '../../data/api-error';
import { useEntitlements } from '../../data/entitlements';
import { useIsOnline } from '../../data/network';
import { usePurchaseAttemptStatus } from '../../data/purchase-attempts';
import type { PurchaseResult } from '../../data/purchases';
import type { Product } from '../../services';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { findSpreadOfProduct } from './product-spread';

const AWAITED_PURCHASE_NOTICES = {
  pending: {
    title: 'Waiting for the store',
    text: 'Your payment needs approval or is still clearing. This unlocks once it goes through.',
  },
  purchased: {
    title: 'Paid, and not yet confirmed',
    text: 'The store took your payment, but we couldn’t confirm it yet. You won’t pay again.',
  },
};

function ResultNotice({ result }: { result: PurchaseResult | undefined }) {
  switch (result) {
    case 'cancelled':
      return <Notice text="Purchase cancelled. You haven’t been charged." />;
    case 'failed':
      return (
        <Notice
          kind="failed"
          title="The purchase didn’t go through"
          text="Check your payment method and try again. If you were charged, tap Restore."
        />
      );
    case 'consentDeclined':
      return (
        <Notice text="These readings are written by AI, so we need your permission before you buy." />
      );
    default:
      return null;
  }
}

/** Names the spread, since its option may have scrolled out of view. */
function describeTerms({ productId, price, period }: Product): string {
  return period
    ? `Renews at ${price} every ${period} until you cancel. Your daily reading, card and calculators stay free.`
    : `Pay once to keep ${findSpreadOfProduct(productId)?.title ?? 'it'}, with no ads.`;
}

type Props = {
  product: Product;
  isPurchasing: boolean;
  /** How the last attempt on this screen ended. */
  result: PurchaseResult | undefined;
  error: Error | null;
  onPurchase: () => void;
};

export function Checkout({ product, isPurchasing, result, error, onPurchase }: Props) {
  const { productId, price, period } = product;
  const isOnline = useIsOnline();
  const attemptStatus = usePurchaseAttemptStatus(productId);
  const { isRefreshing, refresh } = useEntitlements();

  if (!isPurchasing && (attemptStatus === 'pending' || attemptStatus === 'purchased')) {
    return (
      <Notice {...AWAITED_PURCHASE_NOTICES[attemptStatus]}>
        <Button label="Check again" variant="outline" isBusy={isRefreshing} onPress={refresh} />
        {attemptStatus === 'pending' && (
          <Button label="Pay another way" variant="text" onPress={onPurchase} />
        )}
      </Notice>
    );
  }
  if (!isOnline) return <Notice kind="offline" title="Buying needs a connection" />;

  return (
    <>
      {error ? (
        <Notice kind="failed" text={getErrorMessage(error)} />
      ) : (
        <ResultNotice result={result} />
      )}
      <Button
        label={period ? `Subscribe for ${price} a ${period}` : `Buy for ${price}`}
        isBusy={isPurchasing}
        onPress={onPurchase}
      />
      <Text variant="note" align="center">
        {describeTerms(product)}
      </Text>
    </>
  );
}
