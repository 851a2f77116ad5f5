import type { Page } from '@playwright/test';

import {
  addPerson,
  getButton,
  getField,
  getVisibleText,
  openTab,
  pressButton,
  signIn,
  waitForPrecache,
} from './support/actions';
import { expect, openApp, test } from './support/fixtures';
import { restartApp } from './support/restart';

test.use({ serviceWorkers: 'allow' });

/** Loads the app anew, as a restart does. */
async function openTool(page: Page, name: string) {
  await restartApp(page, '/tools');
  await pressButton(page, new RegExp(`^${name}`));
}

async function expectSavedChanges(page: Page) {
  await openTool(page, 'Bagua');
  await expect(getVisibleText(page, 'Canal flat')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Compatibility');
  await expect(getButton(page, /Sam/)).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Crystals');
  await expect(getButton(page, 'Edit Tiger’s Eye')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, /^Lucky/);
  await openTab(page, 'Numbers');
  await expect(getVisibleText(page, '6 numbers from 1 to 59')).toBeVisible();
}

test('all seven tools work offline, and their changes reach a second device', async ({
  page,
  context,
  createSeeker,
  createDevicePage,
}) => {
  const seeker = await createSeeker({ birthDate: '1986-09-12' });
  await openApp(page, seeker);
  await waitForPrecache(page);
  await context.setOffline(true);

  await test.step('Kua, Five Elements and Flying Stars', async () => {
    await openTool(page, 'Kua');
    await expect(page.getByRole('heading', { name: 'Face south-east' })).toBeVisible();
    await pressButton(page, 'Back');
    await pressButton(page, 'Five Elements');
    await expect(page.getByRole('heading', { name: /Fire, no Earth/ })).toBeVisible();
    await pressButton(page, 'Back');
    await pressButton(page, 'Flying Stars');
    await expect(getVisibleText(page, /luckiest sector/).first()).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('Lucky', async () => {
    await pressButton(page, /^Lucky/);
    await openTab(page, 'Numbers');
    await pressButton(page, 'Change pool and count');
    await getField(page, 'Highest number').fill('59');
    await pressButton(page, 'Save');
    await pressButton(page, 'Back');
  });

  await test.step('Bagua', async () => {
    await pressButton(page, 'Bagua');
    await page.getByRole('radio', { name: 'East', exact: true }).click();
    await pressButton(page, 'Save this home');
    await getField(page, 'Name').fill('Canal flat');
    await pressButton(page, 'Save');
    await expect(page.getByRole('heading', { name: 'Canal flat' })).toBeVisible();
  });

  await test.step('Compatibility', async () => {
    await openTool(page, 'Compatibility');
    await addPerson(page, 'Sam', '1984-06-15');
    await expect(getButton(page, 'Edit person')).toBeVisible();
  });

  await test.step('Crystals', async () => {
    await openTool(page, 'Crystals');
    await pressButton(page, 'Add a crystal');
    await getField(page, 'Search').fill('tiger');
    await pressButton(page, 'Tiger’s Eye');
    await pressButton(page, 'Add to my collection');
    await pressButton(page, 'Save');
    await expect(getButton(page, 'Edit Tiger’s Eye')).toBeVisible();
  });

  await test.step('the changes survive a reload', () => expectSavedChanges(page));

  await test.step('after reconnecting, a second device has them', async () => {
    const syncResponse = page.waitForResponse('**/sync');
    await context.setOffline(false);
    await syncResponse;
    const secondPage = await createDevicePage();
    await secondPage.goto('/');
    await signIn(secondPage, seeker);
    await openTab(secondPage, 'Tools');
    await expectSavedChanges(secondPage);
  });
});
