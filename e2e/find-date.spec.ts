import { readFile } from 'node:fs/promises';

import {
  fillDate,
  getButton,
  getField,
  getVisibleText,
  openTab,
  pressButton,
} from './support/actions';
import { expect, openApp, test } from './support/fixtures';
import { restartApp } from './support/restart';

test.beforeEach(async ({ page, createSeeker }) => {
  await page.clock.install({ time: '2027-04-01T12:00:00' });
  await openApp(page, await createSeeker({ birthDate: '1990-06-15' }));
  await openTab(page, 'Tools');
  await pressButton(page, /^Find a date/);
});

test('a couple chooses a Saturday wedding, keeps it and exports it', async ({ page }) => {
  await pressButton(page, 'Add a person');
  await getField(page, 'Name').fill('Jun');
  await fillDate(page, 'Birth date', '1983-06-15');
  await pressButton(page, 'Save');
  await expect(page.getByRole('checkbox', { name: 'Jun' })).toBeChecked();
  await page.getByRole('checkbox', { name: 'Sat' }).click();
  await pressButton(page, 'Find dates');

  await expect(getButton(page, /^Saturday 17 April 2027/)).toBeVisible();
  await expect(getButton(page, /^(Mon|Tues|Wednes|Thurs|Fri|Sun)day/)).toHaveCount(0);
  await pressButton(page, 'Why is 17 April favoured?');
  await expect(getVisibleText(page, 'This Tiger day sides with your Horse year.')).toBeVisible();
  await expect(getVisibleText(page, 'This Tiger day sides with Jun’s Pig year.')).toBeVisible();
  await pressButton(page, 'Close');

  await pressButton(page, /^Saturday 17 April 2027/);
  await pressButton(page, 'Keep this date');
  await getField(page, 'Name (optional)').fill('Mei, Jun; 囍');
  await pressButton(page, 'Save');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Add to my calendar'),
  ]);
  const calendarFile = await readFile(await download.path(), 'utf8');
  expect(calendarFile).toContain('DTSTART;VALUE=DATE:20270417');
  expect(calendarFile).toContain(String.raw`SUMMARY:Mei\, Jun\; 囍`);

  await restartApp(page, '/');
  await expect(getButton(page, /^Mei, Jun; 囍 In 16 days/)).toBeVisible();
  await openTab(page, 'Tools');
  await pressButton(page, /^Lucky/);
  await page.getByRole('radio', { name: 'Saturday 17 April, Harmony, Mei, Jun; 囍' }).click();

  await pressButton(page, /^Mei, Jun; 囍 A date you kept/);
  await pressButton(page, 'Remove this date');
  await pressButton(page, 'Remove');
  await pressButton(page, 'Back');
  await expect(page.getByRole('radio', { checked: true })).toHaveAccessibleName(
    'Saturday 17 April, Harmony',
  );
});

test('a checked date that clashes is explained, with better days nearby', async ({ page }) => {
  await openTab(page, 'Check my date');
  await fillDate(page, 'Date', '2027-04-15');

  await pressButton(page, 'Check this date');

  await expect(getVisibleText(page, 'Best avoided')).toBeVisible();
  await expect(getVisibleText(page, 'This Rat day stands opposite your Horse year.')).toBeVisible();
  await expect(getButton(page, /^Saturday 17 April 2027/)).toBeVisible();
});

test('a search that finds nothing offers the condition to relax', async ({ page }) => {
  await fillDate(page, 'From', '2027-04-15');
  await fillDate(page, 'Until', '2027-04-17');
  await page.getByRole('checkbox', { name: 'Thu' }).click();
  await pressButton(page, 'Find dates');
  await expect(getVisibleText(page, 'No suitable day')).toBeVisible();

  await pressButton(page, /^Allow any weekday/);

  await expect(getButton(page, /^Saturday 17 April 2027/)).toBeVisible();
});
