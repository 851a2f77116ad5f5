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

const FIRE_TIGER = { birthDate: '1986-09-12' };

test('without a connection Today shows what is calculated, then catches up', async ({
  page,
  context,
  createSeeker,
}) => {
  await page.route('**/reading', (route) => route.abort());
  await openApp(page, await createSeeker(FIRE_TIGER));
  await expect(page.getByText('Reading needs a connection')).toBeVisible();
  await expect(page.getByText(/^Your aura is (green|red)$/)).toBeVisible();

  await context.setOffline(true);
  await page.unroute('**/reading');
  await context.setOffline(false);

  await expect(page.getByText('AI-written')).toBeVisible();
});

test('the stored reading is shown when the server is unreachable', async ({
  page,
  createSeeker,
}) => {
  const readingResponse = page.waitForResponse('**/reading', { timeout: 90_000 });
  await openApp(page, await createSeeker());
  const { forecast } = (await (await readingResponse).json()).record.data;
  await expect(page.getByText(forecast)).toBeVisible();

  await page.route(/\/(reading|sync)$/, (route) => route.abort());
  await restartApp(page);

  await expect(page.getByText(forecast)).toBeVisible();
});

test('an edited birth date changes the reading', async ({ page, createSeeker }) => {
  await openApp(page, await createSeeker(FIRE_TIGER));
  await expect(page.getByText('AI-written')).toBeVisible();
  await pressButton(page, 'Settings');
  await pressButton(page, /^Edit profile/);
  await fillDate(page, 'Birth date', '1984-06-15');

  const readingResponse = page.waitForResponse('**/reading');
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'Born 15 June 1984')).toBeVisible();
  await pressButton(page, 'Back');

  const { birthDate, forecast } = (await (await readingResponse).json()).record.data;
  expect(birthDate).toBe('1984-06-15');
  await expect(page.getByText(forecast)).toBeVisible();
});

test('leaving an edited profile asks first', async ({ page, createSeeker }) => {
  await openApp(page, await createSeeker());
  await pressButton(page, 'Settings');
  await pressButton(page, /^Edit profile/);
  await getField(page, 'Your name').fill('Renamed');

  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');

  await expect(getField(page, 'Your name')).toHaveValue('Renamed');
});

test('Today turns over at local midnight after the start of summer time', async ({
  page,
  createSeeker,
}) => {
  await page.clock.install({ time: '2027-03-28T23:50:00+01:00' });
  await openApp(page, await createSeeker());
  await expect(page.getByText('Sunday 28 March')).toBeVisible();

  await page.clock.fastForward('10:00');

  await expect(page.getByText('Monday 29 March')).toBeVisible();
});

test('Today stays on screen while it turns over', async ({ page, createSeeker }) => {
  await page.clock.install({ time: '2027-03-01T23:50:00Z' });
  await openApp(page, await createSeeker());
  // An element that is hidden, however briefly, loses the focus.
  await getButton(page, 'Settings').focus();

  await page.clock.fastForward('10:00');

  await expect(page.getByText('Tuesday 2 March')).toBeVisible();
  await expect(getButton(page, 'Settings')).toBeFocused();
});

test('a deleted daily reading returns only when Today is opened', async ({
  page,
  createSeeker,
}) => {
  await openApp(page, await createSeeker());
  await expect(page.getByText('AI-written')).toBeVisible();
  await openTab(page, 'Tools');
  await pressButton(page, 'History');
  const requestedPaths: string[] = [];
  page.on('request', (request) => requestedPaths.push(new URL(request.url()).pathname));

  await pressButton(page, /^Delete “/);
  await pressButton(page, 'Delete');
  await expect(getVisibleText(page, 'Reading deleted')).toBeVisible();
  await expect(getVisibleText(page, 'Reading deleted')).toBeHidden();
  expect(requestedPaths).not.toContain('/reading');

  await pressButton(page, 'Back');
  await openTab(page, 'Today');
  await expect(page.getByText('AI-written')).toBeVisible();
});

test.describe('over the date line', () => {
  // The journey sets the time zone itself, and Chromium allows one override at a time.
  test.use({ timezoneId: '' });

  test('Today follows the device’s time zone, with a reading on each side', async ({
    page,
    context,
    createSeeker,
  }) => {
    const devTools = await context.newCDPSession(page);
    const formatDate = (timeZone: string) =>
      new Date().toLocaleDateString('en-GB', { timeZone, day: 'numeric', month: 'long' });
    await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Kiritimati' });
    await openApp(page, await createSeeker());
    await expect(page.getByText('AI-written')).toBeVisible();

    await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Honolulu' });
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

    await expect(
      page.getByText(new RegExp(`day ${formatDate('Pacific/Honolulu')}$`)),
    ).toBeVisible();
    await expect(page.getByText('AI-written')).toBeVisible();
  });
});

test('a wrong device clock is named as the cause', async ({ page, createSeeker }) => {
  await page.clock.install({ time: '2020-05-01T12:00:00Z' });

  await openApp(page, await createSeeker());

  await expect(page.getByText(/date looks wrong/)).toBeVisible();
});
