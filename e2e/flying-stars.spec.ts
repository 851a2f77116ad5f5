import { getButton, getVisibleText, openTab, pressButton } from './support/actions';
import { expect, openApp, test } from './support/fixtures';

test('acceptance check 6: 2026 has star 1 in the centre and star 2 in the north-west', async ({
  page,
  createSeeker,
}) => {
  // The picker reaches five years each way, so 2026 leaves it in 2032.
  await page.clock.install({ time: '2027-06-15T12:00:00' });
  await openApp(page, await createSeeker());
  await openTab(page, 'Tools');
  await pressButton(page, 'Flying Stars');

  await pressButton(page, 'Previous year');

  const grid = page.getByRole('group', { name: 'Stars of 2026' });
  await expect(getVisibleText(page, '4 February 2026 to 3 February 2027')).toBeVisible();
  await expect(getButton(grid, 'Centre, star 1, Lucky')).toContainText('1');
  await expect(getButton(grid, 'North-west, star 2, Caution')).toContainText('2');
});
