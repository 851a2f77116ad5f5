import { getFloorPlanId } from '@fsf/contract/floor-plan';
import { createPlan, createTemplateLayout } from '@fsf/metaphysics/home/editing';
import { userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';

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

describe('a kept date that is reopened from the Lucky calendar', () => {
  const HOME_ID = '0b9f1f0e-6a5c-4c55-9d59-3f1d2f6a7b10';
  const NORTH_FACING_PLAN = createPlan(createTemplateLayout('studio'), {
    degrees: 0,
    side: 'bottom',
    basis: 'door',
    isEstimate: false,
  });

  async function keepAndReopenDate(date: string, conditionParams: string) {
    await renderApp(`/find-date/day?date=${date}&activity=moving&${conditionParams}`, {
      records: [
        { kind: 'home', id: HOME_ID, data: { name: 'Flat', doorDirection: 'N' } },
        {
          kind: 'floorPlan',
          id: getFloorPlanId(HOME_ID),
          data: { ...NORTH_FACING_PLAN, homeId: HOME_ID },
        },
      ],
    });
    await userEvent.press(await screen.findByText('Keep this date'));
    await userEvent.press(await screen.findByText('Save'));
    await screen.findByText('Kept: Moving in');
    await act(async () => router.replace(`/lucky?date=${date}`));
    await userEvent.press(await screen.findByText('A date you kept'));
  }

  test('still counts Ghost Month', async () => {
    await keepAndReopenDate('2027-08-10', 'avoidGhostMonth=true');

    expect(await screen.findByText('In Ghost Month')).toBeOnTheScreen();
  });

  test('still counts its home', async () => {
    // A Rat day, opposite the Horse in which a north-facing home sits.
    await keepAndReopenDate('2027-04-15', `homeId=${HOME_ID}`);

    expect(await screen.findByText('A clash for the home')).toBeOnTheScreen();
  });
});

test('a date that was stored without search conditions is listed with its verdict', async () => {
  await renderApp('/find-date', { records: [SAVED_WEDDING] });

  await userEvent.press(await screen.findByText('Kept'));

  expect(await screen.findByText('Favoured')).toBeOnTheScreen();
});

test('a link with an impossible date opens the search form', async () => {
  await renderApp('/find-date/day?date=2027-02-30&activity=wedding');

  expect(await screen.findByText('What is it for?')).toBeOnTheScreen();
});

test('at 200% text, the Lucky calendar is a list that names a kept date', async () => {
  await renderApp('/lucky?date=2027-04-01', { records: [SAVED_WEDDING], fontScale: 2 });

  expect(await screen.findByText(/^Saturday 17 April.*Neutral, Wedding$/)).toBeOnTheScreen();
});
