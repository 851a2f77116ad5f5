import { fillDate, getField, getVisibleText, openTab, pressButton } from './support/actions';
import { expect, openApp, test } from './support/fixtures';

test('acceptance check 11: adding, editing and deleting a crystal empties the collection again', async ({
  page,
  createSeeker,
}) => {
  await openApp(page, await createSeeker());
  await openTab(page, 'Tools');
  await pressButton(page, 'Crystals');
  await expect(getVisibleText(page, 'Add your first crystal')).toBeVisible();

  await pressButton(page, 'Add a crystal');
  await getField(page, 'Search').fill('tigers');
  await pressButton(page, 'Tiger’s Eye');
  await pressButton(page, 'Add to my collection');
  await getField(page, 'Note').fill('From the market');
  await fillDate(page, 'Yours since', '2024-03-09');
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'From the market Since 9 March 2024')).toBeVisible();
  await expect(getVisibleText(page, /the Earth of your Tiger’s Eye/)).toBeVisible();

  await pressButton(page, 'Edit Tiger’s Eye');
  await getField(page, 'Note').fill('On my desk 🐯');
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'On my desk 🐯 Since 9 March 2024')).toBeVisible();

  await pressButton(page, 'Delete Tiger’s Eye');
  await pressButton(page, 'Delete');
  await expect(getVisibleText(page, 'Add your first crystal')).toBeVisible();
  await expect(getVisibleText(page, 'Today’s insight')).toHaveCount(0);
});
