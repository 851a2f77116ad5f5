import { test } from './support/capture';
import { FIRE_TIGER } from './support/sample-data';
import { addPerson, getButton, pressButton } from '../support/actions';
import { openApp } from '../support/fixtures';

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
