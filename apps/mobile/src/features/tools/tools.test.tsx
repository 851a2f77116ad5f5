import { getFloorPlanId, getHomeTaskId } from '@fsf/contract/floor-plan';
import { userEvent } from '@testing-library/react-native';
import { act, screen, within } from 'expo-router/testing-library';
import { DeviceEventEmitter, Dimensions, Platform } from 'react-native';

import { buildPlan } from '../../../../../packages/metaphysics/test/plans';
import { renderApp } from '../../../test/render-app';
import type { Compass, Heading } from '../../device/device';

function setFontScale(fontScale: number) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
}

function createCompass() {
  const listeners = new Set<(heading: Heading) => void>();
  const compass: Compass = {
    async watchHeading(onHeading) {
      listeners.add(onHeading);
      return { status: 'active', remove: () => listeners.delete(onHeading) };
    },
  };
  const emitHeading = (degrees: number) =>
    act(() => listeners.forEach((listener) => listener({ degrees, needsCalibration: false })));
  return { compass, listeners, emitHeading };
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

beforeEach(() => setFontScale(1));

describe('Kua', () => {
  test('names the direction that the compass reports', async () => {
    const { compass, emitHeading } = createCompass();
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
});

test('Bagua takes the door direction from the compass, then stops the sensor', async () => {
  const { compass, listeners, emitHeading } = createCompass();
  await renderApp('/bagua', { device: { compass } });
  await pressButton('Measure with the compass');

  emitHeading(268);
  await pressButton('Use west');

  expect(screen.getByText('Front door, facing west')).toBeOnTheScreen();
  expect(listeners.size).toBe(0);
});

describe('Flying Stars', () => {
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
});

describe('Five Elements', () => {
  test('a screen reader gets the share and rank of each bar', async () => {
    await renderApp('/five-elements');

    expect(await screen.findByLabelText('Fire 40%, strongest')).toBeOnTheScreen();
    expect(screen.getByLabelText('Earth 0%, weakest')).toBeOnTheScreen();
  });

  test('the chart becomes a list at 200% text', async () => {
    setFontScale(2);
    await renderApp('/five-elements');

    expect(await screen.findByText('Water 0%, also low')).toBeOnTheScreen();
  });

  test('each missing element has its own advice', async () => {
    await renderApp('/five-elements');
    expect(await screen.findByText('Clay, stone, ceramic')).toBeOnTheScreen();

    await userEvent.press(screen.getByRole('tab', { name: 'Strengthen Water' }));

    expect(screen.getByText('Glass, mirrors, water')).toBeOnTheScreen();
  });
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
