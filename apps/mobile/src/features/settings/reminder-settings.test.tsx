import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../test/render-app';

async function renderSettings({ isPermitted }: { isPermitted: boolean }) {
  const replaceSchedule = jest.fn().mockResolvedValue(undefined);
  const openSettings = jest.fn();
  const reminders = {
    requestPermission: async () => isPermitted,
    replaceSchedule,
    addTapListener: () => jest.fn(),
  };
  await renderApp('/settings', { device: { reminders, openSettings } });
  fireEvent(await screen.findByLabelText('Daily reminder'), 'valueChange', true);

  const getScheduledTimes = () =>
    new Set(replaceSchedule.mock.lastCall?.[0].map(({ date }) => date.toTimeString().slice(0, 5)));
  return { getScheduledTimes, openSettings };
}

test('schedules the daily reminder at the chosen time', async () => {
  const { getScheduledTimes } = await renderSettings({ isPermitted: true });

  fireEvent.changeText(await screen.findByLabelText('Remind me at, minute'), '45');

  await waitFor(() => expect(getScheduledTimes()).toEqual(new Set(['08:45'])));
});

test('explains a refused permission and links to the system settings', async () => {
  const { openSettings } = await renderSettings({ isPermitted: false });

  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(screen.getByText('Notifications are turned off')).toBeVisible();
  expect(openSettings).toHaveBeenCalled();
});

test('cancels the reminders on sign-out', async () => {
  const { getScheduledTimes } = await renderSettings({ isPermitted: true });
  await waitFor(() => expect(getScheduledTimes()).toEqual(new Set(['08:00'])));

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  await waitFor(() => expect(getScheduledTimes()).toEqual(new Set()));
});
