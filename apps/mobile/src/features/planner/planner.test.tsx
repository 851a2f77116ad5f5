import { getFloorPlanId } from '@fsf/contract/floor-plan';
import type { Point } from '@fsf/metaphysics/home';
import { createLayout, createPlan } from '@fsf/metaphysics/home/editing';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderApp } from '../../../test/render-app';
import { createTestDevice } from '../../../test/test-device';
import type { Compass, Device, Heading } from '../../device/device';

// Captured before `renderApp` installs fake timers.
const setRealImmediate = setImmediate;

const HOME_ID = '0b9f1f0e-6a5c-4c55-9d59-3f1d2f6a7b10';
const PLAN = createPlan(
  createLayout([
    {
      type: 'bedroom',
      rect: [0, 0, 600, 600],
      openings: [['front_door', 'left', 400, 90]],
      furniture: [['bed', 220, 0, 'top']],
    },
  ]),
  { degrees: 0, side: 'bottom', basis: 'building', isEstimate: false },
);
/** The editor's padding. In a canvas of 600 points plus padding, one point is one centimetre. */
const PADDING = 24;

function openPlanner(path: string, device: Partial<Device> = {}, name = 'Flat') {
  return renderApp(`/planner/${HOME_ID}${path}`, {
    device,
    profile: { displayName: name },
    records: [
      { kind: 'home', id: HOME_ID, data: { name, doorDirection: 'E' } },
      { kind: 'floorPlan', id: getFloorPlanId(HOME_ID), data: { ...PLAN, homeId: HOME_ID } },
    ],
  });
}

async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function openEditor() {
  await openPlanner('/edit');
  const size = 600 + 2 * PADDING;
  fireEvent(await screen.findByLabelText('Plan being edited'), 'layout', {
    nativeEvent: { layout: { width: size, height: size } },
  });
}

function getTouch({ x, y }: Point): Point {
  return { x: x + PADDING, y: y + PADDING };
}

function fireGesture(testId: string, events: object[]) {
  return act(async () => {
    // The detector installs its latest callbacks in a real `setImmediate`.
    await new Promise<void>((resolve) => setRealImmediate(resolve));
    fireGestureHandler(getByGestureTestId(testId), events);
  });
}

function tapPlan(point: Point) {
  return fireGesture('plan-tap', [{ state: State.ACTIVE, ...getTouch(point) }]);
}

function dragFinger(from: Point, to: Point, finalState: State = State.END) {
  return fireGesture('plan-pan', [
    { state: State.BEGAN, ...getTouch(from) },
    { state: State.ACTIVE, ...getTouch(from) },
    { state: State.ACTIVE, ...getTouch(to) },
    { state: finalState, ...getTouch(to) },
  ]);
}

describe('editor', () => {
  test('dragging the bed off its wall changes its verdict', async () => {
    await openEditor();

    await dragFinger({ x: 300, y: 100 }, { x: 300, y: 200 });

    expect(screen.getByText(/The headboard has no solid wall behind it/)).toBeOnTheScreen();
  });

  test('a drag that the system cancels changes nothing', async () => {
    await openEditor();

    await dragFinger({ x: 300, y: 100 }, { x: 300, y: 200 }, State.CANCELLED);

    expect(screen.getByText(/^Well placed/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('a tap selects a room, and its handle resizes it on the grid', async () => {
    await openEditor();

    await tapPlan({ x: 450, y: 450 });
    await dragFinger({ x: 600, y: 300 }, { x: 497, y: 310 });

    expect(screen.getByText('5 m × 6 m')).toBeOnTheScreen();
  });

  test('after a pinch to twice the size, a drag covers half the distance', async () => {
    await openEditor();
    const { x: focalX, y: focalY } = getTouch({ x: 0, y: 445 });
    const pinch = { focalX, focalY, numberOfPointers: 2 };

    await fireGesture('plan-pinch', [
      { ...pinch, scale: 1 },
      { ...pinch, scale: 2 },
    ]);
    await dragFinger({ x: 0, y: 445 }, { x: 0, y: 245 });

    expect(screen.getByText('3 m from the corner')).toBeOnTheScreen();
  });

  test('selecting from the list brings a piece that was panned away back into view', async () => {
    await openEditor();
    await dragFinger({ x: -20, y: -20 }, { x: 600, y: 600 });

    await pressControl('Select from a list');
    await pressControl('Bed', 'radio');
    await dragFinger({ x: 300, y: 100 }, { x: 300, y: 200 });

    expect(screen.getByText(/The headboard has no solid wall behind it/)).toBeOnTheScreen();
  });

  test('buttons alone select and move a piece', async () => {
    await openEditor();

    await pressControl('Select from a list');
    await pressControl('Bed', 'radio');
    await pressControl('By 10 cm');
    await pressControl('Move down');

    expect(screen.getByText(/^Better moved/)).toBeOnTheScreen();
  });

  test('undo and redo step through a turn', async () => {
    await openEditor();
    await tapPlan({ x: 300, y: 100 });
    await pressControl('Turn');

    await pressControl('Undo');
    expect(screen.getByText(/head south$/)).toBeOnTheScreen();
    await pressControl('Redo');
    expect(screen.getByText(/head west$/)).toBeOnTheScreen();
  });
});

describe('compass', () => {
  async function takeReadings(readings: number[]) {
    const remove = jest.fn();
    let emitHeading: (heading: Heading) => void = () => undefined;
    const compass: Compass = {
      async watchHeading(onHeading) {
        emitHeading = onHeading;
        return { status: 'active', remove };
      },
    };
    await openPlanner('/facing', { compass });
    await pressControl('Measure with the compass');
    for (const [index, degrees] of readings.entries()) {
      act(() => emitHeading({ degrees, needsCalibration: false }));
      await pressControl(`Take reading ${index + 1} of 3`);
    }
    return { remove };
  }

  test('three readings are averaged across north', async () => {
    await takeReadings([359, 2, 5]);

    expect(screen.getByLabelText('Degrees')).toHaveDisplayValue('2');
  });

  test('the sensor stops after the third reading', async () => {
    const { remove } = await takeReadings([90, 90, 90]);

    expect(remove).toHaveBeenCalledTimes(1);
  });

  test('scattered readings get a warning', async () => {
    await takeReadings([170, 180, 195]);

    expect(screen.getByText('Your readings differ by 25°')).toBeOnTheScreen();
  });

  test('after a refused permission, degrees can be typed', async () => {
    await openPlanner('/facing', { compass: { watchHeading: async () => ({ status: 'denied' }) } });

    await pressControl('Measure with the compass');
    await act(async () => fireEvent.changeText(screen.getByLabelText('Degrees'), '172'));

    expect(screen.getByText('The compass needs your permission')).toBeOnTheScreen();
    expect(screen.getByLabelText('Compass: South, 172° (S1)')).toBeOnTheScreen();
  });
});

describe('to-do list', () => {
  async function openTasks() {
    await openPlanner('');
    await pressControl('To do', 'tab');
  }

  test('ticking an item counts it as done', async () => {
    await openTasks();

    await pressControl(/^Stand a solid metal object/, 'checkbox');

    expect(await screen.findByText('1 of 8 done')).toBeOnTheScreen();
  });

  test('dismissing an item takes it out of the count', async () => {
    await openTasks();

    await pressControl('Dismiss');

    expect(await screen.findByText('0 of 7 done')).toBeOnTheScreen();
  });
});

test('a resident’s layer opens on their best direction', async () => {
  await openPlanner('');
  await pressControl('Layers', 'tab');

  await pressControl('Your directions', 'radio');

  expect(screen.getByText('South-east · Bedroom')).toBeOnTheScreen();
});

test('a move of the changeover can be ticked off', async () => {
  await openPlanner('/changeover');

  await pressControl('Star 5: solid metal', 'checkbox');

  expect(
    await screen.findByRole('checkbox', { name: 'Star 5: solid metal', checked: true }),
  ).toBeOnTheScreen();
});

describe('report', () => {
  async function shareReport(sharePdf: jest.Mock, name?: string): Promise<string> {
    await openPlanner('/details', { sharing: { ...createTestDevice().sharing, sharePdf } }, name);
    await pressControl('Share or print the report');
    await waitFor(() => expect(sharePdf).toHaveBeenCalledTimes(1));
    return sharePdf.mock.calls[0][0];
  }

  test('holds the plan, the placements, the to-do list and the changeover', async () => {
    const html = await shareReport(jest.fn());

    expect(html).toMatch(
      /<svg.*headboard on the south wall.*Stand a solid metal object.*To move by 4 February/s,
    );
  });

  test('keeps markup in a name as text', async () => {
    const html = await shareReport(jest.fn(), '<img src=x> & co');

    expect(html).toContain('<h1>&lt;img src=x&gt; &amp; co</h1>');
    expect(html).not.toContain('<img');
  });

  test('a failure to print is shown', async () => {
    await shareReport(jest.fn().mockRejectedValue(new Error('No space left on device')));

    expect(await screen.findByText(/The report couldn’t be made/)).toBeOnTheScreen();
  });
});
