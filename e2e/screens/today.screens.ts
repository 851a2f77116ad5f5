import { test } from './support/capture';
import { holdRequests } from './support/network';
import { FIRE_TIGER } from './support/sample-data';
import { getButton, pressButton } from '../support/actions';
import { requireAiConsent } from '../support/consents';
import { openApp } from '../support/fixtures';

test('Today', async ({ page, context, createSeeker, captureState }) => {
  const failReading = await holdRequests(page, '/reading');
  await openApp(page, await createSeeker(FIRE_TIGER));
  await captureState('waiting', 'Writing your reading');
  await failReading();
  await captureState('failed', 'Today’s reading didn’t arrive');

  await page.unrouteAll();
  await context.setOffline(true);
  await pressButton(page, 'Refresh');
  await captureState('offline', 'Reading needs a connection');
  await context.setOffline(false);
  await captureState('default', 'AI-written');

  await getButton(page, /^Why/).first().click();
  await captureState('why', /^Close$/);
  await pressButton(page, 'Close');
  await pressButton(page, 'Share');
  await captureState('share', 'Share picture');
  await pressButton(page, 'Close');
  await pressButton(page, 'Report');
  await captureState('report', 'Send report');
});

test('Today without AI consent', async ({ page, createSeeker, captureState }) => {
  await requireAiConsent(page);
  await openApp(page, await createSeeker({ ...FIRE_TIGER, consents: [] }));
  await captureState('consent-offer', 'Would you like it written out?');
  await pressButton(page, 'See what is shared');
  await captureState('consent', 'Let an AI write your readings?');
  await pressButton(page, 'Not now');
  await captureState('consent-declined', 'Turn on written readings');
});
