import { randomUUID } from 'node:crypto';

import type { FloorPlan } from '@fsf/metaphysics/home';
import type { Page } from '@playwright/test';

import { getButton, getField, getVisibleText, openTab, pressButton } from './support/actions';
import { expect, openApp, test, type Seeker } from './support/fixtures';
import { dragOnPlan, locatePlanPoint, swipe } from './support/planner';
import { restartApp } from './support/restart';

const KUA_1_PROFILE = { birthDate: '1986-09-12', gender: 'female' } as const;

/** A square bedroom of `size` centimetres, with a double bed and the front door. */
function buildPlan(size: number): FloorPlan {
  return {
    rooms: [{ id: '1', type: 'bedroom', x: 0, y: 0, width: size, height: size }],
    openings: [
      {
        id: '2',
        kind: 'front_door',
        roomId: '1',
        side: 'bottom',
        offset: 70,
        width: 80,
        hinge: 'start',
      },
    ],
    furniture: [
      {
        id: '3',
        kind: 'bed',
        roomId: '1',
        x: 0,
        y: 0,
        width: 150,
        depth: 200,
        backSide: 'top',
        userIds: ['profile'],
      },
    ],
    facing: { degrees: 0, side: 'bottom', basis: 'door', isEstimate: false },
    periodBasis: 'completion',
    residentIds: ['profile'],
    unit: 'meters',
  };
}

async function typeInField(page: Page, label: string, text: string) {
  await getField(page, label).tap();
  await page.keyboard.type(text);
}

async function tapButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await getButton(page, name).tap();
}

/** Returns the home's id. Without `plan`, it is a home as the Bagua tool saves it. */
async function saveHome(seeker: Seeker, plan?: FloorPlan) {
  const homeId = randomUUID();
  await seeker.saveRecords([
    { kind: 'home', id: homeId, data: { name: 'Canal flat', doorDirection: plan ? 'N' : 'SE' } },
    ...(plan ? [{ kind: 'floorPlan', id: `plan:${homeId}`, data: { ...plan, homeId } }] : []),
  ]);
  return homeId;
}

async function openHome(page: Page, seeker: Seeker, plan?: FloorPlan) {
  await openApp(page, seeker, `/planner/${await saveHome(seeker, plan)}`);
}

test('a Kua 1 and Kua 8 couple place their bed and desks in at most 20 taps, offline', async ({
  page,
  createSeeker,
}) => {
  await openApp(page, await createSeeker(KUA_1_PROFILE), '/planner');
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Home planner')).toBeVisible();
  await page.context().setOffline(true);
  let tapCount = 0;
  await page.exposeFunction('countTap', () => (tapCount += 1));
  await page.evaluate("addEventListener('touchstart', () => countTap(), true)");

  await tapButtons(page, 'Home planner', 'Two bedrooms');
  await typeInField(page, 'Degrees', '2');
  await typeInField(page, 'Year built', '2010');
  await tapButtons(page, 'Continue', 'Add a person');
  await typeInField(page, 'Name', 'Sam');
  await typeInField(page, 'Birth date, day', '15');
  await tapButtons(page, /^Birth date, month/);
  await page.getByRole('radio', { name: 'June' }).tap();
  await typeInField(page, 'Birth date, year', '1990');
  await page.getByRole('radio', { name: 'Female' }).tap();
  await tapButtons(page, 'Save');
  await expect(page.getByRole('checkbox', { name: 'Sam Kua 8' })).toBeChecked();
  await tapButtons(page, 'See where things go');

  await expect(page.getByRole('heading', { name: 'Headboard on the west wall' })).toBeVisible();
  await expect(getVisibleText(page, 'Kua 1 · Huo Hai')).toBeVisible();
  await expect(getVisibleText(page, 'Kua 8 · Yan Nian')).toBeVisible();
  await expect(getVisibleText(page, /In return, your desk can face/)).toBeVisible();
  await expect(getButton(page, /^Option [23]/)).toHaveCount(2);
  await tapButtons(page, 'Keep this');
  await expect(getVisibleText(page, /Kua 1 · (Tian Yi|Yan Nian|Fu Wei)/)).toBeVisible();
  await tapButtons(page, 'Keep this');
  await expect(getVisibleText(page, 'Desk 2 of 2')).toBeVisible();
  await tapButtons(page, 'Keep this');

  await expect(page.getByRole('tab', { name: 'To do', selected: true })).toBeVisible();
  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(20);
  await openTab(page, 'Bed');
  await expect(getVisibleText(page, 'option 1 of 3 · in place')).toBeVisible();
});

test('a plan is drawn from nothing by touch, and survives a reload', async ({
  page,
  createSeeker,
}) => {
  await openApp(page, await createSeeker(KUA_1_PROFILE), '/planner');
  await tapButtons(page, 'Draw my own');
  await typeInField(page, 'Degrees', '0');
  await tapButtons(page, 'Continue', 'Start drawing', 'Add a room', 'Living room');
  await expect(getVisibleText(page, 'There is no way into the living room.')).toBeVisible();
  await tapButtons(
    page,
    'Add a door or window',
    'Front door',
    'Add a room',
    'Bedroom',
    'Add a door or window',
    'Door',
  );

  // The 3.6 m square bedroom is above the living room, whose top left corner is the origin.
  await dragOnPlan(page, { x: 180, y: -180 }, { x: 180, y: -80 });
  await expect(getVisibleText(page, 'Two rooms overlap')).toBeVisible();
  await tapButtons(page, 'Undo');
  await dragOnPlan(page, { x: 360, y: -180 }, { x: 475, y: -180 });
  await expect(getVisibleText(page, '4.8 m × 3.6 m')).toBeVisible();

  await tapButtons(page, 'Add furniture', 'Bed');
  await expect(getVisibleText(page, 'Well placed')).toBeVisible();
  await dragOnPlan(page, { x: 240, y: -260 }, { x: 90, y: -260 });
  await expect(getVisibleText(page, 'The door opens straight onto the bed.')).toBeVisible();

  await tapButtons(page, 'Back');
  await expect(getButton(page, 'Keep this')).toBeVisible();
  await restartApp(page);
  await openTab(page, 'To do');
  await expect(
    getVisibleText(page, 'Bedroom · The door opens straight onto the bed'),
  ).toBeVisible();
});

test('a pinch zooms the plan and moves nothing on it', async ({ page, createSeeker }) => {
  await openHome(page, await createSeeker(), buildPlan(880));
  await tapButtons(page, 'Edit the plan');
  const locateAtX = (x: number) => locatePlanPoint(page, { x, y: 300 });
  const measureMeter = async () => (await locateAtX(100)).x - (await locateAtX(0)).x;
  const meterBefore = await measureMeter();

  await swipe(page, [
    [await locateAtX(340), await locateAtX(140)],
    [await locateAtX(540), await locateAtX(740)],
  ]);

  await expect.poll(measureMeter).toBeGreaterThan(meterBefore * 1.5);
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a bed that fits nowhere is explained, and stays on the plan', async ({
  page,
  createSeeker,
}) => {
  await openHome(page, await createSeeker(), buildPlan(220));

  await expect(page.getByRole('heading', { name: 'This bed fits nowhere' })).toBeVisible();
  await tapButtons(page, 'Open the editor');
  await expect(getVisibleText(page, 'The bed in the bedroom doesn’t fit')).toBeVisible();
});

test('a home from the Bagua tool grows a plan, after a bad bearing is corrected', async ({
  page,
  createSeeker,
}) => {
  await openHome(page, await createSeeker());
  await tapButtons(page, 'Studio');
  await expect(getField(page, 'Degrees')).toHaveValue('135');

  await getField(page, 'Degrees').fill('400');
  await tapButtons(page, 'Continue');
  await expect(getVisibleText(page, 'Enter a bearing from 0 to 359 degrees.')).toBeVisible();
  await getField(page, 'Degrees').fill('172');
  await tapButtons(page, 'Continue', 'See where things go');
  await expect(getButton(page, 'Keep this')).toBeVisible();
  await tapButtons(page, 'Back');

  await expect(getButton(page, /^Canal flat/)).toContainText('4 rooms · door faces south');
});

test('Back returns to Bagua from a plan that was started there', async ({ page, createSeeker }) => {
  const seeker = await createSeeker();
  await openApp(page, seeker, `/bagua/${await saveHome(seeker)}`);
  await tapButtons(page, /^Open in the Home planner/, 'Studio', 'Continue', 'See where things go');
  await expect(getButton(page, 'Keep this')).toBeVisible();

  await tapButtons(page, 'Back');

  await expect(page.getByRole('group', { name: 'Bagua map' })).toBeVisible();
});

test('the setup of a home that already has a plan redirects to that plan', async ({
  page,
  createSeeker,
}) => {
  const seeker = await createSeeker();
  const homeId = await saveHome(seeker, buildPlan(600));

  await openApp(page, seeker, `/planner/new/studio?homeId=${homeId}`);

  await expect(getButton(page, 'Keep this')).toBeVisible();
});

test('a corrected facing changes the advice, and the home can then be deleted', async ({
  page,
  createSeeker,
}) => {
  await openHome(page, await createSeeker(KUA_1_PROFILE), buildPlan(600));
  await tapButtons(page, 'Home details and report', /^Facing, year and name/);
  await getField(page, 'Degrees').fill('315');
  await tapButtons(page, 'Save');
  await expect(getVisibleText(page, 'North-west, 315° (NW2)')).toBeVisible();
  await tapButtons(page, 'Back');
  await expect(
    page.getByRole('heading', { name: 'Headboard on the south-east wall' }),
  ).toBeVisible();

  await tapButtons(page, 'Home details and report', 'Delete this home', 'Delete');

  await expect(getVisibleText(page, 'Which is closest to your home?')).toBeVisible();
});
