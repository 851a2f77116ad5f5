import { userEvent } from '@testing-library/react-native';
import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';

import { renderApp } from '../../../test/render-app';
import { createTestCompass } from '../../../test/test-compass';
import { pressButton } from '../../../test/user-actions';

test('names the direction that the compass reports', async () => {
  const { compass, emitHeading } = createTestCompass();
  await renderApp('/kua', { device: { compass } });
  await pressButton('Find it with the compass');

  emitHeading(140);
  expect(screen.getByText('You are facing south-east')).toBeOnTheScreen();

  emitHeading(0);
  expect(screen.getByText('You are facing north')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the hardware back button returns from the form to the result', async () => {
    await renderApp('/kua');
    await pressButton('Change year or gender');

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByText('Face south-east')).toBeOnTheScreen();
  });
}

test('explains a refused compass permission', async () => {
  await renderApp('/kua', {
    device: { compass: { watchHeading: async () => ({ status: 'denied' }) } },
  });

  await pressButton('Find it with the compass');

  expect(await screen.findByText('The compass needs your permission')).toBeOnTheScreen();
});

test('keeps an invalid year and shows an error for each field', async () => {
  await renderApp('/kua', { isGuest: true });
  await userEvent.type(await screen.findByLabelText('Birth year'), '86');

  await pressButton('Find my directions');

  expect(await screen.findByText(/Enter the year with four digits/)).toBeOnTheScreen();
  expect(screen.getByText(/The Kua formula needs it/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Birth year')).toHaveDisplayValue('86');
});

test('a refused compass permission links to the system settings', async () => {
  const openSettings = jest.fn();
  await renderApp('/kua', {
    device: { openSettings, compass: { watchHeading: async () => ({ status: 'denied' }) } },
  });
  await pressButton('Find it with the compass');

  await pressButton('Open Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});
