import { screen } from 'expo-router/testing-library';

import { renderApp } from '../../test/render-app';
import { createTestDevice } from '../../test/test-device';
import type { Billing } from '../services';
import { createCacheStore } from './cache-store';
import { createDatabase } from './database';

async function renderOracle(cachedPrices?: Record<string, string>) {
  const device = createTestDevice();
  const cache = await createCacheStore(await createDatabase(await device.openDatabase(jest.fn())));
  if (cachedPrices) await cache.setValue('prices', cachedPrices);
  const getProducts = jest.fn(async () => [{ productId: 'spread.love', price: '£2.49' }]);
  const billing = { isLoadedOnDemand: true, getProducts } as unknown as Billing;

  await renderApp('/oracle', { device, services: { billing } });
  await screen.findByText('Spreads');
  return getProducts;
}

test('the Oracle does not load an on-demand store before the first Paywall', async () => {
  expect(await renderOracle()).not.toHaveBeenCalled();
});

test('the Oracle refreshes the prices that an earlier Paywall stored', async () => {
  expect(await renderOracle({ 'spread.love': '£1.99' })).toHaveBeenCalledTimes(1);
});
