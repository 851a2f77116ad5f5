import { randomUUID } from 'node:crypto';

import { test } from './support/capture';
import { holdRequests } from './support/network';
import { fillDate, getField, pressButton, signIn } from '../support/actions';

test('before sign-in', async ({ page, captureState }) => {
  await page.goto('/');
  await captureState('default', 'Create account');
  await pressButton(page, 'Look inside');
  await captureState('default', 'Plan your home');
  await pressButton(page, 'Back');

  await pressButton(page, 'Try Kua calculator');
  await captureState('empty', 'Which way is yours?');
});

test('legal pages', async ({ page, captureState }) => {
  await page.goto('/privacy');
  await captureState('default', 'What we keep');
  await page.goto('/terms');
  await captureState('default', 'What is free');
  await page.goto('/delete-account');
  await captureState('default', 'What is deleted');
});

test('sign-in', async ({ page, context, createSeeker, captureState }) => {
  const failSignIn = await holdRequests(page, '/auth/sign-in');
  await page.goto('/');
  await signIn(page, await createSeeker());
  await captureState('waiting', 'Welcome back');
  await failSignIn();
  await captureState('failed', 'That didn’t work');

  await page.unrouteAll();
  await context.setOffline(true);
  await pressButton(page, 'Sign in');
  await captureState('offline', 'Can’t reach sign-in');
  await context.setOffline(false);

  const failSync = await holdRequests(page, '/sync');
  await pressButton(page, 'Sign in');
  await captureState('waiting', 'Fetching your data');
  await failSync();
  await captureState('failed', 'We can’t reach your account');
});

test('sign-up', async ({ page, captureState }) => {
  await page.goto('/sign-in?mode=sign-up');
  await captureState('empty', 'Create your account');
  await getField(page, 'E-mail').fill(`${randomUUID()}@example.com`);
  await getField(page, 'Password').fill('seven cranes at dusk');
  await pressButton(page, 'Create account');
  await captureState('code', 'Check your inbox');

  await pressButton(page, 'Back');
  await pressButton(page, 'Continue with Google');
  await getField(page, 'Google address').fill(`${randomUUID()}@gmail.com`);
  await pressButton(page, 'Use this account');
  await captureState('empty', 'When were you born?');
  await fillDate(page, 'Birth date', '1986-09-31');
  await pressButton(page, 'Reveal my chart');
  await captureState('invalid', 'Enter a real date.');

  await getField(page, 'Your name').fill('Mei');
  await getField(page, 'Birth date, day').fill('12');
  await page.getByRole('radio', { name: 'Female' }).click();
  await pressButton(page, 'Reveal my chart');
  await captureState('chart', 'You are a Fire Tiger');
});

test('password reset', async ({ page, captureState }) => {
  await page.goto('/sign-in');
  await pressButton(page, 'Forgot password?');
  await captureState('reset', 'Reset your password');
  await getField(page, 'E-mail').fill(`${randomUUID()}@example.com`);
  await pressButton(page, 'Send code');
  await getField(page, 'Code').fill('204816');
  await captureState('new-password', 'New password');
});

test('a second tab', async ({ page, context, captureState }) => {
  const firstTab = await context.newPage();
  await firstTab.goto('/sign-in');
  await getField(firstTab, 'E-mail').waitFor();

  await page.goto('/sign-in');
  await captureState('other-tab', 'Already open in another tab');
});
