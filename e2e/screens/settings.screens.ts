import { test } from './support/capture';
import { holdRequests } from './support/network';
import { FIRE_TIGER } from './support/sample-data';
import { getField, pressButton } from '../support/actions';
import { openApp } from '../support/fixtures';

test('settings and profile', async ({ page, createSeeker, captureState }) => {
  await openApp(page, await createSeeker(FIRE_TIGER));
  await pressButton(page, 'Settings');
  await captureState('default', 'Signed in as');
  await pressButton(page, /^Mei/);
  await captureState('default', 'You are a Fire Tiger');
  await pressButton(page, 'Back');
  await pressButton(page, 'How we calculate');
  await captureState('default', 'Numbers first');
  await pressButton(page, 'Back');

  await pressButton(page, /^Edit profile/);
  await captureState('default', 'Your name');
  await pressButton(page, /^Birth date, month/);
  await captureState('month', 'December');
  await pressButton(page, 'Close');
  await pressButton(page, 'Birthplace');
  await getField(page, 'Search').fill('San');
  await captureState('birthplace', 'Santiago');
});

test('privacy settings', async ({ page, createSeeker, captureState }) => {
  const failConsents = await holdRequests(page, '/consents');
  await openApp(page, await createSeeker());
  await pressButton(page, 'Settings');
  await pressButton(page, /^Consents/);
  await captureState('waiting', 'Loading');
  await failConsents();
  await captureState('failed', 'That didn’t work');
  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await captureState('default', 'Our server measures');
  await page.getByRole('switch', { name: 'Palm measurements' }).click();
  await captureState('confirmation', 'Withdraw this consent?');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await pressButton(page, 'Delete my data');
  await captureState('default', 'Everything goes');
  await pressButton(page, 'Delete my account');
  await captureState('confirmation', 'Delete for good?');
});

test('unsaved and unsent changes', async ({ page, createSeeker, captureState }) => {
  await openApp(page, await createSeeker(), '/settings');
  await pressButton(page, /^Edit profile/);
  await getField(page, 'Your name').fill('Mei Ling');
  await pressButton(page, 'Back');
  await captureState('discard', 'Leave without saving?');
  await pressButton(page, 'Keep editing');

  await page.route('/sync', (route) => route.abort());
  await pressButton(page, 'Save');
  await pressButton(page, 'Sign out');
  await captureState('unsent', 'Some changes aren’t sent yet');
});
