import {
  addPerson,
  fillDate,
  getButton,
  getField,
  getVisibleText,
  openTab,
  pressBrowserBack,
  pressButton,
} from './support/actions';
import { expect, openApp, test } from './support/fixtures';
import { restartApp } from './support/restart';

test.beforeEach(async ({ page, createSeeker }) => {
  await openApp(page, await createSeeker({ birthDate: '1990-06-15' }));
  await openTab(page, 'Tools');
  await pressButton(page, /^Compatibility/);
});

test('acceptance check 9: a Horse and a Rat clash and score below 50', async ({ page }) => {
  await addPerson(page, 'Sam', '1984-06-15');

  await expect(getVisibleText(page, /^Clash$/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Score: 10 out of 100' })).toBeVisible();
});

test('a person is edited, then deleted', async ({ page }) => {
  await addPerson(page, 'Sam', '1984-06-15');

  await pressButton(page, 'Edit person');
  await fillDate(page, 'Birth date', '1979-06-15');
  await pressButton(page, 'Save');
  await expect(page.getByRole('img', { name: 'Score: 90 out of 100' })).toBeVisible();
  await pressButton(page, 'Delete person');
  await pressButton(page, 'Delete');

  await expect(page.getByText('No people yet')).toBeVisible();
});

test('the result is saved to History', async ({ page }) => {
  await addPerson(page, '  小明 🐉 ', '1984-06-15');
  await expect(getButton(page, 'Edit person')).toBeVisible();

  await restartApp(page, '/history');

  await expect(page.getByText(/小明 🐉/)).toBeVisible();
});

test('an overlong name and a future date each get a message, and stay typed', async ({ page }) => {
  await addPerson(page, 'x'.repeat(41), '2099-01-01');

  await expect(page.getByRole('alert')).toHaveText([
    'Use 40 characters or fewer.',
    'A birth date can’t be in the future.',
  ]);
  await expect(getField(page, 'Name')).toHaveValue('x'.repeat(41));
});

test('the longest name stays inside the result and its saved copy', async ({ page }) => {
  const name = 'W'.repeat(40);
  await addPerson(page, name, '1984-06-15');
  await expect(getVisibleText(page, new RegExp(`^${name}$`))).toBeInViewport({ ratio: 1 });

  await restartApp(page, '/history');
  await pressButton(page, /Compatibility ·/);

  await expect(page.getByRole('heading', { name })).toBeInViewport({ ratio: 1 });
});

test('the browser’s Back asks before it discards a typed name', async ({ page }) => {
  await pressButton(page, 'Add a person');
  await getField(page, 'Name').fill('Sam');

  await pressBrowserBack(page);
  await pressButton(page, 'Discard changes');

  await expect(getVisibleText(page, 'No people yet')).toBeVisible();
});
