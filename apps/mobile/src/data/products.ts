import { queryOptions, useQuery } from '@tanstack/react-query';
import * as z from 'zod';

import { useServices } from '../services';
import { useCachedValue } from './cached-value';
import { useClient } from './client-context';
import { useSeeker } from './seeker';

const PRICES_CACHE_KEY = 'prices';
const pricesSchema = z.record(z.string(), z.string());

function useProductsQueryOptions() {
  const { billing } = useServices();
  const { cache } = useClient();
  const { account } = useSeeker();
  return queryOptions({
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

/** The store's current products. */
export function useProducts() {
  return useQuery(useProductsQueryOptions());
}

/** The store's last known prices, by product id. They are shown offline too. */
export function usePrices() {
  const { billing } = useServices();
  const prices = useCachedValue(PRICES_CACHE_KEY, pricesSchema);
  useQuery({
    ...useProductsQueryOptions(),
    enabled: !billing.isLoadedOnDemand || prices !== undefined,
  });
  return prices;
}
