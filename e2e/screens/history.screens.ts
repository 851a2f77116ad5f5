import { randomUUID } from 'node:crypto';

import { test } from './support/capture';
import { FIRE_TIGER } from './support/sample-data';
import { addPerson, getButton, pressButton } from '../support/actions';
import { openApp } from '../support/fixtures';
import { injectReading } from '../support/sync';

test('History', async ({ page, createSeeker, captureState }) => {
  const seeker = await createSeeker(FIRE_TIGER);
  await seeker.buyProduct('subscription');
  const inputs = { question: 'Should I ask for the bigger role?' };
  await seeker.post('/reading', { kind: 'daily' });
  await seeker.post('/reading', { kind: 'spread', spreadId: 'career', inputs });
  await seeker.post('/chat', { text: 'Where should my desk go?' });
  await seeker.post('/reading', { kind: 'chat_summary' });
  await openApp(page, seeker, '/compatibility');
  await addPerson(page, 'Sam', '1990-06-15');
  await getButton(page, 'Edit person').waitFor();

  await page.goto('/history');
  await captureState('default', inputs.question);
  for (const [stateName, rowName] of [
    ['daily', /Daily reading ·/],
    ['summary', /Summary ·/],
    ['compatibility', /Compatibility ·/],
  ] as const) {
    await pressButton(page, rowName);
    await captureState(stateName, 'Saved to History');
    await pressButton(page, 'Back');
  }

  await page.getByRole('radio', { name: 'Cards' }).click();
  await captureState('empty', 'No saved readings yet');
});

test('a saved card', async ({ page, createSeeker, captureState }) => {
  await openApp(page, await createSeeker(FIRE_TIGER), '/oracle');
  await captureState('empty', 'Turn today’s card');
  await pressButton(page, 'Turn today’s card');
  await pressButton(page, 'History');
  await pressButton(page, /Daily card ·/);
  await captureState('card', 'More about this card');
  await pressButton(page, 'Share');
  await captureState('share', 'Share picture');
});

test('a failed spread', async ({ page, createSeeker, captureState }) => {
  const seeker = await createSeeker();
  await seeker.buyProduct('spread.love');
  await injectReading(page, {
    kind: 'spread',
    spreadId: 'love',
    cardNumbers: [3, 53, 35],
    inputs: {},
    status: 'failed',
  });
  await openApp(page, seeker, '/history');
  await pressButton(page, /Love ·/);
  await captureState('failed', 'Your cards are kept');
  await pressButton(page, 'Back');
  await pressButton(page, 'Delete “The Red Thread”');
  await captureState('confirmation', 'Delete this reading?');
});

test('a failed palm reading', async ({ page, createSeeker, captureState }) => {
  await injectReading(page, {
    kind: 'palm',
    imageRef: randomUUID(),
    inputs: { hand: 'own' },
    status: 'failed',
  });
  await openApp(page, await createSeeker(), '/history');
  await pressButton(page, /Palm reading ·/);
  await captureState('failed', 'This reading wasn’t finished');
});
