import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/render-app';

test('asks for a connection, and does not sell, while purchases are unconfirmed', async () => {
  await renderApp('/settings');

  expect(await screen.findByText('Connect to confirm your purchases')).toBeOnTheScreen();
  expect(screen.queryByText('Buy or restore')).toBeNull();
});
