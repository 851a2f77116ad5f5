import { getFloorPlanId } from '@fsf/contract/floor-plan';
import { createPlan, createTemplateLayout } from '@fsf/metaphysics/home/editing';
import { userEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { renderApp } from '../../../test/render-app';

const HOME_ID = '3c0c6a52-8a3e-4d0b-9f6e-5b7a1d2e4f60';

test('the door direction of a home with a floor plan cannot be edited in Bagua', async () => {
  const facing = { degrees: 0, side: 'bottom', basis: 'door', isEstimate: false } as const;
  const plan = createPlan(createTemplateLayout('studio'), facing);
  await renderApp(`/bagua/${HOME_ID}`, {
    records: [
      { kind: 'home', id: HOME_ID, data: { name: 'Flat', doorDirection: 'N' } },
      { kind: 'floorPlan', id: getFloorPlanId(HOME_ID), data: { ...plan, homeId: HOME_ID } },
    ],
  });

  await userEvent.press(await screen.findByLabelText('Edit home'));

  expect(await screen.findByText(/comes from this home’s floor plan/)).toBeOnTheScreen();
  expect(screen.queryByText('The front door faces')).toBeNull();
});
