import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/render-app';
import { openTestDatabase } from '../../../test/test-device';

const DISK_ERROR = new Error('disk I/O error');

/** Opens Crystals while SQLite fails to read them. */
async function renderFailingScreen() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const database = openTestDatabase();
  const { getAllAsync } = database;
  const failingRead = jest
    .spyOn(database, 'getAllAsync')
    .mockImplementation((sql, params) =>
      params.includes('ownedCrystal') ? Promise.reject(DISK_ERROR) : getAllAsync(sql, params),
    );
  const device = { openDatabase: async () => database };
  const { monitoring } = await renderApp('/crystals', { device });
  await screen.findByText('This screen didn’t open');
  return { monitoring, failingRead };
}

test('a screen that throws is reported', async () => {
  const { monitoring } = await renderFailingScreen();

  expect(monitoring.captureError).toHaveBeenCalledWith(DISK_ERROR, { task: 'render' });
});

test('"Try again" repeats the read that failed', async () => {
  const { failingRead } = await renderFailingScreen();
  failingRead.mockRestore();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Add your first crystal')).toBeOnTheScreen();
});

test('a screen that a link opened offers a way to Today', async () => {
  await renderFailingScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Go to Today' }));

  expect(await screen.findByText('Lucky items')).toBeOnTheScreen();
});
