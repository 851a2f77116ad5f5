import { userEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { renderApp } from '../../../test/render-app';

test('a luck pillar on the timeline opens its decade', async () => {
  await renderApp('/four-pillars');

  // A woman born in a yang year counts backward from her Fire Rooster month.
  await userEvent.press(await screen.findByLabelText(/from age 11, Wood Goat/));

  expect(screen.getByText(/1998 – .* 2008$/)).toBeOnTheScreen();
});
