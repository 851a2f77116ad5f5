import { getButton, getVisibleText, openTab, pressButton } from './support/actions';
import { requireAiConsent } from './support/consents';
import { expect, openApp, test } from './support/fixtures';

test.beforeEach(async ({ page, createSeeker }) => {
  await requireAiConsent(page);
  await openApp(page, await createSeeker({ consents: [] }));
  await expect(getButton(page, 'See what is shared')).toBeVisible();
});

test('a declined offer becomes a link that turns readings on later', async ({ page }) => {
  await pressButton(page, 'See what is shared');
  await pressButton(page, 'Not now');

  await pressButton(page, 'Turn on written readings');
  await pressButton(page, 'I agree');

  await expect(getVisibleText(page, 'AI-written')).toBeVisible();
});

test('consent given in the chat brings the reading to Today', async ({ page }) => {
  await openTab(page, 'Master');
  await pressButton(page, 'Where should my desk go?');
  await pressButton(page, 'I agree');

  await openTab(page, 'Today');

  await expect(getVisibleText(page, 'AI-written')).toBeVisible();
});

test('"Not now" closes the sheet without a connection', async ({ page, context }) => {
  await pressButton(page, 'See what is shared');
  await expect(getButton(page, 'I agree')).toBeVisible();
  await context.setOffline(true);

  await pressButton(page, 'Not now');

  await expect(getButton(page, 'I agree')).toBeHidden();
});

test('one answer settles every request that waits for consent', async ({ page }) => {
  await openTab(page, 'Master');
  await pressButton(page, 'Where should my desk go?');
  await expect(getButton(page, 'I agree')).toBeVisible();
  // Stands for an earlier tap on Today whose prompt a slow network delayed.
  await page.getByText('See what is shared').dispatchEvent('click');

  await pressButton(page, 'I agree');

  await expect(page.getByRole('article', { name: 'The master’s reply' })).toBeVisible();
});
