import { test } from './support/capture';
import { FIRE_TIGER, saveSharedHome } from './support/sample-data';
import { openApp } from '../support/fixtures';

test.use({ deviceScaleFactor: 2 });

// scripts/generate-readme-picture.ts joins these.
test('the screens in the README', async ({ page, createSeeker, captureState }) => {
  const seeker = await createSeeker(FIRE_TIGER);
  await seeker.buyProduct('subscription');
  const { homeId } = await saveSharedHome(seeker);

  await openApp(page, seeker);
  await captureState('subscriber', 'AI-written');
  await page.goto('/cards/53');
  await captureState('default', 'You have not met this card');
  await page.goto(`/planner/${homeId}`);
  await captureState('default', 'Keep this');
  await page.goto('/flying-stars');
  await captureState('default', 'Your luckiest sector');
  await page.goto('/lucky');
  await captureState('default', 'Days of the month');
});
