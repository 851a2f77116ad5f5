import { test } from './support/capture';
import { holdRequests } from './support/network';
import { FIRE_TIGER, saveSharedHome } from './support/sample-data';
import { getField, openTab, pressButton } from '../support/actions';
import { openApp } from '../support/fixtures';

test('the master', async ({ page, context, createSeeker, captureState }) => {
  const seeker = await createSeeker(FIRE_TIGER);
  await saveSharedHome(seeker);
  await openApp(page, seeker);
  await openTab(page, 'Master');
  await captureState('empty', 'Where should my desk go?');

  const failChat = await holdRequests(page, '/chat');
  await pressButton(page, 'Where should my desk go?');
  await captureState('waiting', 'The master is writing');
  await failChat();
  await captureState('failed', 'Not sent');
  await page.unrouteAll();
  await pressButton(page, 'Resend');
  await captureState('default', 'The master’s reply');

  await context.setOffline(true);
  await captureState('offline', 'The master needs a connection');
  await context.setOffline(false);
  await getField(page, 'Message').fill('I want to hurt myself');
  await pressButton(page, 'Send');
  await captureState('crisis', 'Find a helpline');
});
