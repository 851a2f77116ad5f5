import { getField, getVisibleText, openTab, pressButton } from './support/actions';
import { expect, openApp, test } from './support/fixtures';
import { restartApp } from './support/restart';

// At noon here it is still the previous date in UTC.
test.use({ timezoneId: 'Pacific/Kiritimati' });

test.beforeEach(async ({ page, createSeeker }) => {
  await page.clock.install({ time: '2027-01-07T12:00:00+14:00' });
  await openApp(page, await createSeeker({ birthDate: '1986-09-12', country: 'GB' }));
  await openTab(page, 'Tools');
  await pressButton(page, /^Lucky/);
});

test('the calendar rates each day, marks holidays and opens the almanac', async ({ page }) => {
  await expect(
    page.getByRole('radio', { name: 'Thursday 7 January, today, Harmony' }),
  ).toBeChecked();
  await expect(page.getByRole('radio', { name: 'Tuesday 5 January, Clash' })).toBeVisible();
  await expect(
    page.getByRole('radio', { name: /^Friday 1 January, Neutral, New Year/ }),
  ).toBeVisible();

  await pressButton(page, 'Next month');
  await page.getByRole('radio', { name: 'Saturday 6 February' }).click();

  await expect(getVisibleText(page, 'Fire Dragon day · Lunar month 1, day 1')).toBeVisible();
  await expect(getVisibleText(page, 'Start of Spring')).toBeVisible();
  await pressButton(page, 'Why is this a neutral day?');
  await expect(
    getVisibleText(page, /^Dragon days neither side with your Tiger year/),
  ).toBeVisible();
});

test('the lottery pool and count are validated, and survive a reload', async ({ page }) => {
  const picks = page.getByRole('list', { name: 'Lottery picks' }).getByRole('listitem');
  await openTab(page, 'Numbers');
  await expect(page.getByRole('list', { name: 'Lucky numbers' }).getByRole('listitem')).toHaveCount(
    3,
  );

  await pressButton(page, 'Change pool and count');
  await getField(page, 'Highest number').fill('91');
  await getField(page, 'How many picks').fill('5');
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'Enter a whole number from 10 to 90.')).toBeVisible();
  await expect(getField(page, 'Highest number')).toHaveValue('91');

  await getField(page, 'Highest number').fill('59');
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, '5 numbers from 1 to 59')).toBeVisible();
  await expect(picks).toHaveCount(5);
  const expectedPicks = await picks.allTextContents();

  await restartApp(page);
  await openTab(page, 'Numbers');
  await expect(picks).toHaveText(expectedPicks);
});
