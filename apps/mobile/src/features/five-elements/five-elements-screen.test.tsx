import { userEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { renderApp } from '../../../test/render-app';

test('a screen reader gets the share and rank of each bar', async () => {
  await renderApp('/five-elements');

  expect(await screen.findByLabelText('Fire 40%, strongest')).toBeOnTheScreen();
  expect(screen.getByLabelText('Earth 0%, weakest')).toBeOnTheScreen();
});

test('the chart becomes a list at 200% text', async () => {
  await renderApp('/five-elements', { fontScale: 2 });

  expect(await screen.findByText('Water 0%, also low')).toBeOnTheScreen();
});

test('each missing element has its own advice', async () => {
  await renderApp('/five-elements');
  expect(await screen.findByText('Clay, stone, ceramic')).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('tab', { name: 'Strengthen Water' }));

  expect(screen.getByText('Glass, mirrors, water')).toBeOnTheScreen();
});
