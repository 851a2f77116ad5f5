import { SUBSCRIPTION_PRODUCT_ID } from '@fsf/contract/entitlements';
import { SPREADS } from '@fsf/lore/spreads';
import type { ReactNode } from 'react';

import type { Product } from '../../services';
import { Section } from '../../ui/section';
import { Stack } from '../../ui/stack';
import { PriceOption } from './price-option';

type Props = {
  products: Product[];
  requestedId: string;
  selectedId: string;
  onSelect: (productId: string) => void;
  /** Placed after the requested product and the subscription, and before the other spreads. */
  children: ReactNode;
};

export function ProductOptions({ products, requestedId, selectedId, onSelect, children }: Props) {
  function renderGroup(label: string, productIds: string[]) {
    const groupProducts = productIds.flatMap((id) =>
      products.filter(({ productId }) => productId === id),
    );
    if (groupProducts.length === 0) return null;
    return (
      <Stack gap="sm" role="radiogroup" aria-label={label}>
        {groupProducts.map((product) => (
          <PriceOption
            key={product.productId}
            product={product}
            isSelected={product.productId === selectedId}
            onPress={() => onSelect(product.productId)}
          />
        ))}
      </Stack>
    );
  }

  const spreadsTitle = requestedId === SUBSCRIPTION_PRODUCT_ID ? 'Single spreads' : 'Other spreads';
  const spreadOptions = renderGroup(
    spreadsTitle,
    SPREADS.map(({ productId }) => productId).filter((productId) => productId !== requestedId),
  );

  return (
    <>
      {renderGroup('What to buy', [...new Set([requestedId, SUBSCRIPTION_PRODUCT_ID])])}
      {children}
      {spreadOptions && <Section title={spreadsTitle}>{spreadOptions}</Section>}
    </>
  );
}
