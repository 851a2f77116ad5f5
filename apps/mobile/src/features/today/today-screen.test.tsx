import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { renderApp } from '../../../test/render-app';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 7, 9) }));

test('shows the calculated facts without the server', async () => {
  await renderApp('/');

  expect(await screen.findByText('Reading needs a connection')).toBeVisible();
  expect(screen.getByText('Fire Dog day')).toBeVisible();
  expect(screen.getByText('Your aura is green')).toBeVisible();
});

test('explains the aura with the seeker’s own elements', async () => {
  await renderApp('/');

  fireEvent.press(await screen.findByRole('button', { name: 'Why is your aura green?' }));

  expect(screen.getByText('Wood feeds Fire')).toBeOnTheScreen();
});

test('sends a guest to Welcome', async () => {
  await renderApp('/', { isGuest: true });

  expect(await screen.findByRole('button', { name: 'Try Kua calculator' })).toBeVisible();
});

test('an expired token leads to Welcome, which says that nothing is lost', async () => {
  await renderApp('/');
  await screen.findByText('Reading needs a connection');
  const body = JSON.stringify({ code: 'unauthenticated', message: 'Please sign in.' });
  const headers = { 'content-type': 'application/json' };
  globalThis.fetch = async () => new Response(body, { status: 401, headers });

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText(/Everything on this device is still here/)).toBeVisible();
});
