import sharp from 'sharp';

import { drawRoom } from '../packages/vision/test/drawn-room';
import { getButton, getField, getVisibleText, pressButton } from './support/actions';
import { expect, openApp, test } from './support/fixtures';
import { chooseFile, pickPhoto } from './support/photos';

test('a room goes from a large PNG, through a correction, to History on another device', async ({
  page,
  createSeeker,
  createDevicePage,
}) => {
  const seeker = await createSeeker();
  await openApp(page, seeker, '/room');
  await chooseFile(page, Buffer.from('not an image'));
  await expect(getVisibleText(page, 'That photo couldn’t be opened')).toBeVisible();
  await chooseFile(
    page,
    await sharp(await drawRoom())
      .resize(2048)
      .png()
      .toBuffer(),
    'image/png',
  );
  await pressButton(page, 'Use photo');

  await getField(page, 'Facing in degrees (optional)').fill('360');
  await pressButton(page, 'Submit');
  await expect(getVisibleText(page, 'Choose the type of room.')).toBeVisible();
  await expect(getVisibleText(page, 'Enter a bearing from 0 to 359.')).toBeVisible();

  await page.getByRole('radio', { name: 'Bedroom' }).click();
  await getField(page, 'Facing in degrees (optional)').fill('0');
  await pressButton(page, 'Submit');
  await expect(getButton(page, /, star \d, /)).toHaveCount(9);
  await pressButton(page, /^North, Career, Water, .*in the photo$/);
  await expect(getVisibleText(page, 'This Water sector holds')).toBeVisible();
  await pressButton(page, 'Close');

  await pressButton(page, 'Correct what was seen');
  await page.getByRole('checkbox', { name: 'Mirror' }).click();
  await pressButton(page, 'Update the reading');
  await expect(getVisibleText(page, 'Cover the mirror at night')).toBeVisible();

  const otherPage = await createDevicePage();
  await openApp(otherPage, seeker, '/history');
  await pressButton(otherPage, /Room reading ·/);
  await expect(getVisibleText(otherPage, 'Cover the mirror at night')).toBeVisible();
  await expect(otherPage.getByRole('img', { name: /^The room/ })).toHaveJSProperty(
    'naturalWidth',
    1600,
  );
});

test('zooming in the cropper crops the photo', async ({ page, createSeeker }) => {
  await openApp(page, await createSeeker(), '/room');
  await chooseFile(page, await drawRoom());

  await page.getByRole('slider', { name: 'Zoom' }).fill('2');
  await pressButton(page, 'Use photo');

  await expect(page.getByRole('img', { name: 'The photo that you chose' })).toHaveJSProperty(
    'naturalWidth',
    512,
  );
});

test('leaving a photo that was not submitted asks first', async ({ page, createSeeker }) => {
  await openApp(page, await createSeeker(), '/room');
  await pickPhoto(page, await drawRoom());
  await getField(page, 'Facing in degrees (optional)').fill('135');

  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');

  await expect(getField(page, 'Facing in degrees (optional)')).toHaveValue('135');
});

test('the browser’s Forward reopens the Paywall and keeps the photo', async ({
  page,
  createSeeker,
}) => {
  await openApp(page, await createSeeker(), '/room');
  const json = { code: 'purchase_required', message: 'This needs a purchase.' };
  await page.route('/reading', (route) => route.fulfill({ status: 402, json }));
  await pickPhoto(page, await drawRoom());
  await page.getByRole('radio', { name: 'Bedroom' }).click();
  await pressButton(page, 'Submit');
  await pressButton(page, 'Close');
  await page.getByRole('radio', { name: 'Bedroom' }).click();

  await page.goForward();
  await pressButton(page, 'Close');

  await expect(page.getByRole('img', { name: 'The photo that you chose' })).toBeVisible();
});
