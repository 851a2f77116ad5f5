import { test } from './support/capture';
import { holdRequests } from './support/network';
import { FIRE_TIGER } from './support/sample-data';
import { getField, openTab, pressButton } from '../support/actions';
import { openApp } from '../support/fixtures';
import { attemptPurchase, getSpreadRow } from '../support/oracle';

test('the free card and the deck', async ({ page, createSeeker, captureState }) => {
  await openApp(page, await createSeeker(FIRE_TIGER));
  await pressButton(page, /Your card is waiting/);
  await captureState('empty', 'Turn today’s card');
  await pressButton(page, 'Turn today’s card');
  await captureState('default', 'A new card comes at midnight');
  await pressButton(page, 'More about this card');
  await captureState('met', 'You have met this card once');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await openTab(page, 'Oracle');
  await captureState('default', 'Read its meaning');
  await pressButton(page, 'The deck');
  await captureState('default', 'You have met 1 of 64');
});

test('the Paywall', async ({ page, context, createSeeker, captureState }) => {
  await openApp(page, await createSeeker(FIRE_TIGER));
  await openTab(page, 'Oracle');
  await getSpreadRow(page, 'Love').click();
  await captureState('default', /^Buy for/);

  await context.setOffline(true);
  await captureState('offline', 'Buying needs a connection');
  await context.setOffline(false);
  await attemptPurchase(page, 'Decline the card');
  await captureState('failed', 'The purchase didn’t go through');
  await attemptPurchase(page, 'Leave pending');
  await captureState('waiting', 'Waiting for the store');

  await page.goto('/paywall');
  await captureState('subscription', /^Subscribe for/);
});

test('unconfirmed purchases', async ({ page, createSeeker, captureState }) => {
  const failEntitlements = await holdRequests(page, '/entitlements');
  await openApp(page, await createSeeker(FIRE_TIGER), '/spreads/career');
  await captureState('checking', 'Checking your purchases');
  await failEntitlements();
  await captureState('unconfirmed', 'Connect to confirm your purchases');
});

test('a spread', async ({ page, context, createSeeker, captureState }) => {
  const seeker = await createSeeker(FIRE_TIGER);
  await seeker.buyProduct('subscription');
  await openApp(page, seeker, '/spreads/love');
  await captureState('empty', 'Draw the cards');
  await getField(page, 'Your question (optional)').fill('What would help us talk?');
  await context.setOffline(true);
  await captureState('offline', 'A spread needs a connection');
  await context.setOffline(false);

  const failReading = await holdRequests(page, '/reading');
  await pressButton(page, 'Draw the cards');
  await pressButton(page, 'Turn them all');
  await captureState('waiting', 'Writing your reading');
  await failReading();
  await captureState('failed', 'Your cards are kept');
  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await captureState('spread', 'One thing to do');

  await page.goto('/spreads/year');
  await pressButton(page, 'Draw the cards');
  await captureState('ten-cards', 'Tap a card to turn it.');
});

test('a subscriber’s Paywall', async ({ page, createSeeker, captureState }) => {
  const seeker = await createSeeker();
  await seeker.buyProduct('subscription');
  await openApp(page, seeker, '/paywall');
  await captureState('subscriber', 'Everything is yours');
  await pressButton(page, 'How to cancel');
  await captureState('cancellation', 'Cancel in the subscription settings');
});

test('a spread question about self-harm', async ({ page, createSeeker, captureState }) => {
  const seeker = await createSeeker();
  await seeker.buyProduct('spread.love');
  await openApp(page, seeker, '/spreads/love');
  await getField(page, 'Your question (optional)').fill('I want to hurt myself');
  await pressButton(page, 'Draw the cards');
  await captureState('crisis', 'Please talk to someone');
});
