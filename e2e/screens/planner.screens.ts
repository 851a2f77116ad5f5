import { test } from './support/capture';
import { FIRE_TIGER, saveSharedHome } from './support/sample-data';
import { getField, openTab, pressButton } from '../support/actions';
import { openApp } from '../support/fixtures';

test('a new plan', async ({ page, createSeeker, captureState }) => {
  await openApp(page, await createSeeker(FIRE_TIGER), '/planner/new');
  await captureState('default', 'Which is closest to your home?');
  await pressButton(page, 'Draw my own');
  await getField(page, 'Degrees').fill('172');
  await captureState('default', 'Which way does it face?');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Start drawing');
  await captureState('empty', 'Start with any room');
  await pressButton(page, 'Add a room');
  await captureState('add-room', 'Living room');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await captureState('empty', 'No rooms yet');
});

test('advice on a plan', async ({ page, createSeeker, captureState }) => {
  const seeker = await createSeeker(FIRE_TIGER);
  await saveSharedHome(seeker);
  await openApp(page, seeker, '/planner');
  await captureState('default', 'Plan another home');
  await pressButton(page, /^Canal flat/);

  await openTab(page, 'Desk');
  await captureState('desk', 'Keep this');
  await openTab(page, 'Layers');
  await captureState('layers', /^Layer$/);
  await openTab(page, 'To do');
  await captureState('tasks', /\d+ of \d+ done/);
  await pressButton(page, /^New-year changeover/);
  await captureState('default', 'A day that suits the household');
});

test('changing a plan', async ({ page, createSeeker, captureState }) => {
  const seeker = await createSeeker(FIRE_TIGER);
  const { homeId } = await saveSharedHome(seeker);
  await openApp(page, seeker, `/planner/${homeId}`);
  await pressButton(page, 'Edit the plan');
  await captureState('default', 'Tap or drag anything');
  await pressButton(page, 'Select from a list');
  await page.getByRole('radio', { name: 'Bed', exact: true }).click();
  await captureState('selection', 'Move left');
  await pressButton(page, 'Back');

  await pressButton(page, 'Home details and report');
  await captureState('default', 'Delete this home');
  await pressButton(page, /^Facing/);
  await captureState('default', 'Which way does it face?');
  await pressButton(page, 'Back');
  await pressButton(page, /^Household/);
  await captureState('default', 'Who lives here?');
});
