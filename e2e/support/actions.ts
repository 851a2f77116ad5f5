import { expect, type Locator, type Page } from '@playwright/test';

/** A string must equal the whole accessible name. */
export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function pressButton(scope: Page | Locator, name: string | RegExp) {
  return getButton(scope, name).click();
}

/** Unlike `page.goBack`, it does not wait for a navigation, which the app may cancel. */
export async function pressBrowserBack(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  const { currentIndex, entries } = await devTools.send('Page.getNavigationHistory');
  const previousEntry = entries[currentIndex - 1];
  if (!previousEntry) throw new Error('The page has no previous history entry');
  await devTools.send('Page.navigateToHistoryEntry', { entryId: previousEntry.id });
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** Screens lower in the stack stay in the document, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

/** `date` is `YYYY-MM-DD`. */
export async function fillDate(page: Page, label: string, date: string) {
  const [year, month, day] = [date.slice(0, 4), date.slice(5, 7), date.slice(8)];
  const monthName = new Date(2000, Number(month) - 1).toLocaleString('en-GB', { month: 'long' });
  await getField(page, `${label}, day`).fill(day);
  await pressButton(page, new RegExp(`^${label}, month`));
  await page.getByRole('radio', { name: monthName }).click();
  await getField(page, `${label}, year`).fill(year);
}

/** Starts on Welcome. */
export async function signIn(page: Page, { email, password }: { email: string; password: string }) {
  await pressButton(page, 'Sign in');
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await pressButton(page, 'Sign in');
}

/** Needs `test.use({ serviceWorkers: 'allow' })`. Afterwards the app can reload offline. */
export async function waitForPrecache(page: Page) {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null), {
      timeout: 60_000,
    })
    .toBe(true);
}

/** Starts on the Compatibility list. */
export async function addPerson(page: Page, name: string, birthDate: string) {
  await pressButton(page, 'Add a person');
  await getField(page, 'Name').fill(name);
  await fillDate(page, 'Birth date', birthDate);
  await pressButton(page, 'Save');
}
