import { MASTER_GREETING } from '@fsf/lore/master';
import type { Page } from '@playwright/test';

import { getButton, getField, getVisibleText, openTab, pressButton } from './support/actions';
import { expect, openApp, test, type Seeker } from './support/fixtures';
import { attemptPurchase } from './support/oracle';
import { restartApp } from './support/restart';

const FIRE_TIGER = { birthDate: '1986-09-12', gender: 'female' } as const;
const QUESTION = 'Where should my desk go?';

async function openMaster(page: Page, seeker: Seeker) {
  await openApp(page, seeker);
  await openTab(page, 'Master');
}

async function sendMessage(page: Page, text: string) {
  await getField(page, 'Message').fill(text);
  await pressButton(page, 'Send');
}

function getReplies(page: Page) {
  return page.getByRole('article', { name: 'The master’s reply' });
}

/** The thread scrolls itself a few frames after its layout changes. */
function waitForFrames(page: Page) {
  return page.evaluate(async () => {
    for (let count = 0; count < 10; count += 1) await new Promise(requestAnimationFrame);
  });
}

test('acceptance check 10: the sixth message opens the Paywall', async ({ page, createSeeker }) => {
  const seeker = await createSeeker(FIRE_TIGER);
  for (let count = 0; count < 5; count += 1) await seeker.post('/chat', { text: 'How is my day?' });
  await openMaster(page, seeker);
  await expect(getVisibleText(page, '0 of 5 free left')).toBeVisible();

  await sendMessage(page, QUESTION);

  await expect(page).toHaveURL(/\/paywall/);

  await test.step('the draft is kept, and can be sent after subscribing', async () => {
    await attemptPurchase(page);
    await expect(getField(page, 'Message')).toHaveValue(QUESTION);
    await pressButton(page, 'Send');
    await expect(getVisibleText(page, /you face south-east/)).toBeVisible();
  });
});

test('a suggested question gets a reply that can be explained, reported and summarised', async ({
  page,
  createSeeker,
}) => {
  await openMaster(page, await createSeeker(FIRE_TIGER));

  await pressButton(page, QUESTION);
  await expect(getReplies(page)).toContainText('you face south-east');
  await expect(getReplies(page)).toContainText('The master is an AI, not a person.');
  await expect(getVisibleText(page, '4 of 5 free left')).toBeVisible();

  await pressButton(page, 'Why does the master say this?');
  await expect(getVisibleText(page, 'For Kua 1, south-east is Sheng Qi')).toBeVisible();
  await pressButton(page, 'Close');

  await pressButton(getReplies(page), 'Report');
  await page.getByRole('radio', { name: 'Inaccurate' }).click();
  await pressButton(page, 'Send report');
  await expect(getVisibleText(page, 'Your report was sent')).toBeVisible();

  await pressButton(page, 'Save summary');
  await pressButton(page, 'Open summary');
  await expect(getVisibleText(page, 'You talked about your desk.')).toBeVisible();
});

test('a failed message survives a restart and is charged once when resent', async ({
  page,
  createSeeker,
}) => {
  await openMaster(page, await createSeeker(FIRE_TIGER));
  await page.route('**/chat', (route) => route.abort());
  await sendMessage(page, QUESTION);
  await expect(getVisibleText(page, 'Not sent')).toBeVisible();
  await page.unroute('**/chat');
  await restartApp(page);

  await pressButton(page, 'Resend');

  await expect(getReplies(page)).toContainText('you face south-east');
  await expect(page.getByRole('article', { name: 'Your message' })).toHaveText([QUESTION]);
  await expect(getVisibleText(page, '4 of 5 free left')).toBeVisible();
});

test('offline, nothing is queued and the draft is kept', async ({
  page,
  context,
  createSeeker,
}) => {
  await openMaster(page, await createSeeker(FIRE_TIGER));
  await getField(page, 'Message').fill(QUESTION);

  await context.setOffline(true);
  await expect(getVisibleText(page, 'The master needs a connection')).toBeVisible();
  await page.keyboard.press('Enter');
  await context.setOffline(false);

  await expect(getButton(page, 'Send')).toBeEnabled();
  await expect(getField(page, 'Message')).toHaveValue(QUESTION);
  await expect(page.getByRole('article', { name: 'Your message' })).toHaveCount(0);
});

test('the reason for a failure goes once the message is resent', async ({ page, createSeeker }) => {
  await openMaster(page, await createSeeker());
  await page.route('/chat', (route) => route.abort());
  await sendMessage(page, QUESTION);
  const failureReason = getVisibleText(page, 'We can’t reach the server');
  await expect(failureReason).toBeVisible();
  await page.unroute('/chat');

  await pressButton(page, 'Resend');

  await expect(getReplies(page)).toBeVisible();
  expect(await failureReason.count()).toBe(0);
});

test('a saved summary is not offered again after a restart', async ({ page, createSeeker }) => {
  const seeker = await createSeeker();
  await seeker.post('/chat', { text: QUESTION });
  await openMaster(page, seeker);
  await pressButton(page, 'Save summary');
  await expect(getButton(page, 'Open summary')).toBeVisible();

  await restartApp(page);

  await expect(getButton(page, 'Open summary')).toBeVisible();
});

test('the thread keeps its scroll position while another tab is open', async ({
  page,
  createSeeker,
}) => {
  const seeker = await createSeeker();
  for (let count = 0; count < 5; count += 1) await seeker.post('/chat', { text: QUESTION });
  await openMaster(page, seeker);
  const greeting = page.getByText(MASTER_GREETING);
  await expect(getButton(page, 'Save summary')).toBeVisible();
  await waitForFrames(page);
  await greeting.scrollIntoViewIfNeeded();

  await openTab(page, 'Today');
  await openTab(page, 'Master');
  await waitForFrames(page);

  await expect(greeting).toBeInViewport();
});
