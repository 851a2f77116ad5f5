import { useQuery } from '@tanstack/react-query';
import * as z from 'zod';

import { useServices } from '../services';
import { useCachedValue } from './cached-value';
import { useClient } from './client-context';
import { useSeeker } from './seeker';

const PRICES_CACHE_KEY = 'prices';
const pricesSchema = z.record(z.string(), z.string());

/** The store's current products. Only the Paywall asks the store. */
export function useProducts() {
  const { billing } = useServices();
  const { cache } = useClient();
  const { account } = useSeeker();
  return useQuery({
    queryKey: ['products'],
    queryFn: async () => {
      const products = await billing.getProducts(account);
      await cache.setValue(
        PRICES_CACHE_KEY,
        Object.fromEntries(products.map(({ productId, price }) => [productId, price])),
      );
      return products;
    },
  });
}

/** The prices that the Paywall last showed, by product id. */
export function useCachedPrices() {
  return useCachedValue(PRICES_CACHE_KEY, pricesSchema);
}
