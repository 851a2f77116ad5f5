import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '../../../test/render-app';

async function renderWithReminders(initialUrl: string) {
  const addTapListener = jest.fn().mockReturnValue(jest.fn());
  const reminders = {
    requestPermission: async () => true,
    replaceSchedule: async () => undefined,
    addTapListener,
  };
  await renderApp(initialUrl, { device: { reminders } });
  return { tapReminder: () => act(async () => addTapListener.mock.lastCall[0]('/')) };
}

test('a tapped reminder returns to Today without stacking a second copy', async () => {
  const { tapReminder } = await renderWithReminders('/');
  fireEvent.press(await screen.findByRole('button', { name: 'Settings' }));
  await screen.findByText('Edit profile');

  await tapReminder();

  expect(screen).toHavePathname('/');
  expect(router.canGoBack()).toBe(false);
});

test('a tapped reminder switches from another tab to Today', async () => {
  const { tapReminder } = await renderWithReminders('/tools');
  await screen.findByText('Home planner');

  await tapReminder();

  expect(screen).toHavePathname('/');
});
