import { test } from './support/capture';
import { FIRE_TIGER, saveSharedHome } from './support/sample-data';
import { getField, openTab, pressButton } from '../support/actions';
import { openApp } from '../support/fixtures';

test('a new plan from nothing', async ({ page, createSeeker, captureState }) => {
  await openApp(page, await createSeeker(FIRE_TIGER), '/planner/new');
  await captureState('default', 'Which is closest to your home?');
  await pressButton(page, 'Draw my own');
  await pressButton(page, 'Continue');
  await captureState('invalid', 'Enter a bearing');
  await pressButton(page, 'I only know it roughly');
  await captureState('estimate', 'Roughly which way?');
  await pressButton(page, 'Close');
  await getField(page, 'Degrees').fill('172');
  await captureState('default', 'Which way does it face?');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Start drawing');
  await captureState('empty', 'Start with any room');
  await pressButton(page, 'Back');
  await captureState('empty', 'No rooms yet');

  await pressButton(page, 'Draw the plan');
  await pressButton(page, 'Add a room');
  await captureState('add-room', 'Living room');
  await pressButton(page, 'Living room');
  await captureState('problem', 'There is no way into the living room.');
  await pressButton(page, 'Back');
  await captureState('problem', 'No bed on the plan yet');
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
  await page.getByRole('radio', { name: 'Afflictions' }).click();
  await captureState('afflictions', 'Shaded: no building work');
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
  await pressButton(page, 'Add furniture');
  await captureState('add-furniture', 'Wardrobe');
  await pressButton(page, 'Close');
  await pressButton(page, 'View and units');
  await captureState('view', 'Zoom in');
  await pressButton(page, 'Close');
  await pressButton(page, 'Select from a list');
  await captureState('select', 'The room');
  await page.getByRole('radio', { name: 'Bed', exact: true }).click();
  await captureState('selection', 'Move left');
  await pressButton(page, /^Why/);
  await captureState('why', 'Eight Mansions');
  await pressButton(page, 'Close');
  await pressButton(page, 'More options');
  await captureState('options', 'Used by');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressButton(page, 'Home details and report');
  await captureState('default', 'Delete this home');
  await pressButton(page, 'Delete this home');
  await captureState('delete', 'Delete Canal flat?');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Facing/);
  await captureState('default', 'Which way does it face?');
  await pressButton(page, 'Back');
  await pressButton(page, /^Household/);
  await captureState('default', 'Who lives here?');

  await page.goto(`/bagua/${homeId}`);
  await pressButton(page, 'Edit home');
  await captureState('planned', 'comes from this home’s floor plan');
});
