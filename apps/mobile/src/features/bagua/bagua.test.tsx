import { getFloorPlanId, getHomeTaskId } from '@fsf/contract/floor-plan';
import { screen } from 'expo-router/testing-library';

import { buildPlan } from '../../../../../packages/metaphysics/test/plans';
import { renderApp } from '../../../test/render-app';
import { createTestCompass } from '../../../test/test-compass';
import { pressButton } from '../../../test/user-actions';

test('Bagua takes the door direction from the compass, then stops the sensor', async () => {
  const { compass, listeners, emitHeading } = createTestCompass();
  await renderApp('/bagua', { device: { compass } });
  await pressButton('Measure with the compass');

  emitHeading(268);
  await pressButton('Use west');

  expect(screen.getByText('Front door, facing west')).toBeOnTheScreen();
  expect(listeners.size).toBe(0);
});

test('deleting a home in Bagua deletes its floor plan and tasks', async () => {
  const homeId = '3c0c6a52-8a3e-4d0b-9f6e-5b7a1d2e4f60';
  const { device } = await renderApp(`/bagua/${homeId}`, {
    records: [
      { kind: 'home', id: homeId, data: { name: 'Flat', doorDirection: 'N' } },
      { kind: 'floorPlan', id: getFloorPlanId(homeId), data: { ...buildPlan('studio'), homeId } },
      {
        kind: 'homeTask',
        id: getHomeTaskId(homeId, 'a'),
        data: { homeId, key: 'a', status: 'done' },
      },
    ],
  });
  await pressButton('Delete home');

  await pressButton('Delete');

  await screen.findByText('Map your home');
  const database = await device.openDatabase(jest.fn());
  const rows = await database.getAllAsync('SELECT kind FROM records WHERE data IS NOT NULL', []);
  expect(rows).toEqual([{ kind: 'profile' }]);
});
