import { getField, getVisibleText, openTab, pressButton } from './support/actions';
import { expect, openApp, test } from './support/fixtures';
import { restartApp } from './support/restart';

test('a home is mapped to its door, saved, edited and deleted', async ({ page, createSeeker }) => {
  const areas = page.getByRole('group', { name: 'Bagua map' }).getByRole('button');
  await openApp(page, await createSeeker());
  await openTab(page, 'Tools');
  await pressButton(page, 'Bagua');

  await test.step('the map puts the door’s sector at the bottom center', async () => {
    await page.getByRole('radio', { name: 'East', exact: true }).click();
    // prettier-ignore
    await expect(areas).toContainText([
      'Love', 'Children', 'Helpful people',
      'Fame', 'Health', 'Career',
      'Wealth', 'Family', 'Knowledge',
    ]);
  });

  await test.step('saving needs a name', async () => {
    await pressButton(page, 'Save this home');
    await pressButton(page, 'Save');
    await expect(getVisibleText(page, 'Give this home a name.')).toBeVisible();
    await getField(page, 'Name').fill('  我们的家 🏠 ');
    await pressButton(page, 'Save');
    await expect(page.getByRole('heading', { name: '我们的家 🏠' })).toBeVisible();
  });

  await test.step('edits survive a restart', async () => {
    await pressButton(page, 'Edit home');
    await getField(page, 'Name').fill('Canal flat');
    await getField(page, 'Notes').fill('Moved the lamp');
    await page.getByRole('radio', { name: 'North', exact: true }).click();
    await pressButton(page, 'Save');
    await expect(page.getByRole('heading', { name: 'Canal flat' })).toBeVisible();
    await restartApp(page);
    await expect(getVisibleText(page, 'Moved the lamp')).toBeVisible();
    await expect(areas.nth(7)).toContainText('Career');
  });

  await test.step('deleting returns to the empty tool', async () => {
    await pressButton(page, 'Delete home');
    await pressButton(page, 'Delete');
    await expect(page.getByRole('heading', { name: 'Map your home' })).toBeVisible();
  });
});
