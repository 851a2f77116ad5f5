import { SPREADS, type Spread } from '@fsf/lore/spreads';

export function findSpreadOfProduct(productId: string | undefined): Spread | undefined {
  return SPREADS.find((spread) => spread.productId === productId);
}
