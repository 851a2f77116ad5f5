import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { renderApp } from '../../test/render-app';

async function confirmDeletion({ isOnline }: { isOnline: boolean }) {
  const { billing } = await renderApp('/settings/delete-account');
  billing.forgetAccount = jest.fn();
  globalThis.fetch = async (_url, options) => {
    if (isOnline && options?.method === 'DELETE') return new Response(null, { status: 204 });
    throw new TypeError('Network request failed');
  };

  fireEvent.press(await screen.findByRole('button', { name: 'Delete my account' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete everything' }));
  return billing;
}

test('deleting the account makes the store’s SDK forget it', async () => {
  const { forgetAccount } = await confirmDeletion({ isOnline: true });

  await waitFor(() => expect(forgetAccount).toHaveBeenCalledTimes(1));
});

test('a failed deletion leaves the store’s SDK signed in', async () => {
  const { forgetAccount } = await confirmDeletion({ isOnline: false });

  await screen.findByText(/can’t reach the server/);

  expect(forgetAccount).not.toHaveBeenCalled();
});
