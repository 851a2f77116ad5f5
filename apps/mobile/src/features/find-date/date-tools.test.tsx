import { userEvent } from '@testing-library/react-native';
import { screen, waitFor } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { renderApp } from '../../../test/render-app';

const WEDDING_URL = '/find-date/day?date=2027-04-17&activity=wedding&personIds=profile';
const SAVED_WEDDING = {
  kind: 'savedDate',
  id: '3f2b8c1e-5d0c-4f0e-8a53-2f1d7c9b4e10',
  data: { date: '2027-04-17', activity: 'wedding', personIds: ['profile'] },
};

async function exportSavedWedding(shareTextFile: jest.Mock) {
  const sharing = { shareTextFile, shareViewImage: jest.fn(), sharePdf: jest.fn() };
  await renderApp(WEDDING_URL, { records: [SAVED_WEDDING], device: { sharing } });
  await userEvent.press(await screen.findByText('Add to my calendar'));
}

test('a kept date goes to the share sheet as a calendar file', async () => {
  const shareTextFile = jest.fn();

  await exportSavedWedding(shareTextFile);

  await waitFor(() =>
    expect(shareTextFile).toHaveBeenCalledWith({
      fileName: '2027-04-17.ics',
      mimeType: 'text/calendar',
      text: expect.stringContaining('SUMMARY:Wedding'),
    }),
  );
});

test('a failed export is shown', async () => {
  await exportSavedWedding(jest.fn().mockRejectedValue(new Error('No space left on device')));

  expect(await screen.findByText(/The calendar file couldn’t be made/)).toBeOnTheScreen();
});

test('a link with an impossible date opens the search form', async () => {
  await renderApp('/find-date/day?date=2027-02-30&activity=wedding');

  expect(await screen.findByText('What is it for?')).toBeOnTheScreen();
});

test('the Lucky calendar becomes a list at 200% text', async () => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 2 } });

  await renderApp('/lucky?date=2027-04-01', { records: [SAVED_WEDDING] });

  expect(await screen.findByText(/^Saturday 17 April.*Neutral, Wedding$/)).toBeOnTheScreen();
});

test('a luck pillar on the timeline opens its decade', async () => {
  await renderApp('/four-pillars');

  // A woman born in a yang year counts backward from her Fire Rooster month.
  await userEvent.press(await screen.findByLabelText(/from age 11, Wood Goat/));

  expect(screen.getByText(/1998 – .* 2008$/)).toBeOnTheScreen();
});
