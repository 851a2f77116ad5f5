import type { Page } from '@playwright/test';

import { drawPalm } from '../packages/vision/test/drawn-palm';
import { drawChair } from '../packages/vision/test/drawn-room';
import { getButton, getVisibleText, openTab, pressButton } from './support/actions';
import { expect, openApp, test, type Seeker } from './support/fixtures';
import { pickPhoto, submitPhoto } from './support/photos';
import { restartApp } from './support/restart';

async function openPalmTool(page: Page, seeker: Seeker) {
  await openApp(page, seeker);
  await openTab(page, 'Tools');
  await pressButton(page, /^Palm/);
}

function getTracedPhoto(page: Page) {
  return page.getByRole('img', { name: 'The palm, with its lines traced' });
}

function countCachedPhotos(page: Page) {
  return page.evaluate(async () => (await (await caches.open('photos')).keys()).length);
}

test('acceptance check 7: a palm submitted offline gets a message and creates no reading', async ({
  page,
  context,
  createSeeker,
}) => {
  const seeker = await createSeeker();
  await openPalmTool(page, seeker);
  await pickPhoto(page, await drawPalm());

  await context.setOffline(true);
  await pressButton(page, 'Submit');
  await expect(getVisibleText(page, 'A palm reading needs a connection')).toBeVisible();

  await context.setOffline(false);
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard changes');
  await pressButton(page, 'History');
  await page.getByRole('radio', { name: 'Palm' }).click();
  await expect(getVisibleText(page, 'No saved readings yet')).toBeVisible();
  const { rows } = await seeker.post('/sync', { deviceId: 'reader', cursor: 0, changes: [] });
  expect(rows).not.toContainEqual(expect.objectContaining({ kind: 'reading' }));
});

test('acceptance check 8: a chair is refused, and the free palm reading is still available', async ({
  page,
  createSeeker,
}) => {
  await openPalmTool(page, await createSeeker());

  await submitPhoto(page, await drawChair());
  await expect(getVisibleText(page, 'Couldn’t see a palm — try another photo')).toBeVisible();

  await submitPhoto(page, await drawPalm());
  await expect(getTracedPhoto(page)).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, /^Palm/);
  await submitPhoto(page, await drawPalm());
  await expect(page).toHaveURL(/paywall/);
});

test('a palm goes from photo to History, opens offline, and takes its photo along when deleted', async ({
  page,
  context,
  createSeeker,
}) => {
  await openPalmTool(page, await createSeeker({ birthDate: '1986-09-12', gender: 'female' }));
  await submitPhoto(page, await drawPalm());

  await pressButton(page, 'Life line');
  await expect(page.getByRole('heading', { name: 'Life line' })).toHaveCount(2);
  await openTab(page, 'Mounts');
  await pressButton(page, 'Kan palace');
  await expect(getVisibleText(page, 'It bears the trigram of your Kua number')).toBeVisible();

  await pressButton(page, 'Confirm or change the shape');
  await page.getByRole('radio', { name: /^Wood/ }).click();
  await pressButton(page, 'Confirm Wood');
  await expect(getVisibleText(page, 'You are a Fire Tiger with a Wood hand')).toBeVisible();

  await restartApp(page, '/history');
  await expect(getButton(page, /Palm reading ·/)).toHaveCount(1);
  await context.setOffline(true);
  await pressButton(page, /Palm reading ·/);
  await expect(getTracedPhoto(page)).toHaveJSProperty('naturalWidth', 768);
  await expect(getButton(page, 'Heart line')).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, 'Delete “Your palm”');
  await pressButton(page, 'Delete');
  await expect.poll(() => countCachedPhotos(page)).toBe(0);
});

test('a hand is uploaded only after consent, and a failed upload can be retried', async ({
  page,
  createSeeker,
}) => {
  await openPalmTool(page, await createSeeker({ consents: ['ai'] }));
  await page.route('**/images', (route) => route.abort(), { times: 1 });

  await submitPhoto(page, await drawPalm());
  await expect(getButton(page, 'Not now')).toBeVisible();
  await expect(page.getByText('Sending your photo')).toHaveCount(0);
  await pressButton(page, 'Not now');
  await expect(getVisibleText(page, 'needs your permission to measure the hand')).toBeVisible();

  await pressButton(page, 'Submit');
  await pressButton(page, 'I agree');
  await expect(getVisibleText(page, 'That didn’t go through')).toBeVisible();

  await pressButton(page, 'Retry');
  await expect(getTracedPhoto(page)).toBeVisible();
  expect(await getVisibleText(page, 'That didn’t go through').count()).toBe(0);
});

test('the Palm tool reopens the last reading', async ({ page, createSeeker }) => {
  await openPalmTool(page, await createSeeker());
  await submitPhoto(page, await drawPalm());
  await expect(getTracedPhoto(page)).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, /^Palm/);

  await pressButton(page, 'Open your last palm reading');

  await expect(getTracedPhoto(page)).toBeVisible();
});

test('on a small phone, a selected mount stays above its description', async ({
  page,
  createSeeker,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPalmTool(page, await createSeeker());
  await submitPhoto(page, await drawPalm());
  await openTab(page, 'Mounts');

  await pressButton(page, 'Kan palace');

  const isMarkUncovered = () =>
    getButton(page, 'Kan palace').evaluate((mark) => {
      const { x, y, width, height } = mark.getBoundingClientRect();
      return mark.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    });
  await expect(getVisibleText(page, 'The palace of')).toBeVisible();
  await expect.poll(isMarkUncovered).toBe(true);
});
