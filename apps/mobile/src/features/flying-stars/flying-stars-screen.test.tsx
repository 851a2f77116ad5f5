import { userEvent } from '@testing-library/react-native';
import { screen, within } from 'expo-router/testing-library';

import { renderApp } from '../../../test/render-app';

test('the year picker stops five years ahead', async () => {
  await renderApp('/flying-stars');
  const nextButton = await screen.findByLabelText('Next year');

  for (let pressCount = 0; pressCount < 5; pressCount += 1) {
    expect(nextButton).toBeEnabled();
    await userEvent.press(nextButton);
  }

  expect(nextButton).toBeDisabled();
});

test('a cell opens the meaning and cure of its star', async () => {
  await renderApp('/flying-stars');
  const grid = within(await screen.findByLabelText(/^Stars of \d{4}/));

  await userEvent.press(grid.getByLabelText(/star 5, Caution/));

  expect(screen.getByText(/An Earth star of disruption/)).toBeOnTheScreen();
  expect(screen.getByText(/stand a solid metal object here/)).toBeOnTheScreen();
});
