import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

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

test('an export that finishes after the account was deleted leaves no file', async () => {
  const savedFiles = new Set<string>();
  const sharing = {
    saveDownload: async (_response: Response, fileName: string) => void savedFiles.add(fileName),
    deleteSharedFiles: () => savedFiles.clear(),
  };
  await renderApp('/settings/delete-account', { device: { sharing } });
  let sendExport: (response: Response) => void;
  const exportResponse = new Promise<Response>((resolve) => (sendExport = resolve));
  globalThis.fetch = jest.fn(async (url, options) => {
    if (String(url).endsWith('/account/export')) return exportResponse;
    if (options?.method === 'DELETE') return new Response(null, { status: 204 });
    throw new TypeError('Network request failed');
  });
  fireEvent.press(await screen.findByRole('button', { name: /^Export my data/ }));
  await screen.findByText('Preparing your file…');
  fireEvent.press(screen.getByRole('button', { name: 'Delete my account' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete everything' }));
  await screen.findByText('Your account and its data have been deleted.');

  await act(async () => sendExport(new Response('{}')));

  expect([...savedFiles]).toEqual([]);
});
