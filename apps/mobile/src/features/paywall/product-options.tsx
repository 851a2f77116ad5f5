import { SUBSCRIPTION_PRODUCT_ID } from '@fsf/contract/entitlements';
import { SPREADS } from '@fsf/lore/spreads';

import type { Product } from '../../services';
import { Section } from '../../ui/section';
import { Stack } from '../../ui/stack';
import { PriceOption } from './price-option';
import { SubscriptionBenefits } from './subscription-benefits';

type Props = {
  products: Product[];
  requestedId: string;
  selectedId: string;
  onSelect: (productId: string) => void;
};

export function ProductOptions({ products, requestedId, selectedId, onSelect }: Props) {
  const leadingIds = [...new Set([requestedId, SUBSCRIPTION_PRODUCT_ID])];
  const otherIds = SPREADS.map(({ productId }) => productId).filter(
    (productId) => productId !== requestedId,
  );

  function renderOptions(productIds: string[]) {
    return productIds
      .flatMap((id) => products.filter(({ productId }) => productId === id))
      .map((product) => (
        <PriceOption
          key={product.productId}
          product={product}
          isSelected={product.productId === selectedId}
          onPress={() => onSelect(product.productId)}
        />
      ));
  }
  const otherOptions = renderOptions(otherIds);

  return (
    <Stack gap="lg" role="radiogroup" aria-label="What to buy">
      <Stack gap="sm">{renderOptions(leadingIds)}</Stack>
      <SubscriptionBenefits />
      {otherOptions.length > 0 && (
        <Section
          title={requestedId === SUBSCRIPTION_PRODUCT_ID ? 'Single spreads' : 'Other spreads'}
        >
          <Stack gap="sm">{otherOptions}</Stack>
        </Section>
      )}
    </Stack>
  );
}
