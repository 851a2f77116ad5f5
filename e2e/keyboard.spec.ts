import type { Locator, Page } from '@playwright/test';

import { getButton, getField, openTab } from './support/actions';
import { expect, openApp, test } from './support/fixtures';

const MAX_TAB_COUNT = 12;

async function tabTo(page: Page, control: Locator) {
  await expect(control).toBeVisible();
  for (let count = 0; count < MAX_TAB_COUNT; count += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}

test('a guest finds their Kua with the keyboard alone', async ({ page }) => {
  await page.goto('/');
  await tabTo(page, getButton(page, 'Try Kua calculator'));
  await page.keyboard.press('Enter');
  await expect(page).toHaveTitle('Kua · Feng Shui Fortune');

  await test.step('Space selects a radio and Enter presses a button', async () => {
    await tabTo(page, getField(page, 'Birth year'));
    await page.keyboard.type('2003');
    await tabTo(page, page.getByRole('radio', { name: 'Female' }));
    await page.keyboard.press('Space');
    await tabTo(page, getButton(page, 'Find my directions'));
    await page.keyboard.press('Enter');
    await expect(page.getByRole('heading', { name: 'Face east' })).toBeVisible();
  });

  await test.step('a sheet takes the focus, and Escape returns it', async () => {
    const whyLink = getButton(page, /^Why/);
    await tabTo(page, whyLink);
    await page.keyboard.press('Enter');
    await expect(getButton(page, 'Close')).toBeFocused();
    await page.keyboard.press('Escape');
    await expect(whyLink).toBeFocused();
  });

  await page.goBack();
  await expect(page).toHaveTitle('Feng Shui Fortune');
});

test('the controls of a hidden tab cannot take the focus', async ({ page, createSeeker }) => {
  await openApp(page, await createSeeker());
  await openTab(page, 'Tools');
  const todayControl = page.getByLabel('Refresh');

  await todayControl.focus();

  await expect(todayControl).not.toBeFocused();
});
