import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import {
  fillDate,
  getButton,
  getField,
  getVisibleText,
  pressButton,
  signIn,
} from './support/actions';
import { expect, openApp, test } from './support/fixtures';

const PASSWORD = 'seven cranes at dusk';

async function readMailedCode(page: Page, email: string): Promise<string> {
  const listMessages = async () =>
    (await page.request.get('/dev/mailbox/messages', { params: { to: email } })).json();
  await expect.poll(listMessages).not.toEqual([]);
  return (await listMessages())[0].code;
}

async function requestResetCode(page: Page, email: string) {
  await page.goto('/sign-in');
  await pressButton(page, 'Forgot password?');
  await getField(page, 'E-mail').fill(email);
  await pressButton(page, 'Send code');
}

async function signInWithGoogle(page: Page) {
  await page.goto('/sign-in');
  await pressButton(page, 'Continue with Google');
  await getField(page, 'Google address').fill(`${randomUUID()}@gmail.com`);
  await pressButton(page, 'Use this account');
}

async function submitProfile(page: Page, birthDate: string) {
  await getField(page, 'Your name').fill(' 美玲 🌸 ');
  await fillDate(page, 'Birth date', birthDate);
  await page.getByRole('radio', { name: 'Female' }).click();
  await pressButton(page, 'Reveal my chart');
}

test('a new seeker signs up, sees their chart and reads today’s guidance', async ({ page }) => {
  const email = `${randomUUID()}@example.com`;
  await page.goto('/');
  await pressButton(page, 'Create account');
  await getField(page, 'E-mail').fill(` ${email.toUpperCase()} `);
  await getField(page, 'Password').fill(PASSWORD);
  await pressButton(page, 'Create account');
  const code = await readMailedCode(page, email);
  await getField(page, 'Code').fill(`${code.slice(0, 3)} ${code.slice(3)} `);
  await pressButton(page, 'Confirm');

  await expect(getButton(page, /^Country/)).toContainText('United Kingdom');
  await submitProfile(page, '1986-09-12');
  await expect(page.getByRole('heading', { name: 'You are a Fire Tiger' })).toBeVisible();
  const readingResponse = page.waitForResponse('**/reading');
  await pressButton(page, 'Save and see today');

  const { forecast, tip } = (await (await readingResponse).json()).record.data;
  await expect(page.getByText(forecast)).toBeVisible();
  await expect(page.getByText(tip)).toBeVisible();
});

test('acceptance check 3: a birth on 20 January 1990 is an Earth Snake', async ({ page }) => {
  await signInWithGoogle(page);

  await submitProfile(page, '1990-01-20');

  await expect(page.getByRole('heading', { name: 'You are an Earth Snake' })).toBeVisible();
});

test('an impossible birth date gets a message and keeps what was typed', async ({ page }) => {
  await signInWithGoogle(page);

  await submitProfile(page, '1990-02-30');

  await expect(page.getByRole('alert')).toHaveText('Enter a real date.');
  await expect(getField(page, 'Birth date, day')).toHaveValue('30');
});

test('a forgotten password is reset with a mailed code', async ({ page, createSeeker }) => {
  const { email } = await createSeeker();
  await requestResetCode(page, email);

  await getField(page, 'Code').fill(await readMailedCode(page, email));
  await getField(page, 'New password').fill(PASSWORD);
  await pressButton(page, 'Set password');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
  await signIn(page, { email, password: PASSWORD });

  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
});

test('a new code is confirmed, and keeps the typed password', async ({ page, createSeeker }) => {
  const { email } = await createSeeker();
  await requestResetCode(page, email);
  const firstCode = await readMailedCode(page, email);
  await getField(page, 'New password').fill(PASSWORD);

  await pressButton(page, 'Send a new code');
  await expect(getVisibleText(page, 'A new code is on its way')).toBeVisible();
  await expect.poll(() => readMailedCode(page, email)).not.toBe(firstCode);
  await getField(page, 'Code').fill(await readMailedCode(page, email));
  await pressButton(page, 'Set password');

  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
});

test('Back from the password reset returns to sign-in with the typed address', async ({ page }) => {
  await page.goto('/sign-in');
  await getField(page, 'E-mail').fill('seeker@example.com');
  await pressButton(page, 'Forgot password?');

  await pressButton(page, 'Back');

  await expect(getVisibleText(page, 'Welcome back')).toBeVisible();
  await expect(getField(page, 'E-mail')).toHaveValue('seeker@example.com');
});

test('an account without a profile can be deleted', async ({ page }) => {
  await signInWithGoogle(page);

  await pressButton(page, 'Delete this account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete everything');

  await expect(getVisibleText(page, 'Your account and its data have been deleted.')).toBeVisible();
});

test('an unreachable server is named at sign-in', async ({ page }) => {
  await page.route('**/auth/*', (route) => route.abort());
  await page.goto('/');

  await signIn(page, { email: 'seeker@example.com', password: PASSWORD });

  await expect(page.getByText('Can’t reach sign-in')).toBeVisible();
});

test('a second browser profile lands on Today with the same profile and card', async ({
  page,
  createSeeker,
  createDevicePage,
}) => {
  const seeker = await createSeeker({ displayName: 'Noor', birthDate: '1986-09-12' });
  await openApp(page, seeker);
  await pressButton(page, /Your card is waiting/);
  const cardPushed = page.waitForResponse(
    (response) => response.request().postData()?.includes('daily_card') ?? false,
  );
  await pressButton(page, /^Turn/);
  const cardName = await page.getByRole('img', { name: /^Card \d+/ }).getAttribute('aria-label');
  await cardPushed;

  const secondPage = await createDevicePage();
  await secondPage.goto('/');
  await signIn(secondPage, seeker);

  await expect(secondPage.getByRole('img', { name: cardName })).toBeVisible();
  await pressButton(secondPage, 'Settings');
  await expect(getButton(secondPage, /Noor/)).toContainText('Fire Tiger · Kua 1');
});

test('signing out with unsent edits asks first', async ({ page, createSeeker }) => {
  await openApp(page, await createSeeker());
  await page.route('**/sync', (route) => route.abort());
  await pressButton(page, 'Settings');
  await pressButton(page, /^Edit profile/);
  await getField(page, 'Your name').fill('Renamed');
  await pressButton(page, 'Save');

  await pressButton(page, 'Sign out');

  await expect(page.getByRole('dialog')).toContainText('Some changes aren’t sent yet');
});

test('a second tab waits for the first, then takes over', async ({
  page,
  context,
  createSeeker,
}) => {
  await openApp(page, await createSeeker());
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('Already open in another tab')).toBeVisible();

  await page.close();

  await expect(secondTab.getByRole('tab', { name: 'Today' })).toBeVisible();
});

test('Export my data downloads the account as a file', async ({ page, createSeeker }) => {
  await openApp(page, await createSeeker({ displayName: 'Noor' }));
  await pressButton(page, 'Settings');

  const download = page.waitForEvent('download');
  await pressButton(page, /^Export my data/);

  expect(await readFile(await (await download).path(), 'utf8')).toContain('"displayName": "Noor"');
});

test('acceptance check 12: deletion returns to Welcome and the account is gone', async ({
  page,
  createSeeker,
}) => {
  const seeker = await createSeeker();
  await seeker.buyProduct('spread.career');
  await seeker.post('/reading', { kind: 'spread', spreadId: 'career', inputs: {} });
  await openApp(page, seeker);

  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete my data');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete everything');

  await expect(getButton(page, 'Try Kua calculator')).toBeVisible();
  await signIn(page, seeker);
  await expect(getVisibleText(page, /e-mail.*password/i)).toBeVisible();
});
